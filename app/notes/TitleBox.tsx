import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { FONTS } from '@/components/common/Text';
import { TextBox } from '@/components/common/TextBox';
import { themedStyles } from '@/components/common/theme';
import { ErrorLine } from '@/components/ui/Hint';
import { RADIUS, SPACE } from '@/constants/sizes';
import { MAX_TITLE_LENGTH } from '@/rules/records/fields';
import type { NoteDraft } from '@/stores/notes/noteDraft';

interface TitleBoxProps {
  draft: NoteDraft;
  onFocus?(): void;
  /** Called by the Enter key. */
  onNext(): void;
}

export function TitleBox({ draft, onFocus, onNext }: TitleBoxProps): ReactNode {
  const styles = useStyles();
  const title = useStore(draft.state, ({ note }) => note.title);
  const tooLong = useStore(draft.state, ({ excess }) => excess.title > 0);
  return (
    <View style={styles.block}>
      <TextBox
        label="Title"
        placeholder="Title"
        size="large"
        value={title}
        onChangeText={(typed) => draft.edit({ title: typed })}
        onFocus={onFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onNext}
        style={styles.input}
      />
      {tooLong && (
        <ErrorLine error={`Keep the title to ${MAX_TITLE_LENGTH} characters or fewer.`} />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  block: { marginBottom: SPACE.tight },
  input: { borderRadius: RADIUS, backgroundColor: theme.well, fontFamily: FONTS.medium },
}));
