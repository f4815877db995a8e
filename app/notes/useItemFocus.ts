import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ChecklistItem } from '@/rules/notes/schema';
import type { EditorProps } from './EditorFrame';

export type ItemList = RefObject<FlashListRef<ChecklistItem> | null>;

/** The item last typed in. It is `wanted` until its row has taken the keyboard. */
export interface ItemFocus {
  id: string;
  stage: 'wanted' | 'held';
}

/** Follows which item is being typed in, and keeps it in view above the keyboard. */
export function useItemFocus(
  { draft, isNew }: EditorProps,
  list: ItemList,
): [ItemFocus | undefined, (focus?: ItemFocus) => void] {
  const [focus, setFocus] = useState<ItemFocus | undefined>(() => {
    const [first] = draft.note.items;
    return isNew && first ? { id: first.id, stage: 'wanted' } : undefined;
  });

  useEffect(() => {
    function reveal(): void {
      const index = draft.note.items.findIndex(({ id }) => id === focus?.id);
      if (index < 0 || !list.current?.getLayout(index)) return;
      const { startIndex, endIndex } = list.current.computeVisibleIndices();
      if (index >= endIndex) void list.current.scrollToIndex({ index, viewPosition: 1 });
      else if (index < startIndex) void list.current.scrollToIndex({ index });
    }
    if (focus?.stage === 'wanted') reveal();
    const listener = Keyboard.addListener('keyboardDidShow', reveal);
    return () => listener.remove();
  }, [draft, list, focus]);

  return [focus, setFocus];
}
