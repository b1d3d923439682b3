import { INDICATORS, SEXES, STANDARDS } from '../growth/types';
import { THEME_NAMES } from '../styles/themes';
import { INDICATOR_LABELS, SEX_LABELS } from '../text/labels';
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

export const INDICATOR_OPTIONS = createOptions(INDICATORS, INDICATOR_LABELS);
export const SEX_OPTIONS = createOptions(SEXES, SEX_LABELS);
export const STANDARD_OPTIONS = createOptions(STANDARDS);
export const THEME_OPTIONS = createOptions(THEME_NAMES, { blue: 'Blue', pink: 'Pink' });
