import { parseBackup, serializeBackup, type Backup } from '../records/backupFile';
import type { Records } from '../records/records';
import type { DocumentStorage } from './documentStorage';

/** Written one after the other, so an interrupted write always leaves one of them intact. */
const SAFETY_COPY_NAMES = ['safety-copy-1.json', 'safety-copy-2.json'];

/** Records without a baby have nothing to recover, so they remove the copies. */
export async function writeSafetyCopy(documents: DocumentStorage, records: Records): Promise<void> {
  const json = serializeBackup({ exportedAt: new Date(), records });
  for (const name of SAFETY_COPY_NAMES) {
    await (records.babies.length > 0
      ? documents.writeDocument(name, json)
      : documents.deleteDocument(name));
  }
}

export async function hasSafetyCopy(documents: DocumentStorage): Promise<boolean> {
  return (await documents.listDocuments()).some((name) => SAFETY_COPY_NAMES.includes(name));
}

/** Returns the first intact copy, which is never older than the second. */
export async function readSafetyCopy(documents: DocumentStorage): Promise<Backup | undefined> {
  for (const name of SAFETY_COPY_NAMES) {
    const backup = await documents
      .readDocument(name)
      .then((json) => parseBackup(json ?? ''))
      .catch(() => undefined);
    if (backup) return backup;
  }
  return undefined;
}
