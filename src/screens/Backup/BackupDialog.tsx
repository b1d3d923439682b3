import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { Segments } from '../../components/Segments';
import { useFormatter } from '../../contexts/FormatterContext';
import { useOverlay } from '../../contexts/OverlayContext';
import { useToday } from '../../contexts/TodayContext';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { waitForRender } from '../../hooks/waitForRender';
import type { Backup } from '../../records/backupFile';
import { AppError } from '../../records/errors';
import type { MergeAnswer } from '../../records/merge/matchBabies';
import type { Records } from '../../records/records';
import { findFutureDate } from '../../records/summary';
import { createMergeStep, createRestoreStep, type DialogStep } from './dialogSteps';
import { SummaryRow } from './SummaryRow';
import { useMergePreview } from './useMergePreview';

/** The next step's button appears under the finger, so it ignores touches this long after an answer. */
const ANSWER_DELAY_MS = 300;

export type BackupMode = 'merge' | 'restore';

export interface BackupSource {
  loadBackup(): Promise<Backup>;
  /** A partial file is always merged. */
  initialMode: BackupMode;
  /** True for a snapshot, which is no copy off the phone. */
  isOnThisPhone?: boolean;
}

/** What a backup is applied to. */
export interface BackupTarget {
  getRecords(): Records;
  restoreBackup(backup: Backup, source: BackupSource): Promise<void>;
  /** Absent in Recovery, where there are no loaded records to merge into. */
  mergeBackup?(
    backup: Backup,
    source: BackupSource,
    answers: readonly MergeAnswer[],
  ): Promise<void>;
}

function FutureDateBanner({ records }: { records: Records }) {
  const formatter = useFormatter();
  const future = findFutureDate(records, useToday());
  if (!future) return null;
  const { babyName } = future;
  const date = formatter.formatDate(future.date);
  return (
    <Banner
      tone="notice"
      message={t`This file has a date in the future for ${babyName}: ${date}. Check this phone’s date, or correct that one afterwards.`}
    />
  );
}

interface BackupDialogProps {
  source: BackupSource;
  target: BackupTarget;
  onClose?(): void;
}

/** Opens before the backup has loaded, so a slow download cannot surface over another screen. */
export function BackupDialog({ source, target, onClose }: BackupDialogProps) {
  const { closeOverlay } = useOverlay();
  const formatter = useFormatter();
  const [backup, setBackup] = useState<Backup>();
  const { preview, computePreview, clearPreview } = useMergePreview();
  const loading = useAsyncTask('openFile');
  const saving = useAsyncTask(preview ? 'merge' : 'restore');
  const [isInert, setIsInert] = useState(false);
  const isSaving = saving.runningTaskName !== undefined;
  const { mergeBackup } = target;

  async function loadBackup() {
    const loaded = await source.loadBackup();
    if (loaded.isPartial && !mergeBackup) throw new AppError('partialBackup');
    await waitForRender();
    if (mergeBackup && (loaded.isPartial || source.initialMode === 'merge'))
      computePreview(loaded.records, []);
    setBackup(loaded);
  }
  const startLoading = useEffectEvent(() => loading.runTask(loadBackup));
  useEffect(() => void startLoading(), []);

  function closeDialog() {
    closeOverlay();
    onClose?.();
  }

  function cancelDialog() {
    if (!isSaving) closeDialog();
  }

  function selectMode(mode: BackupMode) {
    if (!backup || isSaving) return;
    if (mode === 'merge') computePreview(backup.records, []);
    else clearPreview();
  }

  function submitAnswers(remote: Records, answers: readonly MergeAnswer[]) {
    computePreview(remote, answers);
    setIsInert(true);
    setTimeout(() => setIsInert(false), ANSWER_DELAY_MS);
  }

  function createStep(): DialogStep {
    if (!backup)
      return { title: t`Open a backup`, errorMessage: loading.errorMessage, actions: [] };
    const saveAndClose = (save: () => Promise<void>) =>
      saving.runTask(() => save().then(closeDialog), 'save');
    if (!preview || !mergeBackup)
      return createRestoreStep(backup, target.getRecords(), formatter, () =>
        saveAndClose(() => target.restoreBackup(backup, source)),
      );
    return createMergeStep(preview, target.getRecords(), formatter, {
      onAnswer: (answers) => submitAnswers(backup.records, answers),
      onMerge: () => saveAndClose(() => mergeBackup(backup, source, preview.answers)),
    });
  }

  const { title, message, rows = [], errorMessage, actions } = createStep();
  const isLoading = !backup && errorMessage === undefined;
  const buttons = (
    <>
      {actions.map((action) => (
        <Button key={action.label} {...action} isBusy={isSaving} style={isInert && styles.inert} />
      ))}
      <Button
        label={isLoading || actions.length > 0 ? t`Cancel` : t`Close`}
        variant="plain"
        onPress={cancelDialog}
      />
    </>
  );
  return (
    <Dialog title={title} buttons={buttons} onDismiss={cancelDialog}>
      {backup && !backup.isPartial && mergeBackup && (
        <Segments<BackupMode>
          label={t`How to use this backup`}
          options={[
            { value: 'merge', label: t`Merge` },
            { value: 'restore', label: t`Restore` },
          ]}
          value={preview ? 'merge' : 'restore'}
          onSelect={selectMode}
        />
      )}
      {message !== undefined && (
        <AppText aria-live="polite" color="softInk">
          {message}
        </AppText>
      )}
      {rows.length > 0 && (
        <ListCard>
          {rows.map((row, index) => (
            <SummaryRow key={index} {...row} />
          ))}
        </ListCard>
      )}
      {isLoading && <ListRow title={t`Opening the backup…`} isBusy />}
      {backup && rows.length > 0 && <FutureDateBanner records={backup.records} />}
      <Banner tone="error" message={errorMessage ?? saving.errorMessage} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
