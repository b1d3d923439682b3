import { useState, type Dispatch, type PropsWithChildren, type SetStateAction } from 'react';
import { createRequiredContext } from '../../contexts/createRequiredContext';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { getPrimaryMeasure, type GrowthSeries } from '../../growth/series';
import { applyWho2007Setting } from '../../growth/tableSelection';
import type { ChartType, StandardSetting } from '../../growth/types';
import { useSetting } from '../../hooks/useRecords';

export interface ChartSelection {
  chartType: ChartType;
  standard: StandardSetting;
}

const [SelectionContext, useSelectionOverrides] =
  createRequiredContext<Partial<ChartSelection>>('ChartSelectionContext');
const [SetterContext, useSelectionSetter] = createRequiredContext<
  Dispatch<SetStateAction<Partial<ChartSelection>>>
>('ChartSelectionSetterContext');

/** Holds what the parent chose on the Chart tab, for the header and Export as well. */
export function ChartSelectionProvider({ children }: PropsWithChildren) {
  const babyId = useCurrentBaby().id;
  const defaultSource = useSetting('defaultSource');
  const [overrides, setOverrides] = useState<Partial<ChartSelection>>({});

  // Another baby starts afresh, and the standard follows a change in Settings.
  const [rendered, setRendered] = useState({ babyId, defaultSource });
  if (rendered.babyId !== babyId || rendered.defaultSource !== defaultSource) {
    setRendered({ babyId, defaultSource });
    setOverrides(rendered.babyId === babyId ? { chartType: overrides.chartType } : {});
  }

  return (
    <SetterContext value={setOverrides}>
      <SelectionContext value={overrides}>{children}</SelectionContext>
    </SetterContext>
  );
}

export { useSelectionOverrides };

/** Completes `overrides` with the measure that the baby has and the standard in Settings. */
export function useChartSelection(series: GrowthSeries, overrides: Partial<ChartSelection>) {
  const defaultSource = useSetting('defaultSource');
  const usesWho2007 = useSetting('usesWho2007');
  const { chartType = getPrimaryMeasure(series), standard = defaultSource } = overrides;
  return { chartType, standard, standardChoice: applyWho2007Setting(standard, usesWho2007) };
}

export function useSelectChart() {
  const setOverrides = useSelectionSetter();
  return (changes: Partial<ChartSelection>) =>
    setOverrides((current) => ({ ...current, ...changes }));
}
