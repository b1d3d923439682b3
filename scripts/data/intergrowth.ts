/**
 * INTERGROWTH-21st postnatal growth standards for preterm infants: Villar et al., Lancet Global
 * Health 2015; 3: e681-91. The standard is published as equations, written here in LMS form.
 */
import type { Lms } from '../../src/growth/lms';
import type { Measure } from '../../src/growth/types';

/** `weeks` is the postmenstrual age; `male` is 1 for a boy and 0 for a girl. */
export const INTERGROWTH_EQUATIONS: Record<Measure, (weeks: number, male: number) => Lms> = {
  weight: (weeks, male) => ({
    L: 0,
    M: Math.exp(2.591277 - 0.01155 * Math.sqrt(weeks) - 2201.705 / weeks ** 2 + 0.0911639 * male),
    S: 0.1470258 + (505.92394 - 140.0576 * Math.log(weeks)) / weeks ** 2,
  }),
  height: (weeks, male) => ({
    L: 0,
    M: Math.exp(4.136244 - 547.0018 / weeks ** 2 + 0.0026066 * weeks + 0.0314961 * male),
    S: 0.050489 + (310.44761 - 90.0742 * Math.log(weeks)) / weeks ** 2,
  }),
  head: (weeks, male) => {
    const M = 55.53617 - 852.0059 / weeks + 0.7957903 * male;
    return { L: 1, M, S: (3.0582292 + 3910.05 / weeks ** 2 - 180.5625 / weeks) / M };
  },
};
