import { useMemo, type PropsWithChildren } from 'react';
import { Formatter } from '../growth/formatter';
import { useSetting } from '../hooks/useRecords';
import { createRequiredContext } from './createRequiredContext';

export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');

export function FormatterProvider({ children }: PropsWithChildren) {
  const units = useSetting('units');
  const preciseWeights = useSetting('preciseWeights');
  const formatter = useMemo(
    () => new Formatter({ units, preciseWeights }),
    [units, preciseWeights],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
