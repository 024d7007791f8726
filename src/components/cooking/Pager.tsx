import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  children: ReactNode[];
}

/** Shows one child at a time. A swipe or a new `pageIndex` turns the page. */
export function Pager({ pageIndex, onPageChange, children }: PagerProps) {
  const scrollRef = useRef<ScrollView>(null);
  const scrolledIndexRef = useRef(0);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (scrolledIndexRef.current !== pageIndex) {
      // An animation would report the pages in between as changes.
      scrollRef.current?.scrollTo({ x: pageIndex * width, animated: false });
    }
  }, [pageIndex, width]);

  function handleScroll(offset: number) {
    const index = Math.min(
      children.length - 1,
      Math.max(0, Math.round(offset / width)),
    );
    if (width > 0 && index !== scrolledIndexRef.current) {
      scrolledIndexRef.current = index;
      onPageChange(index);
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onScroll={event => handleScroll(event.nativeEvent.contentOffset.x)}
      style={styles.pager}>
      {width > 0 &&
        children.map((page, index) => (
          <View
            key={index}
            aria-hidden={index !== pageIndex}
            style={[styles.page, { width }]}>
            {page}
          </View>
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { height: '100%' },
});
