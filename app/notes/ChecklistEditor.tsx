import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { useTheme } from '@/components/common/theme';
import { ListChecks, ListRestart, ListX } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { AddButton } from '@/components/ui/Dock';
import { ToggleField } from '@/components/ui/form/fields';
import { Hint } from '@/components/ui/Hint';
import { List } from '@/components/ui/lists/List';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { SPACE } from '@/constants/sizes';
import { describeProgress } from '@/rules/notes/overview';
import type { ChecklistItem } from '@/rules/notes/schema';
import { clearChecked, emptyLastItem, uncheckAll } from '@/stores/notes/checklist';
import { ChecklistRow } from './ChecklistRow';
import { EditorFrame, type EditorProps } from './EditorFrame';
import { TitleBox } from './TitleBox';
import { useItemFocus } from './useItemFocus';

const CHECKED_ACTIONS = [
  {
    value: uncheckAll,
    label: 'Uncheck all',
    detail: 'Use the list again',
    picture: <Icon glyph={ListRestart} />,
  },
  {
    value: clearChecked,
    label: 'Clear checked',
    detail: 'Remove them from the list',
    picture: <Icon glyph={ListX} />,
  },
];

export function ChecklistEditor({ draft, isNew }: EditorProps): ReactNode {
  const { largeText } = useTheme();
  const items = useStore(draft.state, ({ note }) => note.items);
  const onToday = useStore(draft.state, ({ note }) => note.onToday ?? false);
  const list = useRef<FlashListRef<ChecklistItem>>(null);
  const [focus, setFocus] = useItemFocus({ draft, isNew }, list);
  const progress = describeProgress(items);
  const addItem = (): void => setFocus({ id: emptyLastItem(draft), stage: 'wanted' });

  async function actOnChecked(): Promise<void> {
    (await chooseOption('Checked items', CHECKED_ACTIONS))?.(draft);
  }

  return (
    <EditorFrame
      draft={draft}
      title="Checklist"
      dock={
        <>
          <Button
            label="Checked items"
            icon={ListChecks}
            iconOnly={largeText}
            grow
            disabled={!items.some(({ checked }) => checked)}
            onPress={actOnChecked}
          />
          <AddButton label="Add item" onPress={addItem} />
        </>
      }
    >
      <List
        firstRows={0}
        ref={list}
        data={items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View style={styles.header}>
            <TitleBox draft={draft} onFocus={() => setFocus(undefined)} onNext={addItem} />
            <ToggleField
              label="Show on Today"
              value={onToday}
              onChange={(shown) => draft.edit({ onToday: shown || undefined })}
            />
            <SectionTitle title="Items" note={progress} />
          </View>
        }
        ListFooterComponent={
          progress ? null : <Hint>Enter adds the next item. Pasted lines become items.</Hint>
        }
        renderItem={({ item, index }) => (
          <ChecklistRow
            draft={draft}
            list={list}
            item={item}
            index={index}
            focus={focus?.id === item.id ? focus.stage : undefined}
            setFocus={setFocus}
          />
        )}
      />
    </EditorFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.tight, paddingBottom: SPACE.tight } });
