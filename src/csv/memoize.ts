/** Caches `computeResult` by its text argument. A long file repeats few dates, types and units. */
export function memoizeByText<Result>(
  computeResult: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, computeResult(text));
    return results.get(text) as Result;
  };
}
