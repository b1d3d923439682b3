import { t } from '@lingui/core/macro';
import type { Backup } from '../../records/backupFile';
import { RECENTLY_DELETED_DAYS } from '../../records/limits';
import type { MergeAnswer } from '../../records/merge/matchBabies';
import { differOnlyInSettings, type Records } from '../../records/records';
import { summarizeRecords } from '../../records/summary';
import { Formatter } from '../../text/formatter';
import { describeBabyChanges, describeMergeQuestion } from '../../text/mergeText';
import { describeRecords } from '../../text/recordsText';
import type { MergePreview } from './useMergePreview';

/** What the backup dialog shows at one time. */
export interface DialogStep {
  title: string;
  message?: string;
  rows?: { title: string; summary: string }[];
  errorMessage?: string;
  actions: { label: string; variant?: 'secondary'; onPress(): void }[];
}

export function createRestoreStep(
  backup: Backup,
  currentRecords: Records,
  formatter: Formatter,
  onRestore: () => void,
): DialogStep {
  const time = formatter.formatInstant(backup.exportedAt);
  const createRow = (title: string, records: Records) => ({
    title,
    summary: describeRecords(summarizeRecords(records), formatter),
  });
  const backupRow = createRow(t`In the copy`, backup.records);
  const actions = [{ label: t`Restore`, onPress: onRestore }];
  if (currentRecords.babies.length === 0) {
    return {
      title: t`Restore this backup?`,
      message: t`This phone gets the babies, entries, reminders and settings in the copy of ${time}.`,
      rows: [backupRow],
      actions,
    };
  }
  return {
    title: t`Replace everything?`,
    message: t`All babies, entries, reminders and settings on this phone are replaced by the copy of ${time}. You can undo this under Settings, Backup.`,
    rows: [backupRow, createRow(t`On this phone now`, currentRecords)],
    actions,
  };
}

interface MergeHandlers {
  onAnswer(answers: readonly MergeAnswer[]): void;
  onMerge(): void;
}

export function createMergeStep(
  { answers, question, plan, errorMessage }: MergePreview,
  currentRecords: Records,
  formatter: Formatter,
  { onAnswer, onMerge }: MergeHandlers,
): DialogStep {
  if (question) {
    const { title, message, yesLabel, noLabel } = describeMergeQuestion(question, formatter);
    // Neither answer is the primary button: for twins, the likely one is the wrong one.
    const actions = [true, false].map((isYes) => ({
      label: isYes ? yesLabel : noLabel,
      variant: 'secondary' as const,
      onPress: () => onAnswer([...answers, { ...question, isYes }]),
    }));
    return { title, message, actions };
  }
  if (!plan) return { title: t`Can’t merge yet`, errorMessage, actions: [] };
  if (differOnlyInSettings(plan.records, currentRecords))
    return {
      title: t`Nothing new`,
      message: t`Merging this file would change nothing on this phone.`,
      actions: [],
    };
  return {
    title: t`Merge into this phone?`,
    message:
      plan.removals.length > 0
        ? t`Entries and values that this replaces stay in Recently deleted for ${RECENTLY_DELETED_DAYS} days. Your settings and reminders stay as they are.`
        : t`Your own entries, settings and reminders are kept.`,
    rows: plan.changes.map((changes) => ({
      title: changes.baby.name,
      summary: describeBabyChanges(changes, formatter),
    })),
    actions: [{ label: t`Merge`, onPress: onMerge }],
  };
}
