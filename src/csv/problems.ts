import type { CalendarDate } from '../growth/calendarDate';
import type { Measure } from '../growth/types';

export type FileProblemCode =
  'noTable' | 'unclosedQuote' | 'secondTable' | 'tooManyColumns' | 'tooManyRows';

/** The file cannot be read at all. */
export class CsvFileError extends Error {
  override readonly name = 'CsvFileError';

  constructor(
    readonly code: FileProblemCode,
    readonly line: number,
  ) {
    super(`${code} at line ${line}`);
  }
}

/** Why nothing can be imported with the current columns and answers. */
export type PlanProblemCode = 'noDateColumn' | 'noMeasureColumn' | 'tooManyMeasurements';

/** Why a row, or one of its values, is not imported. `text` is the cell as written. */
export type RowProblem =
  | { code: 'noValues' | 'splitCell' | 'alreadyLogged' }
  | { code: 'otherType' | 'otherBaby' | 'invalidDate' | 'invalidAge'; text: string }
  | { code: 'dateOutOfRange'; text: string; date: CalendarDate }
  | {
      code: 'invalidValue' | 'incompletePair' | 'conflictingColumns';
      text: string;
      measure: Measure;
    }
  | { code: 'valueOutOfRange'; text: string; measure: Measure; value: number };

export interface SkippedRow {
  line: number;
  problems: RowProblem[];
}
