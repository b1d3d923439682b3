import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import { SPACING } from '../styles/tokens';

type MeasurableView = Pick<View, 'getBoundingClientRect'>;

interface Revealer {
  requestReveal(view: MeasurableView | null): void;
  shrinkCount: number;
  submitCount: number;
}

const RevealerContext = createContext<Revealer>({
  requestReveal: () => undefined,
  shrinkCount: 0,
  submitCount: 0,
});

/** Scrolls the view into sight when `error` appears or changes, and again on each failed submit. */
export function useRevealOnError(ref: RefObject<MeasurableView | null>, error: string | undefined) {
  const { requestReveal, submitCount } = useContext(RevealerContext);
  const revealView = useEffectEvent(() => requestReveal(ref.current));
  useEffect(() => {
    if (error) revealView();
  }, [error, submitCount]);
}

/** Scrolls the view into sight on focus, and again when the keyboard shrinks the viewport. */
export function useRevealOnFocus(ref: RefObject<MeasurableView | null>, isFocused: boolean) {
  const { requestReveal, shrinkCount } = useContext(RevealerContext);
  const revealView = useEffectEvent(() => requestReveal(ref.current));
  useEffect(() => {
    if (isFocused) revealView();
  }, [isFocused, shrinkCount]);
}

/** The scroll view of a form. Of several views that ask to be revealed in one frame, the first wins. */
export function RevealingScrollView({
  submitCount = 0,
  children,
  ...scrollProps
}: ScrollViewProps & { submitCount?: number }) {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const isRevealPendingRef = useRef(false);
  const layoutHeightRef = useRef(0);
  const [shrinkCount, setShrinkCount] = useState(0);

  function scrollToView(view: MeasurableView) {
    const viewport = viewportRef.current?.getBoundingClientRect();
    if (!viewport) return;
    const { top, bottom } = view.getBoundingClientRect();
    const overflowAbove = viewport.top - top;
    const overflowBelow = bottom - viewport.bottom;
    if (overflowAbove <= 0 && overflowBelow <= 0) return;
    const distance = overflowBelow > 0 ? overflowBelow + SPACING.xl : -overflowAbove - SPACING.xl;
    scrollRef.current?.scrollTo({ y: Math.max(0, scrollOffsetRef.current + distance) });
  }

  function requestReveal(view: MeasurableView | null) {
    if (!view || isRevealPendingRef.current) return;
    isRevealPendingRef.current = true;
    requestAnimationFrame(() => {
      isRevealPendingRef.current = false;
      scrollToView(view);
    });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0 && layout.height < layoutHeightRef.current)
      setShrinkCount((count) => count + 1);
    layoutHeightRef.current = layout.height;
  }

  return (
    <View ref={viewportRef} onLayout={handleLayout} style={styles.viewport}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        {...scrollProps}
      >
        <RevealerContext value={{ requestReveal, shrinkCount, submitCount }}>
          {children}
        </RevealerContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, flexShrink: 1 },
});
