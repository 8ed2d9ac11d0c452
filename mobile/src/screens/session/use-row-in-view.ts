import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The heights of the header and the dock, which lie over the page. */
export interface Covered {
  top: number;
  bottom: number;
}

interface Position {
  /** From 1, or 0 if no row is current. */
  number: number;
  count: number;
}

/**
 * Keeps the current row clear of the dock. The page stays still while it is, which on most phones
 * is always. When it has to move, the heading goes whole, so that no title is left cut in half.
 */
export function useRowInView({ number, count }: Position, { top, bottom }: Covered) {
  const ref = useRef<ScrollView>(null);
  const view = useRef({ height: 0, offset: 0 });
  const [leadHeight, setLeadHeight] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const animated = !useReducedMotion();

  useEffect(() => {
    const { height, offset } = view.current;
    const [room, rowHeight] = [height - top - bottom, listHeight / count];
    const needed = leadHeight + number * rowHeight - room;
    if (number > 0 && needed > offset + 1 && room >= rowHeight)
      ref.current?.scrollTo({ y: Math.max(needed, leadHeight), animated });
  }, [number, count, leadHeight, listHeight, top, bottom, animated]);

  const heightOf = ({ nativeEvent }: LayoutChangeEvent) => nativeEvent.layout.height;
  const watch: ScrollViewProps = {
    scrollEventThrottle: 100,
    onLayout: (event) => (view.current.height = heightOf(event)),
    onScroll: ({ nativeEvent }) => (view.current.offset = nativeEvent.contentOffset.y),
  };
  return {
    pageProps: { ref, ...watch },
    onLeadLayout: (event: LayoutChangeEvent) => setLeadHeight(heightOf(event)),
    onListLayout: (event: LayoutChangeEvent) => setListHeight(heightOf(event)),
  };
}
