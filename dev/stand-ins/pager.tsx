import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { PagerProps } from '../../hooks/app-context';

/** The native pager cannot be bundled for a browser. This one still swipes on a phone. */
export function Pager({ page, onPageChange, children }: PagerProps) {
  const { width } = useWindowDimensions();
  const pages = useRef<ScrollView>(null);

  useEffect(() => {
    pages.current?.scrollTo({ x: page * width, animated: false });
  }, [page, width]);

  function reportIfSettled(x: number) {
    const nearest = Math.round(x / width);
    if (Math.abs(x - nearest * width) < 1) onPageChange(nearest);
  }

  return (
    <ScrollView
      ref={pages}
      horizontal
      pagingEnabled
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => reportIfSettled(nativeEvent.contentOffset.x)}
    >
      {children.map((child, index) => (
        <View key={index} aria-hidden={index !== page} style={{ width }}>
          {child}
        </View>
      ))}
    </ScrollView>
  );
}
