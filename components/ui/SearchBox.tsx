import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { TextBox } from '@/components/common/TextBox';
import { themedStyles, useTheme } from '@/components/common/theme';
import { Icon } from '@/components/icons/Icon';
import { BORDER, CONTROL_HEIGHT, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange(query: string): void;
  autoFocus?: boolean;
}

function usePrompt(label: string): string {
  return useTheme().largeText ? 'Search' : label;
}

/** The filter in the middle of a dock. */
export function SearchBox({ label, value, onChange, autoFocus }: SearchBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon glyph={Search} tone="muted" size={18} />
      <TextBox
        label={label}
        placeholder={usePrompt(label)}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.text}
      />
      {value !== '' && (
        <Tappable label="Clear search" onPress={() => onChange('')} style={styles.clear}>
          <Icon glyph={X} size={18} />
        </Tappable>
      )}
    </View>
  );
}

/** Looks like a search box, and opens a screen that has one. */
export function SearchLink({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable label={label} onPress={onPress} style={styles.box}>
      <Icon glyph={Search} tone="muted" size={18} />
      <Text tone="muted" numberOfLines={1} style={styles.text}>
        {usePrompt(label)}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingLeft: SPACE.medium,
    borderRadius: RADIUS,
    borderWidth: BORDER,
    borderColor: theme.ink,
    backgroundColor: theme.well,
  },
  text: { flex: 1, paddingHorizontal: SPACE.small, paddingVertical: 0 },
  clear: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
