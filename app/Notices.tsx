import { type ReactNode, useEffect } from 'react';
import { hideUndoToast, showToast, TakesToasts } from '@/components/ui/Toasts';
import { useLock, useLocked } from '@/stores/lock';
import { useNotices } from '@/stores/notices';

/** Shows the stores' notices as toasts. One raised while the app is out of sight waits for it. */
export function Notices({ children }: { children: ReactNode }): ReactNode {
  const notice = useNotices((state) => state.latest);
  const away = useLock((state) => state.away);
  const outOfSight = useLocked() || away;
  useEffect(() => {
    if (!notice || outOfSight) return;
    showToast(notice);
    useNotices.setState(({ latest }) => ({ latest: latest === notice ? null : latest }));
  }, [notice, outOfSight]);
  const offersUndo = useNotices((state) => state.undo !== undefined);
  useEffect(() => {
    if (!offersUndo) hideUndoToast();
  }, [offersUndo]);
  return <TakesToasts value>{children}</TakesToasts>;
}
