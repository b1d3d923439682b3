import type { ReportProgress } from '../../csv/batches';

const SLICE_DURATION_MS = 50;

interface TaskListeners<Result> {
  onProgress(fraction: number): void;
  onResult(result: Result): void;
  onError(error: unknown): void;
}

/** Runs `task` in time slices, between which the screen renders. Returns a function that cancels it. */
export function startSlicedTask<Result>(
  task: (reportProgress: ReportProgress) => Promise<Result>,
  { onProgress, onResult, onError }: TaskListeners<Result>,
): () => void {
  let sliceStartTime = performance.now();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function reportProgress(fraction: number) {
    if (performance.now() - sliceStartTime < SLICE_DURATION_MS) return;
    onProgress(fraction);
    await new Promise<void>((resolve) => {
      timer = setTimeout(resolve, 0);
    });
    sliceStartTime = performance.now();
  }

  task(reportProgress).then(onResult, onError);
  return () => clearTimeout(timer);
}
