import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { createStore, useStore } from 'zustand';
import { ROW_HEIGHT, ROWS_ON_SCREEN, SPACE } from '@/constants/sizes';
import { useOnChange } from './listParts';

/** The last row must reach past the edge, so that a screen reader scrolls on coming to it. */
const OVERHANG = SPACE.small;

interface DrawnRows {
  count: number;
  onScroller: Pick<
    ScrollViewProps,
    'onLayout' | 'onScroll' | 'scrollEventThrottle' | 'onPointerDown' | 'onFocus'
  >;
  /** To be told, after each layout, where the drawn rows end. */
  onDrawnTo(y: number): void;
}

/**
 * How many rows to draw: those that fill the view, and once it is scrolled, a screenful beyond. A
 * keyboard's focus counts as scrolling, or Tab would leave from the last control in view.
 */
export function useDrawnRows(total: number, firstRows: number, subject?: string): DrawnRows {
  // A store, so that a list which has no more rows is not drawn again for nothing.
  const [wanted] = useState(() => createStore(() => ({ inView: 0, ahead: 0, of: subject })));
  const count = useStore(wanted, ({ inView, ahead, of }) =>
    Math.min(Math.max(firstRows, inView, of === subject ? ahead : 0), total),
  );
  const measures = useRef({ height: 0, scrolled: 0, tabbedInto: false, drawnTo: Infinity });
  const isPressed = useRef(false);
  // Another subject starts at the top, without the rows that scrolling called for.
  useOnChange(subject, () => {
    measures.current.scrolled = 0;
    wanted.setState({ ahead: 0, of: subject });
  });

  function measured(found: Partial<typeof measures.current>): void {
    const { height, scrolled, tabbedInto, drawnTo } = Object.assign(measures.current, found);
    const looksAhead = scrolled > 0 || tabbedInto;
    const room = height + (looksAhead ? scrolled + height : OVERHANG) - drawnTo;
    if (height === 0 || room <= 0) return;
    const more = Math.max(Math.ceil(room / ROW_HEIGHT), looksAhead ? ROWS_ON_SCREEN : 0);
    const reason = looksAhead ? 'ahead' : 'inView';
    wanted.setState((rows) => ({ [reason]: Math.max(rows[reason], count + more) }));
  }

  return {
    count,
    onScroller: {
      onLayout: ({ nativeEvent }) => measured({ height: nativeEvent.layout.height }),
      onScroll: ({ nativeEvent }) => measured({ scrolled: nativeEvent.contentOffset.y }),
      scrollEventThrottle: 16,
      onPointerDown() {
        isPressed.current = true;
      },
      onFocus() {
        if (!isPressed.current) measured({ tabbedInto: true });
        isPressed.current = false;
      },
    },
    onDrawnTo: (drawnTo) => measured({ drawnTo }),
  };
}
