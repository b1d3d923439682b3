import gaussian from 'gaussian';

/** Parameters of Cole's LMS method: Box-Cox power, median and coefficient of variation. */
export interface Lms {
  L: number;
  M: number;
  S: number;
}

const standardNormal = gaussian(0, 1);

export function computeZScore(value: number, { L, M, S }: Lms): number {
  return L === 0 ? Math.log(value / M) / S : ((value / M) ** L - 1) / (L * S);
}

/** The inverse of `computeZScore`. */
export function computeValueAtZScore(z: number, { L, M, S }: Lms): number {
  return L === 0 ? M * Math.exp(S * z) : M * (1 + L * S * z) ** (1 / L);
}

export function convertZScoreToPercentile(z: number): number {
  return standardNormal.cdf(z) * 100;
}

export function convertPercentileToZScore(percentile: number): number {
  return standardNormal.ppf(percentile / 100);
}
