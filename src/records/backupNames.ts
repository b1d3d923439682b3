import { formatISO } from 'date-fns/formatISO';

const BACKUP_NAME_PATTERN = /^inchling-(auto|backup)-[\d-]+_([\da-f-]{36})/;

export interface BackupOrigin {
  isAutomatic: boolean;
  /** Undefined for a file of version 1, or one that was renamed. */
  phoneId?: string;
}

/** The local date and time of `instant`: "2027-01-08-093000". */
export function formatFileTimestamp(instant: Date): string {
  return formatISO(instant).slice(0, 19).replace('T', '-').replaceAll(':', '');
}

export function createBackupName(exportedAt: Date, { isAutomatic, phoneId }: BackupOrigin): string {
  const suffix = phoneId ? `_${phoneId}` : '';
  return `inchling-${isAutomatic ? 'auto' : 'backup'}-${formatFileTimestamp(exportedAt)}${suffix}.json`;
}

export function parseBackupName(name: string): BackupOrigin {
  const [, kind, phoneId] = BACKUP_NAME_PATTERN.exec(name) ?? [];
  return { isAutomatic: kind === 'auto', phoneId };
}

/** The extension is the document type that app.config.js declares. */
export function createPartialBackupName(exportedAt: Date, babyName: string): string {
  const safeName = babyName.replace(/[\s\\/:*?"<>|.%#^`[\]{}]+/g, '-');
  return `${safeName}-${formatFileTimestamp(exportedAt)}.inchling`;
}
