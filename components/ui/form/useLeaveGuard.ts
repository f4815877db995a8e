import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '@/components/ui/sheets/confirm';

/** Asks before a changed form is left. The returned function leaves without asking. */
export function useLeaveGuard(changed: boolean): (leave?: () => void) => void {
  const navigation = useNavigation();
  const finished = useRef(false);
  usePreventRemove(changed, async ({ data }) => {
    const mayLeave =
      finished.current ||
      (await confirm({
        title: 'Discard changes?',
        text: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return (leave = () => navigation.goBack()) => {
    finished.current = true;
    leave();
  };
}
