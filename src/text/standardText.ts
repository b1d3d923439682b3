import { getCoverage } from '../growth/reference';
import type { Indicator, Standard } from '../growth/types';
import { INDICATOR_NOUNS } from './labels';

export function describeCoverage(standard: Standard, indicator: Indicator): string {
  return `${standard} covers ${INDICATOR_NOUNS[indicator]} from ${getCoverage(standard, indicator).label}.`;
}

export function listStandardCredits(): string[] {
  return [
    'WHO Child Growth Standards, World Health Organization, 2006. CDC Growth Charts, 2000, in the public domain and free on CDC’s website. Neither organization endorses Inchling.',
  ];
}
