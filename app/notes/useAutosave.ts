import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { confirm } from '@/components/ui/sheets/confirm';
import type { NoteDraft } from '@/stores/notes/noteDraft';

async function mayLeave(draft: NoteDraft): Promise<boolean> {
  if (await draft.save()) return true;
  const discard = await confirm({
    title: 'Discard changes?',
    text: 'Your latest changes could not be saved. What was saved before stays.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
  if (discard) draft.abandon();
  return discard;
}

/** Saves when the app or the screen is left, and asks before leaving would lose anything. */
export function useAutosave(draft: NoteDraft, unsaved: boolean): void {
  const navigation = useNavigation();
  const leaving = useRef(false);

  useEffect(() => {
    const close = draft.open();
    const listener = AppState.addEventListener('change', () => void draft.save());
    return () => {
      listener.remove();
      void close();
    };
  }, [draft]);

  usePreventRemove(unsaved, async ({ data }) => {
    if (leaving.current) return;
    leaving.current = true;
    if (await mayLeave(draft)) navigation.dispatch(data.action);
    leaving.current = false;
  });
}
