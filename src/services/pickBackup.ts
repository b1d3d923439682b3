import { NOT_A_BACKUP_MESSAGE, parseBackup, type Backup } from '../records/backupFile';
import { readFileText, type FileExchange } from './files';

/** Lets the user pick a backup file and validates it. Resolves to undefined on cancel. */
export async function pickBackup(files: FileExchange): Promise<Backup | undefined> {
  const file = await files.pickFile();
  return file && parseBackup(await readFileText(file, NOT_A_BACKUP_MESSAGE));
}
