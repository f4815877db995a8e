import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useRef } from 'react';

interface PreventLeavingProps {
  when: boolean;
  /** Asked whenever leaving was prevented. */
  mayLeave(): boolean | Promise<boolean>;
}

/** A component of its own, since the hook draws its user again whenever any screen's guard changes. */
export function PreventLeaving({ when, mayLeave }: PreventLeavingProps): null {
  const navigation = useNavigation();
  const asking = useRef(false);
  // The navigator is drawn again when the guard changes, which the first typed letter need not wait for.
  usePreventRemove(useDeferredValue(when), async ({ data }) => {
    if (asking.current) return;
    asking.current = true;
    if (await mayLeave()) navigation.dispatch(data.action);
    asking.current = false;
  });
  return null;
}
