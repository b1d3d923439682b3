import { Formatter } from '../text/formatter';
import { createRequiredContext } from './createRequiredContext';

export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');
