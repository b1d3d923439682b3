import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlayContext, OverlayHostContext } from '../contexts/OverlayContext';
import { ThemeContext } from '../contexts/ThemeContext';
import { useAnimation } from '../hooks/useAnimation';
import type { ThemeName } from '../styles/themes';
import { Layer } from './Layer';

/** An overlay absorbs touches this long after it opens or closes, so a double tap acts once. */
const DOUBLE_TAP_INTERVAL_MS = 300;

interface OverlayEntry {
  id: number;
  content: ReactNode;
  themeName: ThemeName;
  isClosing: boolean;
}

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTopmost: boolean;
  onClose(id: number): void;
}

function OverlayLayer({ entry, isTopmost, onClose }: OverlayLayerProps) {
  const { id, content, themeName, isClosing } = entry;
  const [progress, animateTo] = useAnimation(0);
  const overlay = useMemo(
    () => ({ progress, isClosing, closeOverlay: () => onClose(id) }),
    [progress, isClosing, onClose, id],
  );
  useEffect(() => animateTo(isClosing ? 0 : 1), [animateTo, isClosing]);

  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Layer isCovered={!isTopmost}>
      <ThemeContext value={themeName}>
        <OverlayContext value={overlay}>{content}</OverlayContext>
      </ThemeContext>
      {(isOpening || isClosing) && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Layer>
  );
}

/**
 * Stacks sheets and dialogs above `children` inside the React tree. A native Modal or Alert would
 * be drawn above the lock screen.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const lastIdRef = useRef(0);

  const openOverlay = useCallback((content: ReactNode, themeName: ThemeName) => {
    Keyboard.dismiss();
    lastIdRef.current += 1;
    const entry = { id: lastIdRef.current, content, themeName, isClosing: false };
    setEntries((current) => [...current, entry]);
  }, []);

  const closeOverlay = useCallback((id: number) => {
    Keyboard.dismiss();
    setEntries((current) =>
      current.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
    );
  }, []);

  useEffect(() => {
    if (!entries.some((entry) => entry.isClosing)) return undefined;
    const removeClosedEntries = () =>
      setEntries((current) => current.filter((entry) => !entry.isClosing));
    const timer = setTimeout(removeClosedEntries, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [entries]);

  const topmostEntry = entries.findLast((entry) => !entry.isClosing);
  return (
    <OverlayHostContext value={openOverlay}>
      <Layer isCovered={topmostEntry !== undefined}>{children}</Layer>
      {entries.map((entry) => (
        <OverlayLayer
          key={entry.id}
          entry={entry}
          isTopmost={entry === topmostEntry}
          onClose={closeOverlay}
        />
      ))}
    </OverlayHostContext>
  );
}
