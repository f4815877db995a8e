import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/common/Button';
import { memoControl } from '@/components/common/memoControl';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { TextBox } from '@/components/common/TextBox';
import { themedStyles, useTheme } from '@/components/common/theme';
import { Plus, Search, X } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { BORDER, CONTROL_HEIGHT, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/sizes';

const LONG_LIST = 8;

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
export const SearchBox = memoControl(function SearchBox({
  label,
  value,
  onChange,
  autoFocus,
}: SearchBoxProps): ReactNode {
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
});

/** A list that fits on the screen needs no search, but what was typed must stay within reach. */
export function needsSearch(count: number, query = ''): boolean {
  return count >= LONG_LIST || query !== '';
}

interface SearchAndAddProps extends SearchBoxProps {
  /** How many rows the whole list has. */
  count: number;
  add: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'>;
}

/** The end of a list's dock. Until the list is long, adding takes the room of the search box. */
export function SearchAndAdd({ count, add, ...search }: SearchAndAddProps): ReactNode {
  const { largeText } = useTheme();
  const searches = needsSearch(count, search.value);
  return (
    <>
      {searches && <SearchBox {...search} />}
      <Button
        variant="solid"
        icon={Plus}
        iconOnly={searches || largeText}
        grow={!searches}
        {...add}
      />
    </>
  );
}

/** Looks like a search box, and opens a screen that has one. */
export const SearchLink = memoControl(function SearchLink({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Tappable label={label} onPress={onPress} style={styles.box}>
      <Icon glyph={Search} tone="muted" size={18} />
      <Text tone="muted" numberOfLines={1} style={styles.text}>
        {usePrompt(label)}
      </Text>
    </Tappable>
  );
});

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
