import { useMemo, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../contexts/FormatterContext';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useToday } from '../../contexts/TodayContext';
import { detectColumnRoles, reassignColumn } from '../../csv/columns';
import { hasOpenQuestion, planImport, type ImportPlan } from '../../csv/importPlan';
import type { ImportAnswers } from '../../csv/readRows';
import type { Table } from '../../csv/table';
import type { ColumnRole } from '../../csv/vocabulary';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useRecordStore } from '../../hooks/useRecords';
import { selectSeries } from '../../hooks/useSeries';
import { useTryCommit } from '../../hooks/useTryCommit';
import { MAX_MEASUREMENTS } from '../../records/limits';
import { addMeasurements, deleteMeasurements } from '../../records/measurementChanges';
import { countMeasurements, getMeasurements } from '../../records/records';
import type { Baby } from '../../records/schemas';
import { formatCount, formatMeasurementCount } from '../../text/labels';
import { ColumnList } from './ColumnList';
import { PlanPreview } from './PlanPreview';
import { QuestionList } from './QuestionList';

function getButtonLabel(
  { entries, skippedRows, questions }: ImportPlan,
  answers: ImportAnswers,
): string {
  if (hasOpenQuestion(questions, answers)) return 'Answer to continue';
  if (entries.length === 0) return 'Nothing to import';
  const label = `Import ${formatMeasurementCount(entries.length)}`;
  return skippedRows.length > 0
    ? `${label}, skip ${formatCount(skippedRows.length, 'row')}`
    : label;
}

interface ImportSheetProps {
  baby: Baby;
  fileName: string;
  table: Table;
}

export function ImportSheet({ baby, fileName, table }: ImportSheetProps) {
  const store = useRecordStore();
  const { haptics } = useServices();
  const { closeOverlay } = useOverlay();
  const formatter = useFormatter();
  const today = useToday();
  const showToast = useShowToast();
  const tryCommit = useTryCommit();
  const { runTask, runningTaskName, errorMessage } = useAsyncTask('save');
  const [roles, setRoles] = useState(() => detectColumnRoles(table));
  const [answers, setAnswers] = useState<ImportAnswers>({});
  // A snapshot, so that the import's own commit does not plan the whole file again.
  const [records] = useState(store.getRecords);
  const [series] = useState(() => selectSeries(records, baby));

  const plan = useMemo(() => {
    const capacity = MAX_MEASUREMENTS - countMeasurements(records);
    return planImport(table, roles, answers, {
      baby,
      measurements: getMeasurements(records, baby.id),
      capacity,
      today,
      formatter,
    });
  }, [table, roles, answers, baby, records, today, formatter]);

  function assignColumn(columnIndex: number, role: ColumnRole) {
    if (role === 'child' || roles[columnIndex] === 'child')
      setAnswers({ ...answers, child: undefined });
    setRoles(reassignColumn(roles, columnIndex, role));
  }

  async function importMeasurements() {
    const inputs = plan.entries.map((planned) => ({ ...planned, babyId: baby.id }));
    const savedRecords = await store.commitChange((current, context) =>
      addMeasurements(current, inputs, context),
    );
    const measurements = getMeasurements(savedRecords, baby.id).slice(-inputs.length);
    haptics.playFeedback('success');
    closeOverlay();

    const importedIds = measurements.map(({ id }) => id);
    const undoImport = () =>
      tryCommit((current, context) => deleteMeasurements(current, importedIds, context));
    showToast({
      message: `Imported ${formatMeasurementCount(importedIds.length)}`,
      action: { label: 'Undo', onPress: undoImport },
    });
  }

  const footer = (
    <>
      <Banner tone="notice" message={plan.problem} />
      <Banner tone="error" message={errorMessage} />
      <Button
        label={getButtonLabel(plan, answers)}
        disabled={plan.entries.length === 0}
        isBusy={runningTaskName === 'import'}
        onPress={() => runTask(importMeasurements, 'import')}
      />
    </>
  );

  return (
    <Sheet title="Import preview" subtitle={`${fileName} · for ${baby.name}`} footer={footer}>
      <QuestionList questions={plan.questions} answers={answers} onChange={setAnswers} />
      <PlanPreview plan={plan} series={series} />
      <ColumnList
        table={table}
        roles={roles}
        isInitiallyExpanded={plan.problem !== undefined}
        onAssign={assignColumn}
      />
    </Sheet>
  );
}
