import { t } from '@lingui/core/macro';
import * as v from 'valibot';
import { isPreterm } from '../../growth/age';
import type { CalendarDate } from '../../growth/calendarDate';
import { parseNumber } from '../../growth/parseNumber';
import type { Sex } from '../../growth/types';
import { findBirthDateConflict } from '../../records/birthDate';
import { GESTATION_DAYS_RANGE, GESTATION_WEEKS_RANGE, MAX_NAME_LENGTH } from '../../records/limits';
import { BabySchema, type Baby, type BabyInput, type Measurement } from '../../records/schemas';
import type { ThemeName } from '../../styles/themes';
import type { Formatter } from '../../text/formatter';
import { describeDaysRange, describeWeeksRange } from '../../text/validationText';

/** The editable state of the Baby Editor. */
export interface BabyDraft {
  name: string;
  sex?: Sex;
  birthDate?: CalendarDate;
  gestationWeeksText: string;
  gestationDaysText: string;
  usesCorrectedAge: boolean;
  /** Undefined until chosen; the theme then follows `sex`. */
  theme?: ThemeName;
  /** The measurements of the stored birth date that move with it, besides the birth measurement. */
  movedMeasurementIds: string[];
}

const BabyInputSchema = v.omit(BabySchema, ['id', 'createdAt', 'updatedAt', 'stamps']);
export type BabyErrors = Partial<Record<keyof BabyInput, string>>;

interface ValidationContext {
  today: CalendarDate;
  formatter: Formatter;
  storedBaby?: Baby;
  measurements: readonly Measurement[];
}

const DEFAULT_THEMES: Record<Sex, ThemeName> = { female: 'pink', male: 'blue' };

const getSchemaMessages = (): BabyErrors => ({
  name: t`Enter a name of up to ${MAX_NAME_LENGTH} characters.`,
  sex: t`Choose girl or boy. The growth curves differ.`,
  birthDate: t`Choose the birth date.`,
  gestationWeeks: describeWeeksRange(GESTATION_WEEKS_RANGE),
  gestationDays: describeDaysRange(GESTATION_DAYS_RANGE),
});

/** The part of a draft that twins have in common. */
export function getBirthDraft(baby: Baby | undefined) {
  return {
    birthDate: baby?.birthDate,
    gestationWeeksText: String(baby?.gestationWeeks ?? ''),
    gestationDaysText: String(baby?.gestationDays ?? ''),
    usesCorrectedAge: baby?.usesCorrectedAge ?? true,
  };
}

export function createBabyDraft(baby: Baby | undefined): BabyDraft {
  return {
    name: baby?.name ?? '',
    sex: baby?.sex,
    theme: baby && baby.theme !== DEFAULT_THEMES[baby.sex] ? baby.theme : undefined,
    movedMeasurementIds: [],
    ...getBirthDraft(baby),
  };
}

export function getDraftTheme({ theme, sex }: BabyDraft): ThemeName | undefined {
  return theme ?? (sex && DEFAULT_THEMES[sex]);
}

/** Returns undefined for empty text, and NaN, which no schema accepts, for unreadable text. */
function parseOptionalNumber(text: string): number | undefined {
  return text.trim() === '' ? undefined : (parseNumber(text) ?? NaN);
}

export function isDraftPreterm({ gestationWeeksText }: BabyDraft): boolean {
  const weeks = parseNumber(gestationWeeksText);
  return weeks !== undefined && weeks >= GESTATION_WEEKS_RANGE.min && isPreterm(weeks);
}

function getBirthDateError(
  { birthDate, movedMeasurementIds }: BabyDraft,
  context: ValidationContext,
) {
  const { today, formatter, storedBaby, measurements } = context;
  if (birthDate === undefined || birthDate === storedBaby?.birthDate) return undefined;
  if (birthDate > today) return t`The birth date can’t be in the future.`;
  const conflictDate =
    storedBaby && findBirthDateConflict(storedBaby, measurements, birthDate, movedMeasurementIds);
  if (!conflictDate) return undefined;
  return t`There is an entry on ${{ date: formatter.formatDate(conflictDate) }}, before this birth date. Change or delete that entry first.`;
}

/** Returns `details` if `draft` is valid, and a user-facing message for each invalid field. */
export function validateBabyDraft(
  draft: BabyDraft,
  context: ValidationContext,
): { details?: BabyInput; errors: BabyErrors } {
  const gestationWeeks = parseOptionalNumber(draft.gestationWeeksText);
  const gestationDays = parseOptionalNumber(draft.gestationDaysText);
  const result = v.safeParse(BabyInputSchema, {
    ...draft,
    theme: getDraftTheme(draft),
    gestationWeeks,
    gestationDays,
    usesCorrectedAge: isDraftPreterm(draft) ? draft.usesCorrectedAge : undefined,
  });

  const invalidKeys = new Set(result.issues?.map((issue) => v.getDotPath(issue)));
  if (gestationDays !== undefined && gestationWeeks === undefined)
    invalidKeys.add('gestationWeeks');
  const errors: BabyErrors = Object.fromEntries(
    Object.entries(getSchemaMessages()).filter(([key]) => invalidKeys.has(key)),
  );
  const birthDateError = getBirthDateError(draft, context);
  if (birthDateError) errors.birthDate = birthDateError;

  const isValid = result.success && Object.keys(errors).length === 0;
  return isValid ? { details: result.output, errors } : { errors };
}
