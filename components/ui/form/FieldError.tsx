import { createContext, type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { ErrorLine } from '@/components/ui/Hint';

interface Refusals {
  /** How many saves the surrounding form has refused. */
  count: number;
  /** Scrolls the form to a view. */
  reveal?(view: View): void;
}

export const RefusalsContext = createContext<Refusals>({ count: 0 });

/** A field's error, which each refused save brings into view and announces again. */
export function FieldError({ error }: { error?: string }): ReactNode {
  const { count, reveal } = useContext(RefusalsContext);
  const line = useRef<View>(null);
  useEffect(() => {
    if (line.current) reveal?.(line.current);
  }, [reveal]);
  return (
    !!error && (
      <View ref={line} collapsable={false}>
        <ErrorLine key={count} error={error} />
      </View>
    )
  );
}
