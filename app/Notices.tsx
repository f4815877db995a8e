import { type ReactNode, useEffect } from 'react';
import { showToast, Toasts } from '@/components/ui/Toasts';
import { useNotices } from '@/stores/notices';

/** Shows the stores' notices as toasts, including one raised before the first screen. */
export function Notices(): ReactNode {
  const notice = useNotices((state) => state.latest);
  useEffect(() => {
    if (!notice) return;
    showToast(notice);
    useNotices.setState(({ latest }) => ({ latest: latest === notice ? null : latest }));
  }, [notice]);
  return <Toasts />;
}
