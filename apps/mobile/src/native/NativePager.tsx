import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '@/shared/device';

export function NativePager({ page, direction, onPageChange, children }: PagerProps): ReactNode {
  const pager = useRef<PagerView>(null);
  const shownPage = useRef(page);

  useEffect(() => {
    if (page !== shownPage.current) pager.current?.setPageWithoutAnimation(page);
  }, [page]);

  return (
    <PagerView
      ref={pager}
      style={StyleSheet.absoluteFill}
      initialPage={page}
      layoutDirection={direction}
      onPageSelected={({ nativeEvent: { position } }) => {
        shownPage.current = position;
        onPageChange(position);
      }}
    >
      {children.map((child) => (
        <View key={child.key} collapsable={false}>
          {child}
        </View>
      ))}
    </PagerView>
  );
}
