import type { Measure } from '../growth/types';

/** What a file leaves open. `example` is one of the cells concerned, as written on `line`. */
export type QuestionTopic =
  | { kind: 'babyName' | 'dateColumn' }
  | { kind: 'targetBaby'; name: string }
  | { kind: 'source'; measure: Measure }
  | { kind: 'dateOrder' | 'ageUnit'; example: string; line: number }
  | {
      kind: 'unit' | 'poundNotation';
      sourceName: string;
      measure: Measure;
      example: string;
      line: number;
    };

export interface QuestionOption<Value extends string = string> {
  value: Value;
  /** The file's own text for this option, or a baby's name. Without it, `value` is a code. */
  text?: string;
  /** Set if the option is a column, whose header may be empty or repeated. */
  columnIndex?: number;
}

export interface Question {
  id: string;
  topic: QuestionTopic;
  options: readonly QuestionOption[];
  /** The user's answer, or else the one that the file makes clear. */
  answer: string | undefined;
}

/** The chosen option values, keyed by question id. */
export type Answers = Readonly<Record<string, string | undefined>>;

/** The option that accepts every name, or every column. */
export const ALL_OPTION = { value: '*' };
export const NONE_OPTION = { value: 'none' };
/** Tables side by side each take their own date column. */
export const EACH_TABLE_OPTION = { value: 'eachTable' };

/** Collects the questions that come up while a file is read. */
export class Questionnaire {
  readonly questions: Question[] = [];

  constructor(private readonly answers: Answers) {}

  /** Returns the user's answer, or else `suggestion`. `scope` separates questions of one kind. */
  askQuestion<Value extends string>(
    topic: QuestionTopic,
    options: readonly QuestionOption<Value>[],
    { scope, suggestion }: { scope?: string; suggestion?: Value } = {},
  ): Value | undefined {
    const id = scope === undefined ? topic.kind : `${topic.kind}:${scope}`;
    const answer = options.find(({ value }) => value === this.answers[id])?.value ?? suggestion;
    this.questions.push({ id, topic, options, answer });
    return answer;
  }
}

export function listCodeOptions<Value extends string>(
  codes: readonly Value[],
): QuestionOption<Value>[] {
  return codes.map((value) => ({ value }));
}

export function findOpenQuestion(questions: readonly Question[]): Question | undefined {
  return questions.find(({ answer }) => answer === undefined);
}
