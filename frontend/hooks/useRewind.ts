import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';

interface Rewinding<Row> {
  ref: RefObject<FlatList<Row> | null>;
  onScroll: NonNullable<ScrollViewProps['onScroll']>;
}

/** Props for a list that goes back to its first row whenever `filter` changes. */
export function useRewind<Row>(filter: string, onScrolledDown?: () => void): Rewinding<Row> {
  const ref = useRef<FlatList<Row>>(null);
  // Scrolling makes a browser lay the page out, which a keystroke should not wait for in vain.
  const isScrolled = useRef(false);
  useLayoutEffect(() => {
    if (isScrolled.current) ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);
  return {
    ref,
    onScroll({ nativeEvent }) {
      isScrolled.current = nativeEvent.contentOffset.y > 0;
      if (isScrolled.current) onScrolledDown?.();
    },
  };
}
