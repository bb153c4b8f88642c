import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

import type { PagerProps } from '../../hooks/app-context';

export function Pager({ page, onPageChange, children }: PagerProps) {
  const pager = useRef<PagerView>(null);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (reducedMotion) pager.current?.setPageWithoutAnimation(page);
    else pager.current?.setPage(page);
  }, [page, reducedMotion]);

  return (
    <PagerView
      ref={pager}
      keyboardDismissMode="on-drag"
      onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
      style={styles.pager}
    >
      {children.map((child, index) => (
        <View key={index} collapsable={false} aria-hidden={index !== page}>
          {child}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
