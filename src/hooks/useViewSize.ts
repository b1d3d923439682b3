import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import type { Size } from '../chart/rectangles';

/** Keeps `current` when `next` is equal to it, or empty because the view is hidden. */
function chooseSize(current: Size | undefined, next: Size | undefined): Size | undefined {
  if (!next?.width) return current;
  const width = Math.round(next.width);
  const height = Math.round(next.height);
  return current?.width === width && current.height === height ? current : { width, height };
}

/** Measures a view before its first frame and on each layout. Spread the second item onto it. */
export function useViewSize() {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size>();

  useLayoutEffect(() => {
    const rect = ref.current?.getBoundingClientRect();
    setSize((current) => chooseSize(current, rect));
  }, []);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize((current) => chooseSize(current, layout));
  }
  return [size, { ref, onLayout }] as const;
}
