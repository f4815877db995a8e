import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { PreventLeaving } from '@/components/common/PreventLeaving';
import { useTheme } from '@/components/common/theme';
import { DeleteButton } from '@/components/ui/Dock';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { confirm } from '@/components/ui/sheets/confirm';
import { SPACE } from '@/constants/sizes';
import { RefusalsContext } from './FieldError';
import type { Form } from './useForm';

/** Kept in view above an error, so that its field shows too. */
const ROOM_FOR_FIELD = 120;

interface FormScreenProps<Output> extends Omit<ScreenProps, 'dock'> {
  form: Pick<Form<object, Output>, 'changed' | 'submit'>;
  /** These give true once done. On false the form stays, with what was typed. */
  onSave(output: Output): Promise<boolean>;
  onDelete?(): Promise<boolean>;
  saveLabel?: string;
  /** Adds "Save and add", which calls this in place of closing. */
  onSavedForMore?(): void;
  /** Where to go once finished, if not back. */
  onFinished?(): void;
}

function askToDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard changes?',
    text: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

/** A bottom-anchored form that asks before it loses changes and saves once however often it is tapped. */
export function FormScreen<Output>({
  form,
  onSave,
  onDelete,
  saveLabel = 'Save',
  onSavedForMore,
  onFinished,
  children,
  ...screen
}: FormScreenProps<Output>): ReactNode {
  const navigation = useNavigation();
  const { largeText } = useTheme();
  const finished = useRef(false);
  const busy = useRef(false);
  const scroller = useRef<ScrollView>(null);
  const fields = useRef<View>(null);
  const [refusals, setRefusals] = useState(0);
  const revealed = useRef(0);

  // Each refused save scrolls once, to the first field with an error.
  const reveal = useCallback(
    (field: View) => {
      if (!fields.current || revealed.current === refusals) return;
      revealed.current = refusals;
      field.measureLayout(fields.current, (_x, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_FOR_FIELD) }),
      );
    },
    [refusals],
  );

  const refused = useMemo(() => ({ count: refusals, reveal }), [refusals, reveal]);

  async function runOnce(action: () => Promise<boolean>, stay?: () => void): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    let done = false;
    try {
      done = await action();
    } finally {
      // A closing form stays busy, so that a late second tap does nothing.
      busy.current = done && !stay;
    }
    if (done && stay) stay();
    else if (done) {
      finished.current = true;
      (onFinished ?? navigation.goBack)();
    }
  }

  async function save(): Promise<boolean> {
    const output = form.submit();
    if (output === undefined) setRefusals((count) => count + 1);
    return output !== undefined && onSave(output);
  }

  // With large text it takes a line of its own above the others.
  const saveAndAdd = onSavedForMore && (
    <View style={largeText && styles.ownLine}>
      <Button label="Save and add" onPress={() => runOnce(save, onSavedForMore)} />
    </View>
  );

  return (
    <Screen
      {...screen}
      dock={
        <>
          {largeText && saveAndAdd}
          <Button label="Cancel" onPress={() => navigation.goBack()} />
          {onDelete && <DeleteButton onPress={() => runOnce(onDelete)} />}
          {!largeText && saveAndAdd}
          <Button label={saveLabel} variant="solid" grow onPress={() => runOnce(save)} />
        </>
      }
    >
      <PreventLeaving when={form.changed} mayLeave={() => finished.current || askToDiscard()} />
      <ScrollArea ref={scroller} anchor="bottom">
        <View ref={fields} collapsable={false} style={styles.fields}>
          <RefusalsContext value={refused}>{children}</RefusalsContext>
        </View>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.tight }, ownLine: { width: '100%' } });
