import { createContext, useContext, type ReactElement } from 'react';
import type { Animated } from 'react-native';
import type { Baby } from '../records/schemas';
import type { ThemeName } from '../styles/themes';
import { createRequiredContext } from './createRequiredContext';
import { CurrentBabyContext } from './CurrentBabyContext';
import { ThemeContext } from './ThemeContext';

/** An overlay, with the contexts that it inherits from its opener. */
export interface OverlayRequest {
  content: ReactElement;
  themeName: ThemeName;
  baby: Baby | undefined;
}

type OpenOverlay = (request: OverlayRequest) => void;

const [OverlayHostContext, useOverlayHost] =
  createRequiredContext<OpenOverlay>('OverlayHostContext');
export { OverlayHostContext };

/** Returns a function that presents a sheet or dialog, in the caller's theme by default. */
export function useOpenOverlay() {
  const openOverlay = useOverlayHost();
  const currentThemeName = useContext(ThemeContext);
  const baby = useContext(CurrentBabyContext);
  return (content: ReactElement, themeName = currentThemeName) =>
    openOverlay({ content, themeName, baby });
}

/** The React key of each open overlay's content; null for content without one. */
export const OverlayKeysContext = createContext<readonly (string | null)[]>([]);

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
