import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useSelectionOverrides } from '../Chart/ChartSelectionContext';
import { ExportSheet } from './ExportSheet';

/** Returns a function that opens Export for the current baby, with the Chart tab's picture. */
export function useExportSheet() {
  const baby = useCurrentBaby();
  const selection = useSelectionOverrides();
  const openOverlay = useOpenOverlay();
  return () => openOverlay(<ExportSheet baby={baby} initialSelection={selection} />);
}
