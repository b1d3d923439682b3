const BATCH_SIZE = 200;

/** Takes the finished fraction, from 0 to 1. The work continues when its promise resolves. */
export type ReportProgress = (fraction: number) => Promise<void>;

export const ignoreProgress: ReportProgress = () => Promise.resolve();

/** Maps the progress of one step to the range from `start` to `end` of the whole task. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Like `Array.map`, but reports progress between batches, which lets the caller render. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  reportProgress: ReportProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length % BATCH_SIZE === 0) await reportProgress(results.length / items.length);
  }
  return results;
}
