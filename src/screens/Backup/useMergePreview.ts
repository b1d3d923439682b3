import { useState } from 'react';
import { useControllers } from '../../contexts/ControllersContext';
import { useReportError } from '../../hooks/useReportError';
import {
  findMergeQuestion,
  type MergeAnswer,
  type MergeQuestion,
} from '../../records/merge/matchBabies';
import { planMerge, type MergePlan } from '../../records/merge/mergeRecords';
import type { Records } from '../../records/records';

/** Holds exactly one of `question`, `plan` and `errorMessage`. */
export interface MergePreview {
  answers: readonly MergeAnswer[];
  question?: MergeQuestion;
  plan?: MergePlan;
  errorMessage?: string;
}

function createPreview(
  local: Records,
  remote: Records,
  answers: readonly MergeAnswer[],
): MergePreview {
  const question = findMergeQuestion(local, remote, answers);
  return question ? { answers, question } : { answers, plan: planMerge(local, remote, answers) };
}

/** Computes the preview on request, since a merge of a long log is too costly for every render. */
export function useMergePreview() {
  const { store } = useControllers();
  const reportError = useReportError();
  const [preview, setPreview] = useState<MergePreview>();

  function computePreview(remote: Records, answers: readonly MergeAnswer[]) {
    try {
      setPreview(createPreview(store.getRecords(), remote, answers));
    } catch (error) {
      setPreview({ answers, errorMessage: reportError('merge', error) });
    }
  }

  return { preview, computePreview, clearPreview: () => setPreview(undefined) };
}
