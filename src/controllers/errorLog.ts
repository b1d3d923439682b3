import * as v from 'valibot';
import { listCauses, type Operation } from '../records/errors';
import { parseChecked } from '../records/json';
import type { DocumentStorage } from '../services/documentStorage';
import { TaskQueue } from './taskQueue';

const DOCUMENT_NAME = 'errors.json';
const MAX_ERROR_COUNT = 10;
const MAX_DESCRIPTION_LENGTH = 200;

const LoggedErrorsSchema = v.array(
  v.object({ time: v.string(), operation: v.string(), causes: v.array(v.string()) }),
);
export type LoggedError = v.InferOutput<typeof LoggedErrorsSchema>[number];

export type LogError = (operation: Operation, error: unknown) => void;

/** Removes whatever could be the user's: names, quoted text, paths and numbers. */
function redactText(text: string, babyNames: readonly string[]): string {
  return babyNames
    .flatMap((name) => name.split(/\s+/))
    .reduce((redacted, word) => redacted.replaceAll(word, '*'), text)
    .replace(/["“`{[].*/s, '*')
    .replace(/\B'.*/s, '*')
    .replace(/\S*\/\S*/g, '*')
    .replace(/\d[\d.,:-]*/g, '#')
    .slice(0, MAX_DESCRIPTION_LENGTH);
}

/** Keeps the last few errors on the phone, for a bug report that the user may choose to send. */
export class ErrorLog {
  private readonly queue = new TaskQueue();
  /** Held in memory too, because a full disk is a likely error. */
  private errors: LoggedError[] | undefined;

  constructor(
    private readonly documents: DocumentStorage,
    private readonly getBabyNames: () => string[],
  ) {}

  readonly logError: LogError = (operation, error) => {
    const babyNames = this.getBabyNames();
    const causes = listCauses(error).map((cause) => redactText(String(cause), babyNames));
    const loggedError = { time: new Date().toISOString(), operation, causes };
    const write = this.queue.enqueue(async () => {
      this.errors = [...(await this.readErrors()), loggedError].slice(-MAX_ERROR_COUNT);
      await this.documents.writeDocument(DOCUMENT_NAME, JSON.stringify(this.errors));
    });
    // A failure to log has nowhere to go.
    void Promise.allSettled([write]);
  };

  /** Oldest first. */
  listErrors(): Promise<LoggedError[]> {
    return this.queue.enqueue(() => this.readErrors());
  }

  private async readErrors(): Promise<LoggedError[]> {
    if (this.errors) return this.errors;
    const json = await this.documents.readDocument(DOCUMENT_NAME).catch(() => null);
    return parseChecked(LoggedErrorsSchema, json) ?? [];
  }
}
