import { createContext, useState, type PropsWithChildren } from 'react';
import { createRequiredContext } from './createRequiredContext';

/** The id of the just-saved measurement, which the log scrolls to and marks. */
export const HighlightedIdContext = createContext<string | undefined>(undefined);

const [SetHighlightContext, useSetHighlightedId] =
  createRequiredContext<(measurementId: string | undefined) => void>('SetHighlightContext');
export { useSetHighlightedId };

export function HighlightProvider({ children }: PropsWithChildren) {
  const [highlightedId, setHighlightedId] = useState<string>();
  return (
    <SetHighlightContext value={setHighlightedId}>
      <HighlightedIdContext value={highlightedId}>{children}</HighlightedIdContext>
    </SetHighlightContext>
  );
}
