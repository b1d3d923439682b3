import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../src/contexts/ThemeContext';
import { DevPanel } from './DevPanel';

const MIN_FRAMED_WINDOW_WIDTH = 900;

/** Shows `children` at phone size on a wide window, and at full size on a phone or tablet. */
export function PhoneFrame({
  isPanelForced,
  children,
}: PropsWithChildren<{ isPanelForced: boolean }>) {
  const styles = useStyles();
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  return (
    <View role="main" style={styles.window}>
      <View style={[styles.screen, isFramed && styles.framedScreen]}>{children}</View>
      {(isFramed || isPanelForced) && <DevPanel />}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.border,
  },
  screen: { width: '100%', height: '100%', overflow: 'hidden', backgroundColor: theme.page },
  framedScreen: {
    width: 390,
    height: '96%',
    maxHeight: 844,
    borderRadius: 32,
    boxShadow: '0 16px 48px rgba(45, 55, 72, 0.25)',
  },
}));
