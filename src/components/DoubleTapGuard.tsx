import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { BlockRepeatTapContext } from '../contexts/BlockRepeatTapContext';
const DOUBLE_TAP_INTERVAL_MS = 300;
/** Covers how far a finger strays between two taps. */
const BLOCKER_SIZE = 88;

interface Position {
  x: number;
  y: number;
}

/** Provides `useBlockRepeatTap`, by briefly covering the position of the last touch. */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const rootRef = useRef<View>(null);
  const lastTouchRef = useRef<Position>(undefined);
  const [blockedPosition, setBlockedPosition] = useState<Position>();

  function recordTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const { left = 0, top = 0 } = rootRef.current?.getBoundingClientRect() ?? {};
    lastTouchRef.current = { x: pageX - left, y: pageY - top };
    return false;
  }

  const blockRepeatTap = () => {
    if (lastTouchRef.current) setBlockedPosition(lastTouchRef.current);
    lastTouchRef.current = undefined;
  };

  useEffect(() => {
    if (!blockedPosition) return undefined;
    const timer = setTimeout(() => setBlockedPosition(undefined), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [blockedPosition]);

  return (
    <View ref={rootRef} onStartShouldSetResponderCapture={recordTouch} style={styles.root}>
      <BlockRepeatTapContext value={blockRepeatTap}>{children}</BlockRepeatTapContext>
      {blockedPosition && (
        <View
          collapsable={false}
          style={[styles.blocker, { left: blockedPosition.x, top: blockedPosition.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  blocker: {
    position: 'absolute',
    width: BLOCKER_SIZE,
    height: BLOCKER_SIZE,
    margin: -BLOCKER_SIZE / 2,
  },
});
