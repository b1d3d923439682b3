import { useCallback, useContext, type ReactNode } from 'react';
import type { Animated } from 'react-native';
import type { ThemeName } from '../styles/themes';
import { createRequiredContext } from './createRequiredContext';
import { ThemeContext } from './ThemeContext';

type OpenOverlay = (content: ReactNode, themeName: ThemeName) => void;

const [OverlayHostContext, useOverlayHost] =
  createRequiredContext<OpenOverlay>('OverlayHostContext');
export { OverlayHostContext };

/** Returns a function that presents a sheet or dialog, in the caller's theme by default. */
export function useOpenOverlay() {
  const openOverlay = useOverlayHost();
  const currentThemeName = useContext(ThemeContext);
  return useCallback(
    (content: ReactNode, themeName = currentThemeName) => openOverlay(content, themeName),
    [openOverlay, currentThemeName],
  );
}

/** The enclosing sheet or dialog. */
interface Overlay {
  /** Runs from 0 (closed) to 1 (open). */
  progress: Animated.Value;
  isClosing: boolean;
  closeOverlay(): void;
}

export const [OverlayContext, useOverlay] = createRequiredContext<Overlay>('OverlayContext');

/** Wraps `onDismiss` so that a back action does nothing once the overlay is closing. */
export function useDismissHandler(onDismiss: () => void): () => void {
  const { isClosing } = useOverlay();
  return () => {
    if (!isClosing) onDismiss();
  };
}
