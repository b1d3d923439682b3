import type { BabyProfile, Visit } from './generateFamily';

const createCheckups = (...days: number[]): Visit[] => days.map((ageDays) => ({ ageDays }));
const createWeighings = (...days: number[]): Visit[] =>
  days.map((ageDays) => ({ ageDays, isWeightOnly: true }));

const TWIN_VISITS = [
  ...createCheckups(0, 28, 63, 122, 183),
  ...createWeighings(7, 14, 42, 91, 152, 214, 231),
  { ageDays: 245, note: 'Follow-up clinic' },
];

export const NEWBORN: BabyProfile = {
  name: 'Nora',
  sex: 'female',
  ageDays: 19,
  z: 0.3,
  visits: [
    ...createCheckups(0),
    ...createWeighings(2, 5, 8, 11, 19),
    { ageDays: 14, note: 'Two-week check-up' },
  ],
};

export const PRETERM_GIRL: BabyProfile = {
  name: 'Maya',
  sex: 'female',
  ageDays: 245,
  gestationWeeks: 31,
  z: -0.4,
  visits: TWIN_VISITS,
};

const PRETERM_BOY: BabyProfile = { ...PRETERM_GIRL, name: 'Leo', sex: 'male', z: 0.1 };

export const FIVE_YEAR_OLD: BabyProfile = {
  name: 'Theo',
  sex: 'male',
  ageDays: 1890,
  z: 0.6,
  visits: [
    ...createCheckups(0, 30, 61, 122, 183, 274, 365, 457, 548, 735, 913, 1100, 1465),
    ...createWeighings(1280, 1640, 1858),
    { ageDays: 1820, note: 'Before starting school' },
  ],
};

export const SAMPLE_FAMILY = [NEWBORN, PRETERM_GIRL, PRETERM_BOY, FIVE_YEAR_OLD];
