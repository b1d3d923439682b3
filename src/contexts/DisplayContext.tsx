import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../styles/tokens';
import { createRequiredContext } from './createRequiredContext';

interface Display {
  fontScale: number;
  /** True on a small phone or with enlarged text: decoration gives way to content. */
  isNarrow: boolean;
  /** True when text is so large that rows must stack. */
  hasLargeText: boolean;
  prefersReducedMotion: boolean;
}

const [DisplayContext, useDisplay] = createRequiredContext<Display>('DisplayContext');
export { useDisplay };

export function DisplayProvider({ children }: PropsWithChildren) {
  const { width, fontScale } = useWindowDimensions();
  const [prefersReducedMotion, setPrefersReducedMotion] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setPrefersReducedMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setPrefersReducedMotion,
    );
    return () => subscription.remove();
  }, []);

  const scaledWidth = Math.min(width, MAX_CONTENT_WIDTH) / fontScale;
  const isNarrow = scaledWidth < 370;
  const hasLargeText = scaledWidth < 300;
  const display = { fontScale, isNarrow, hasLargeText, prefersReducedMotion };
  return <DisplayContext value={display}>{children}</DisplayContext>;
}
