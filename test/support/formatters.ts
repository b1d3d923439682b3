import { Formatter } from '../../src/text/formatter';

export const SI_FORMATTER = new Formatter({ locale: 'en-US', units: 'SI', preciseWeights: false });
export const US_FORMATTER = SI_FORMATTER.withOptions({ units: 'US' });
