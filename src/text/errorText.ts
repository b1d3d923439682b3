import { t } from '@lingui/core/macro';
import { AppError, isDiskFull, type Operation } from '../records/errors';
import { MAX_BABIES, MAX_FILE_MEGABYTES, MAX_MEASUREMENTS, MAX_REMINDERS } from '../records/limits';
import type { Formatter } from './formatter';

export function describeMeasurementLimit(formatter: Formatter): string {
  const limit = formatter.formatNumber(MAX_MEASUREMENTS);
  return t`Inchling holds up to ${limit} entries, and this would go past that.`;
}

function describeAppError({ code, details }: AppError, formatter: Formatter): string {
  const date = details.date ? formatter.formatDate(details.date) : '';
  const { babyName = '', otherBabyName = '' } = details;
  switch (code) {
    case 'tooManyBabies':
      return t`Inchling holds up to ${MAX_BABIES} babies, and this would go past that.`;
    case 'tooManyMeasurements':
      return describeMeasurementLimit(formatter);
    case 'tooManyReminders':
      return t`Inchling holds up to ${MAX_REMINDERS} reminders, and this would go past that.`;
    case 'duplicateId':
      return t`The same record appears twice.`;
    case 'missingBaby':
      return t`An entry or reminder belongs to a baby who is missing or has been deleted.`;
    case 'dateBeforeBirth':
      return t`The entry of ${date} would be from before ${babyName} was born.`;

    case 'mergedDateBeforeBirth': {
      const birthDate = details.birthDate ? formatter.formatDate(details.birthDate) : '';
      return t`One phone has an entry for ${babyName} on ${date}, but the other gives the birth date as ${birthDate}. Correct whichever is wrong, then merge again. Nothing was changed.`;
    }
    case 'changedSinceMerge':
      return t`Your records have changed since the merge. The snapshot from before it is under Settings, Backup.`;
    case 'conflictingLink':
      return t`These records can’t be merged while one phone has ${babyName} and ${otherBabyName} as one child. On that phone, restore the snapshot from before its merge, under Settings, Backup. Nothing was changed.`;

    case 'fileTooLarge':
      return t`This file is larger than ${MAX_FILE_MEGABYTES} MB, the most that Inchling reads.`;
    case 'notBackup':
      return t`This file isn’t an Inchling backup, or it was cut short. Nothing was changed.`;
    case 'newerBackup':
      return t`This backup was made by a newer Inchling. Update the app first.`;
    case 'invalidBackup':
      return t`This backup is damaged: a value in it is missing, invalid or out of range. Nothing was changed.`;
    case 'partialBackup':
      return t`This file holds one child’s records, not a whole backup. You can merge it once Inchling has opened.`;
    case 'backupTooLarge':
      return t`Your records don’t fit in a backup of ${MAX_FILE_MEGABYTES} MB. Use Export to save each child’s log instead.`;
    case 'unreadableSnapshot':
      return t`This snapshot can no longer be read. Nothing was changed.`;

    case 'offline':
      return t`You’re offline, so nothing was changed. Connect to the internet and try again.`;
    case 'timeout':
      return t`Dropbox didn’t answer within 30 seconds. Nothing on this phone was changed.`;
    case 'interrupted':
      return t`The connection to Dropbox was lost. Nothing on this phone was changed.`;
    case 'unauthorized':
      return t`Dropbox no longer accepts Inchling’s sign-in. Please reconnect.`;
    case 'signInFailed':
      return t`Signing in to Dropbox didn’t work. Please try again.`;
    case 'dropboxFull':
      return t`Your Dropbox is full. Free some space there, or save a backup file instead.`;
    case 'dropboxBusy':
      return t`Dropbox is busy. Try again in a few minutes.`;
    case 'backupNotFound':
      return t`That backup is no longer in your Dropbox.`;
    case 'uploadUnconfirmed':
      return t`Dropbox didn’t confirm that the whole backup arrived. Please back up again.`;
    case 'dropboxRefused':
      return t`Dropbox refused the request. Try again later, or save a backup file instead.`;

    case 'notUtf8Csv':
      return t`This file isn’t UTF-8 text. Open it in your spreadsheet app, save as CSV UTF-8, and try again.`;
  }
}

function describeFailedOperation(operation: Operation): string {
  switch (operation) {
    case 'save':
      return t`Couldn’t save. Please try again.`;
    case 'restore':
      return t`Couldn’t restore. Please try again.`;
    case 'merge':
      return t`Couldn’t merge, so nothing was changed. Please try again.`;
    case 'openFile':
      return t`That file couldn’t be opened.`;
    case 'export':
      return t`The export didn’t work. Please try again.`;
    case 'secureStorage':
      return t`The phone’s secure storage didn’t respond. Try again.`;
    default:
      return t`That didn’t work. Please try again.`;
  }
}

/** Names the cause of `error` only where it is known, and otherwise the `operation` that failed. */
export function describeError(error: unknown, operation: Operation, formatter: Formatter): string {
  if (error instanceof AppError) return describeAppError(error, formatter);
  if (isDiskFull(error))
    return t`Couldn’t save: the phone is out of space. Free some, then try again.`;
  return describeFailedOperation(operation);
}
