import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent. While `isCovered`, it is hidden from screen readers. */
export function Layer({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
