import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ChartModel } from '../../chart/model';
import { listChartRanges, type ChartRange } from '../../chart/window';
import { createOptions } from '../../components/options';
import { Select } from '../../components/Select';

/** The chosen range, or the default of `model` where it does not offer that range. */
export function useChartRange(model: ChartModel, initialRange?: ChartRange) {
  const [chosenRange, setRange] = useState(initialRange);
  const ranges = listChartRanges(model);
  return [ranges.find((range) => range === chosenRange) ?? ranges[0], setRange] as const;
}

interface RangeMenuProps {
  model: ChartModel;
  range: ChartRange;
  onSelect(range: ChartRange): void;
}

export function RangeMenu({ model, range, onSelect }: RangeMenuProps) {
  const options = createOptions(listChartRanges(model), {
    entries: t`All entries`,
    sinceBirth: t`Since birth`,
    lastYear: t`Last year`,
    lastThreeMonths: t`Last 3 months`,
  });
  return <Select label={t`Range`} options={options} value={range} onSelect={onSelect} isInline />;
}
