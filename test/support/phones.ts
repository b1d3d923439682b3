import { compareMeasurements } from '../../src/growth/measurementOrder';
import { parseBackup, serializeBackup } from '../../src/records/backupFile';
import { findMergeQuestion, type MergeQuestion } from '../../src/records/merge/matchBabies';
import { mergeRecords } from '../../src/records/merge/mergeRecords';
import { getMeasurements, type Records } from '../../src/records/records';
import { createChangeContext } from './builders';

function rejectQuestion({ kind }: MergeQuestion): boolean {
  throw new Error(`Unexpected merge question: ${kind}`);
}

/** Merges `remote` into `local` by way of a backup file. */
export function mergeFile(
  local: Records,
  remote: Records,
  answerQuestion = rejectQuestion,
): Records {
  const { records } = parseBackup(serializeBackup({ exportedAt: new Date(0), records: remote }));
  const answers = [];
  for (let question; (question = findMergeQuestion(local, records, answers));)
    answers.push({ ...question, isYes: answerQuestion(question) });
  return mergeRecords(local, records, answers, createChangeContext());
}

/** Each baby's measurements in log order, by name, since linked babies differ in id. */
export function getLogsByName(records: Records) {
  return Object.fromEntries(
    records.babies.map(({ id, name }) => [
      name,
      getMeasurements(records, id)
        .toSorted(compareMeasurements)
        .map((measurement) => ({ ...measurement, babyId: undefined })),
    ]),
  );
}

export function createIncomingBackup(records: Records, header = {}) {
  const bytes = Uint8Array.from(
    Buffer.from(serializeBackup({ exportedAt: new Date(), records, ...header })),
  );
  return { name: 'backup.json', size: bytes.length, readBytes: async () => bytes };
}
