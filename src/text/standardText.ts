import { getCoverage } from '../growth/reference';
import type { Indicator, Standard } from '../growth/types';
import { INDICATOR_NOUNS } from './labels';

export function describeCoverage(standard: Standard, indicator: Indicator): string {
  return `${standard} covers ${INDICATOR_NOUNS[indicator]} from ${getCoverage(standard, indicator).label}.`;
}
