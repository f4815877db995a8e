import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, SPACE } from '@/constants/sizes';
import { FONTS, type TextSize, typeStyle } from './Text';
import { themedStyles, tint, useTheme } from './theme';

export interface TextBoxProps extends TextInputProps {
  label: string;
  size?: TextSize;
  ref?: Ref<TextInput>;
}

/** A bare input in the app's type. Its parent draws the box. */
export function TextBox({ label, size = 'body', style, ...props }: TextBoxProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  // A line height pushes a single line off centre on iOS.
  const { lineHeight, ...font } = typeStyle(theme, size);
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      placeholderTextColor={theme.muted}
      selectionColor={tint(theme.ink, 0.5)}
      cursorColor={theme.ink}
      keyboardAppearance={theme.scheme}
      style={[
        styles.input,
        font,
        props.value === '' && styles.empty,
        props.multiline && [styles.multiline, { lineHeight }],
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    color: theme.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // A placeholder must keep its contrast, so it is told from a value by its weight.
  empty: { fontFamily: FONTS.light },
  multiline: { paddingVertical: 14, textAlignVertical: 'top' },
}));
