import { useNavigation } from '@react-navigation/native';
import { type ReactNode, type Ref, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { TextBox } from '@/components/common/TextBox';
import { themedStyles, useTheme } from '@/components/common/theme';
import { CheckMark } from '@/components/icons/glyphs';
import { RADIUS, SPACE } from '@/constants/sizes';
import { groupThousands } from '@/rules/decimals';
import { MAX_NOTE_LENGTH, noteLength } from '@/rules/notes/limits';
import { EditorFrame, type EditorProps } from './EditorFrame';
import { TitleBox } from './TitleBox';

/** The count appears only this near the limit. */
const COUNTED_FROM = 0.9 * MAX_NOTE_LENGTH;

function Length({ draft }: Pick<EditorProps, 'draft'>): ReactNode {
  const styles = useStyles();
  const { decimalMark } = useFormat();
  const { largeText } = useTheme();
  const length = useStore(draft.state, ({ note }) => Math.max(noteLength(note), COUNTED_FROM - 1));
  if (length < COUNTED_FROM) return <View style={styles.length} />;
  const count = [length, MAX_NOTE_LENGTH].map((n) => groupThousands(n, decimalMark)).join(' of ');
  return (
    <Text
      size="small"
      tone={length > MAX_NOTE_LENGTH ? 'bad' : 'muted'}
      centered
      style={styles.length}
    >
      {largeText ? count : `${count} characters`}
    </Text>
  );
}

function Body({ draft, isNew, ref }: EditorProps & { ref: Ref<TextInput> }): ReactNode {
  const styles = useStyles();
  const body = useStore(draft.state, ({ note }) => note.body);
  return (
    <TextBox
      ref={ref}
      label="Note"
      placeholder="Start writing"
      multiline
      autoFocus={isNew}
      value={body}
      onChangeText={(typed) => draft.edit({ body: typed })}
      style={styles.body}
    />
  );
}

export function TextEditor({ draft, isNew }: EditorProps): ReactNode {
  const navigation = useNavigation();
  const body = useRef<TextInput>(null);
  return (
    <EditorFrame
      draft={draft}
      title="Note"
      dock={
        <>
          <Length draft={draft} />
          <Button
            label="Done"
            variant="solid"
            icon={CheckMark}
            iconOnly
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <TitleBox draft={draft} onNext={() => body.current?.focus()} />
      <Body ref={body} draft={draft} isNew={isNew} />
    </EditorFrame>
  );
}

const useStyles = themedStyles((theme) => ({
  body: {
    flexBasis: 0,
    marginBottom: SPACE.small,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
  length: { flex: 1, alignSelf: 'center' },
}));
