import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBlockRepeatTap } from '../contexts/BlockRepeatTapContext';
import { CurrentBabyContext } from '../contexts/CurrentBabyContext';
import {
  OverlayContext,
  OverlayHostContext,
  OverlayKeysContext,
  type OverlayRequest,
} from '../contexts/OverlayContext';
import { ThemeContext } from '../contexts/ThemeContext';
import { useAnimation } from '../hooks/useAnimation';
import { Layer } from './Layer';

/** Longer than the closing animation. */
const REMOVAL_DELAY_MS = 300;

interface OverlayEntry extends OverlayRequest {
  id: number;
  isClosing: boolean;
}

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTopmost: boolean;
  onClose(id: number): void;
}

function OverlayLayer({ entry, isTopmost, onClose }: OverlayLayerProps) {
  const { id, content, themeName, baby, isClosing } = entry;
  const [progress, animateTo] = useAnimation(0);
  const overlay = { progress, isClosing, closeOverlay: () => onClose(id) };
  useEffect(() => animateTo(isClosing ? 0 : 1), [animateTo, isClosing]);

  return (
    <Layer isCovered={!isTopmost}>
      <CurrentBabyContext value={baby}>
        <ThemeContext value={themeName}>
          <OverlayContext value={overlay}>{content}</OverlayContext>
        </ThemeContext>
      </CurrentBabyContext>
      {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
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

  const blockRepeatTap = useBlockRepeatTap();

  const openOverlay = (request: OverlayRequest) => {
    Keyboard.dismiss();
    blockRepeatTap();
    lastIdRef.current += 1;
    const entry = { ...request, id: lastIdRef.current, isClosing: false };
    setEntries((current) => [...current, entry]);
  };

  const closeOverlay = (id: number) => {
    Keyboard.dismiss();
    setEntries((current) =>
      current.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
    );
  };

  useEffect(() => {
    if (!entries.some((entry) => entry.isClosing)) return undefined;
    const removeClosedEntries = () =>
      setEntries((current) => current.filter((entry) => !entry.isClosing));
    const timer = setTimeout(removeClosedEntries, REMOVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [entries]);

  const openEntries = entries.filter((entry) => !entry.isClosing);
  const topmostEntry = openEntries.at(-1);
  return (
    <OverlayHostContext value={openOverlay}>
      <OverlayKeysContext value={openEntries.map(({ content }) => content.key)}>
        <Layer isCovered={topmostEntry !== undefined}>{children}</Layer>
      </OverlayKeysContext>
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
