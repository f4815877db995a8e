import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { SPACE } from '@/constants/sizes';

export interface FoldedField {
  /** On the button that unfolds it, as in "+ Notes". */
  name: string;
  /** Whether it holds something. A row that has shown stays, even once it is emptied. */
  used: boolean;
  row: ReactNode;
  /** Puts it under "More", with this line about what it is for. */
  more?: string | false;
  /** For a list: its button stays, to add one more. */
  many?: boolean;
}

/** How often the user has asked for the field inside. */
const TimesAsked = createContext(0);

/** Whether this field appeared because the user asked for it. */
export function useJustUnfolded(): boolean {
  return useContext(TimesAsked) > 0;
}

/** Lets a field open its picker, or add a line, each time that it is asked for. */
export function useOnUnfold(begin: (() => void) | undefined): void {
  const asked = useContext(TimesAsked);
  const onUnfold = useEffectEvent(() => begin?.());
  useEffect(() => {
    if (asked > 0) onUnfold();
  }, [asked]);
}

/** A form's optional rows. Those in use show, and the others wait as a line of small buttons. */
export function FoldedFields({ fields }: { fields: (FoldedField | false)[] }): ReactNode {
  const [shown, setShown] = useState<Record<string, number>>({});
  const offered = fields.filter((field) => field !== false);
  const newlyUsed = offered.find(({ name, used }) => used && !(name in shown));
  if (newlyUsed) setShown({ ...shown, [newlyUsed.name]: 0 });
  const buttons = offered.filter(({ name, more, many }) => (name in shown ? many : !more));
  const rare = offered.flatMap(({ name, more }) =>
    more && !(name in shown) ? { value: name, label: name, detail: more } : [],
  );

  function unfold(name: string | undefined): void {
    if (name) setShown((before) => ({ ...before, [name]: (before[name] ?? 0) + 1 }));
  }

  return (
    <>
      {offered.map(
        ({ name, row }) =>
          name in shown && (
            <TimesAsked key={name} value={shown[name]!}>
              {row}
            </TimesAsked>
          ),
      )}
      <View style={styles.buttons}>
        {buttons.map(({ name }) => (
          <Button key={name} label={`+ ${name}`} small grow onPress={() => unfold(name)} />
        ))}
        {rare.length > 0 && (
          <Button
            label="More"
            small
            grow
            onPress={async () => unfold(await chooseOption('Add', rare))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.tight },
});
