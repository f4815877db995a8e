import { type ReactNode, type RefObject, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { Tappable } from '@/components/common/Tappable';
import {
  ArrowDown,
  ArrowDownToLine,
  ArrowUp,
  ArrowUpToLine,
  GripVertical,
  X,
} from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { indexAfterDrag } from '@/rules/notes/checklist';
import { type ChecklistDraft, dropItems, placeItem } from '@/stores/notes/checklist';
import type { ItemFocus } from './useItemFocus';

/** Tells how high each row of a list is drawn. */
export type RowLayouts = RefObject<{
  getLayout(index: number): { height: number } | undefined;
} | null>;

interface MovableItem {
  draft: ChecklistDraft;
  list: RowLayouts;
  id: string;
  setFocus(focus: ItemFocus): void;
}

function indexOf(draft: ChecklistDraft, id: string): number {
  return draft.note.items.findIndex((item) => item.id === id);
}

async function choosePlace(draft: ChecklistDraft, id: string): Promise<void> {
  const [index, last] = [indexOf(draft, id), draft.note.items.length - 1];
  const places = [
    { value: 0, label: 'Move to top', picture: <Icon glyph={ArrowUpToLine} /> },
    { value: index - 1, label: 'Move up', picture: <Icon glyph={ArrowUp} /> },
    { value: index + 1, label: 'Move down', picture: <Icon glyph={ArrowDown} /> },
    { value: last, label: 'Move to bottom', picture: <Icon glyph={ArrowDownToLine} /> },
  ].filter(({ value }) => value !== index && value >= 0 && value <= last);
  const chosen = await chooseOption<number | 'remove'>(`Item ${index + 1}`, [
    ...places,
    { value: 'remove', label: 'Remove', picture: <Icon glyph={X} /> },
  ]);
  if (chosen === 'remove') dropItems(draft, [id]);
  else if (chosen !== undefined) placeItem(draft, id, chosen);
}

function createMoves({ draft, list, id, setFocus }: MovableItem): {
  drag: PanGesture;
  tap(): void;
} {
  // An object, since the compiler gives each of a gesture's callbacks its own copy of a variable.
  const grab = { y: 0, index: 0, heights: [] as number[], dragged: false };
  const drag = Gesture.Pan()
    .runOnJS(true)
    // Sooner than the list would begin to scroll.
    .activeOffsetY([-SPACE.tight, SPACE.tight])
    .onBegin(({ absoluteY }) => {
      grab.y = absoluteY;
      grab.dragged = false;
    })
    .onStart(() => {
      grab.dragged = true;
      grab.index = indexOf(draft, id);
      grab.heights = draft.note.items.map((_, i) => list.current?.getLayout(i)?.height ?? 0);
      setFocus({ id, stage: 'held' });
    })
    .onUpdate(({ absoluteY }) => {
      placeItem(draft, id, indexAfterDrag(grab.heights, grab.index, absoluteY - grab.y));
    });
  return {
    drag,
    tap() {
      setFocus({ id, stage: 'held' });
      // Letting go after a drag can count as a tap too.
      if (!grab.dragged) void choosePlace(draft, id);
      grab.dragged = false;
    },
  };
}

/** Drag it to move an item, or tap it to choose where the item goes. */
export function MoveHandle({
  draft,
  list,
  id,
  setFocus,
  name,
}: MovableItem & { name: string }): ReactNode {
  const { drag, tap } = useMemo(
    () => createMoves({ draft, list, id, setFocus }),
    [draft, list, id, setFocus],
  );
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>
        <Tappable label={`Move or remove ${name}`} onPress={tap} style={styles.handle}>
          <Icon glyph={GripVertical} tone="muted" size={18} />
        </Tappable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { flexGrow: 1, width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
