import { useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren } from 'react';
import { Formatter } from '../growth/formatter';
import { useSetting } from '../hooks/useRecords';
import { createRequiredContext } from './createRequiredContext';

export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');

export function FormatterProvider({ children }: PropsWithChildren) {
  const [{ languageCode, regionCode, languageTag }] = useLocales();
  // On iOS the Region setting is separate from the language, and it decides the formats.
  const locale = languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
  const units = useSetting('units');
  const preciseWeights = useSetting('preciseWeights');
  const formatter = useMemo(
    () => new Formatter({ locale, units, preciseWeights }),
    [locale, units, preciseWeights],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
