import { type ReactNode, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { themedStyles, useTheme } from '@/components/common/theme';
import { useHardwareBack } from '@/components/common/useHardwareBack';
import { KeyRound } from '@/components/icons/glyphs';
import { TitleField } from '@/components/ui/form/fields';
import { useForm } from '@/components/ui/form/useForm';
import { Headline } from '@/components/ui/Headline';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { BORDER, RADIUS, SPACE } from '@/constants/sizes';
import { keyGroups, typedKeySchema } from '@/rules/backup/recoveryKey';
import { inChunks } from '@/rules/chunks';
import type { KeyTest } from '@/stores/backup/protectedFile';

interface ShowKeyProps {
  recoveryKey: string;
  onLeave(): void;
  /** Given for a new key, which counts only once the user has kept it. */
  onKept?(): void;
}

export function ShowKey({ recoveryKey, onLeave, onKept }: ShowKeyProps): ReactNode {
  const styles = useStyles();
  useHardwareBack(onLeave);
  const lines = inChunks(keyGroups(recoveryKey), useTheme().largeText ? 2 : 4);
  return (
    <Screen
      eyebrow={onKept ? 'Step 1 of 2' : 'Protected backups'}
      title="Recovery key"
      dock={
        <>
          <Button label={onKept ? 'Cancel' : 'Done'} grow={!onKept} onPress={onLeave} />
          {onKept && <Button label="I have kept it" variant="solid" grow onPress={onKept} />}
        </>
      }
    >
      <ScrollArea tabIndex={0}>
        <Headline
          icon={KeyRound}
          title="Keep it off this phone"
          text="Write it down, or put it in a password manager. If you lose both this phone and the key, nobody can open your backups."
        />
        <View style={styles.key}>
          <Text size="figure" centered selectable>
            {lines.map((groups) => groups.join('  ')).join('\n')}
          </Text>
        </View>
        <Hint>Only digits and the letters a to f. Hold it to copy.</Hint>
      </ScrollArea>
    </Screen>
  );
}

interface TypeKeyProps {
  eyebrow: string;
  title: string;
  text: string;
  fits: KeyTest;
  /** What to say of a well-formed key that does not fit. */
  misfit: string;
  confirmLabel: string;
  leaveLabel?: string;
  /** What had been typed when this was last left. */
  typed?: string;
  onKey(key: string): void;
  onLeave(typed: string): void;
}

export function TypeKey({
  eyebrow,
  title,
  text,
  leaveLabel = 'Cancel',
  onLeave,
  ...props
}: TypeKeyProps): ReactNode {
  const form = useForm(typedKeySchema, { key: props.typed ?? '' });
  const [refused, setRefused] = useState<string>();
  const error = refused === form.values.key ? props.misfit : form.errors.key;
  const scroller = useRef<ScrollView>(null);
  const leave = (): void => onLeave(form.values.key);
  useHardwareBack(leave);

  async function submit(): Promise<void> {
    const typed = form.submit();
    if (!typed) return;
    if (await props.fits(typed.key)) props.onKey(typed.key);
    else setRefused(form.values.key);
  }

  return (
    <Screen
      eyebrow={eyebrow}
      title="Recovery key"
      dock={
        <>
          <Button label={leaveLabel} onPress={leave} />
          <Button label={props.confirmLabel} variant="solid" grow onPress={submit} />
        </>
      }
    >
      <ScrollArea
        ref={scroller}
        onContentSizeChange={() => error && scroller.current?.scrollToEnd()}
      >
        <Headline icon={KeyRound} title={title} text={text} />
        <TitleField
          label="Key"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          onSubmitEditing={submit}
          {...form.field('key')}
          error={error}
        />
      </ScrollArea>
    </Screen>
  );
}

const useStyles = themedStyles((theme) => ({
  key: {
    paddingVertical: SPACE.large,
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: theme.ink,
    backgroundColor: theme.surface,
  },
}));
