import { t } from '@lingui/core/macro';
import { INDICATORS, SEXES, STANDARD_CHOICES } from '../growth/types';
import { THEME_NAMES } from '../styles/themes';
import { getIndicatorLabel, getSexLabel } from '../text/labels';
import type { IconName } from './Icon';

/** One choice of a `Segments` or `Select` control. */
export interface Option<Value> {
  value: Value;
  label: string;
  accessibleName?: string;
  icon?: IconName;
}

/** Builds one option for each of `values`, labelled from `labels` or with the value itself. */
export function createOptions<Value extends string>(
  values: readonly Value[],
  labels?: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels?.[value] ?? value }));
}

export const listStandardOptions = () =>
  createOptions(STANDARD_CHOICES, { auto: t`Auto`, WHO: t`WHO`, CDC: t`CDC` });

export const listIndicatorOptions = () =>
  INDICATORS.map((value) => ({ value, label: getIndicatorLabel(value) }));
export const listSexOptions = () => SEXES.map((value) => ({ value, label: getSexLabel(value) }));
export const listThemeOptions = () => createOptions(THEME_NAMES, { blue: t`Blue`, pink: t`Pink` });
