import type { ReactNode, RefObject } from 'react';
import { type TextInput, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { MarkedText } from '@/components/common/MarkedText';
import { Text } from '@/components/common/Text';
import { TextBox } from '@/components/common/TextBox';
import { themedStyles, tint, useTheme } from '@/components/common/theme';
import { X } from '@/components/icons/glyphs';
import { FieldError } from '@/components/ui/form/FieldError';
import type { FieldProps } from '@/components/ui/form/useForm';
import { BORDER, RADIUS, SPACE } from '@/constants/sizes';
import type { TextRange } from '@/rules/textRanges';
import type { Part } from '@/rules/typing/title';

interface TitleBoxProps extends FieldProps<string> {
  label: string;
  example: string;
  /** Enter starts a new line. */
  manyLines: boolean;
  marks: TextRange[];
  /** The marks that can be turned back into text. */
  parts: Part[];
  onKeepAsText(part: Part): void;
  ref: RefObject<TextInput | null>;
}

/**
 * The marks belong to an invisible copy of the text, which lies behind the input and gives the
 * box its height. The input stays plain, so autocorrect, dictation and selection work as usual.
 */
export function TitleBox({
  value,
  onChange,
  error,
  label,
  example,
  manyLines,
  marks,
  parts,
  onKeepAsText,
  ref,
}: TitleBoxProps): ReactNode {
  const styles = useStyles();
  const placeholder = useTheme().largeText ? label : example;
  return (
    <View>
      <View style={[styles.box, !!error && styles.invalid]}>
        <View aria-hidden>
          <Text size="large" textBreakStrategy="simple" style={[styles.text, styles.copy]}>
            <MarkedText text={(value || placeholder).replace(/\n$/, '\n ')} ranges={marks} />
          </Text>
        </View>
        <TextBox
          ref={ref}
          label={label}
          size="large"
          placeholder={placeholder}
          value={value}
          onChangeText={onChange}
          autoFocus
          multiline
          scrollEnabled={false}
          textBreakStrategy="simple"
          enterKeyHint={manyLines ? 'enter' : 'done'}
          submitBehavior={manyLines ? 'newline' : 'blurAndSubmit'}
          style={[styles.text, styles.input]}
        />
      </View>
      <FieldError error={error} />
      {parts.length > 0 && (
        <View style={styles.parts}>
          {parts.map((part) => (
            <Button
              key={part.start}
              label={part.words}
              spokenLabel={`Keep “${part.words}” as text`}
              icon={X}
              small
              onPress={() => onKeepAsText(part)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  box: {
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: theme.ink,
    backgroundColor: theme.well,
  },
  invalid: { borderColor: theme.bad },
  text: { paddingHorizontal: SPACE.medium, paddingVertical: SPACE.large },
  copy: { color: tint(theme.text, 0) },
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    overflow: 'hidden',
  },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight, paddingTop: SPACE.tight },
}));
