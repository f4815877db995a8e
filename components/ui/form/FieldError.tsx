import { createContext, type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { ErrorLine } from '@/components/ui/Hint';

/** Scrolls the surrounding form to a view. */
export const RevealContext = createContext<((view: View) => void) | null>(null);

/** A field's error, which the form brings into view. */
export function FieldError({ error }: { error?: string }): ReactNode {
  const reveal = useContext(RevealContext);
  const line = useRef<View>(null);
  useEffect(() => {
    if (line.current) reveal?.(line.current);
  }, [reveal]);
  return (
    !!error && (
      <View ref={line} collapsable={false}>
        <ErrorLine error={error} />
      </View>
    )
  );
}
