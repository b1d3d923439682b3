import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../contexts/FormatterContext';
import { useOverlay } from '../../contexts/OverlayContext';
import { reassignColumn } from '../../csv/columns';
import type { PreviewedItem } from '../../csv/importPreview';
import { findOpenQuestion, type Question } from '../../csv/questions';
import type { Baby } from '../../records/schemas';
import { ColumnList } from './ColumnList';
import { describePlanProblem, shortenCell } from './importText';
import { PlanPreview } from './PlanPreview';
import { QuestionList } from './QuestionList';
import { ReadingProgress } from './ReadingProgress';
import { useImportPreview } from './useImportPreview';
import { useSaveImport } from './useSaveImport';

function getButtonLabel(questions: readonly Question[], count: number): string {
  if (findOpenQuestion(questions)) return t`Answer to continue`;
  if (count === 0) return t`Nothing to import`;
  return plural(count, { one: `Import ${count} entry`, other: `Import ${count} entries` });
}

interface ImportSheetProps {
  baby: Baby;
  fileName: string;
  text: string;
  onPickFile(): void;
}

export function ImportSheet({ baby, fileName, text, onPickFile }: ImportSheetProps) {
  const formatter = useFormatter();
  const { closeOverlay } = useOverlay();
  const { input, setInput, preview, progress, errorMessage } = useImportPreview(
    baby,
    fileName,
    text,
  );
  const { saveImport, isSaving, saveErrorMessage } = useSaveImport(baby.id);
  const [selectionByRowId, setSelectionByRowId] = useState<Record<string, boolean>>({});
  const title = t`Import preview`;
  const file = shortenCell(fileName);

  function pickAnotherFile() {
    closeOverlay();
    onPickFile();
  }

  if (errorMessage) {
    return (
      <Sheet
        title={title}
        subtitle={file}
        footer={<Button label={t`Choose another file`} onPress={pickAnotherFile} />}
      >
        <Banner tone="error" message={errorMessage} />
      </Sheet>
    );
  }
  if (!input || !preview)
    return (
      <Sheet title={title} subtitle={file} footer={<ReadingProgress fraction={progress ?? 0} />} />
    );

  const isSelected = (item: PreviewedItem) =>
    selectionByRowId[item.row.id] ?? !item.conflictingValues;
  const selectedItems = preview.items.filter(isSelected);
  const footer = (
    <>
      <Banner
        tone="notice"
        message={preview.problem && describePlanProblem(preview.problem, formatter)}
      />
      <Banner tone="error" message={saveErrorMessage} />
      {progress === undefined ? (
        <Button
          label={getButtonLabel(preview.questions, selectedItems.length)}
          disabled={selectedItems.length === 0 || preview.input !== input}
          isBusy={isSaving}
          onPress={() => saveImport(preview.baby.id, selectedItems)}
        />
      ) : (
        <ReadingProgress fraction={progress} />
      )}
    </>
  );

  return (
    <Sheet title={title} subtitle={t`${file} · for ${{ name: preview.baby.name }}`} footer={footer}>
      <QuestionList
        questions={preview.questions}
        onAnswer={(questionId, answer) =>
          setInput({ ...input, answers: { ...input.answers, [questionId]: answer } })
        }
      />
      <PlanPreview
        preview={preview}
        isSelected={isSelected}
        onToggle={(item) =>
          setSelectionByRowId({ ...selectionByRowId, [item.row.id]: !isSelected(item) })
        }
      />
      <ColumnList
        columns={input.columns}
        examples={preview.examples}
        isInitiallyExpanded={preview.problem !== undefined}
        onAssign={(columnIndex, role) =>
          setInput({ ...input, columns: reassignColumn(input.columns, columnIndex, role) })
        }
      />
    </Sheet>
  );
}
