import { memo, type ReactNode, useEffect, useRef } from 'react';
import { Platform, type TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import { Check } from '@/components/common/Check';
import { Tappable } from '@/components/common/Tappable';
import { TextBox } from '@/components/common/TextBox';
import { themedStyles, useTheme } from '@/components/common/theme';
import { X } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { RADIUS, TOUCH_TARGET } from '@/constants/sizes';
import type { ChecklistItem } from '@/rules/notes/schema';
import { type ChecklistDraft, dropItems, enterItemText, tickItem } from '@/stores/notes/checklist';
import { MoveHandle, type RowLayouts } from './MoveHandle';
import type { ItemFocus } from './useItemFocus';

/** Android can report the Backspace that took an item's last letter after the item is empty. */
const KEY_LAG_MS = Platform.OS === 'android' ? 200 : 0;

interface ChecklistRowProps {
  draft: ChecklistDraft;
  list: RowLayouts;
  item: ChecklistItem;
  index: number;
  focus?: ItemFocus['stage'];
  setFocus(focus: ItemFocus): void;
}

export const ChecklistRow = memo(function ChecklistRow({
  draft,
  list,
  item,
  index,
  focus,
  setFocus,
}: ChecklistRowProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const input = useRef<TextInput>(null);
  const typedAt = useRef(-Infinity);
  const { id, text, checked } = item;
  const name = text.trim() || `Empty item ${index + 1}`;

  useEffect(() => {
    if (focus !== 'wanted') return;
    input.current?.focus();
    setFocus({ id, stage: 'held' });
  }, [id, focus, setFocus]);

  function enter(typed: string): void {
    typedAt.current = performance.now();
    const next = enterItemText(draft, id, typed);
    if (next !== id) setFocus({ id: next, stage: 'wanted' });
  }

  function removeOnBackspace(event: TextInputKeyPressEvent): void {
    const previous = draft.note.items[index - 1];
    if (event.nativeEvent.key !== 'Backspace' || text !== '' || !previous) return;
    if (performance.now() - typedAt.current < KEY_LAG_MS) return;
    // Otherwise the same key would go on to delete from the item above.
    event.preventDefault();
    setFocus({ id: previous.id, stage: 'wanted' });
    dropItems(draft, [id]);
  }

  return (
    <View style={[styles.row, focus && styles.current]}>
      <Check label={name} checked={checked} onChange={(value) => tickItem(draft, id, value)} />
      <TextBox
        // The list reuses rows, and the keyboard must not follow one to another item.
        key={id}
        ref={input}
        label={`Item ${index + 1}`}
        placeholder="List item"
        // Long items wrap, and a paste keeps its line breaks.
        multiline
        scrollEnabled={false}
        enterKeyHint="next"
        submitBehavior="submit"
        value={text}
        selection={focus === 'wanted' ? { start: text.length, end: text.length } : undefined}
        onChangeText={enter}
        onSubmitEditing={({ nativeEvent }) => enter(`${nativeEvent.text}\n`)}
        onKeyPress={removeOnBackspace}
        onFocus={() => setFocus({ id, stage: 'held' })}
        style={[styles.text, checked && styles.checked]}
      />
      {focus && !largeText && (
        <Tappable
          label={`Remove ${name}`}
          onPress={() => dropItems(draft, [id])}
          style={styles.remove}
        >
          <Icon glyph={X} size={18} />
        </Tappable>
      )}
      <MoveHandle draft={draft} list={list} id={id} name={name} setFocus={setFocus} />
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  current: { backgroundColor: theme.well },
  text: { flexBasis: 0, paddingHorizontal: 0 },
  checked: { color: theme.muted, textDecorationLine: 'line-through' },
  remove: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
}));
