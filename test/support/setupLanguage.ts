import { activateLanguage } from '../../src/text/language';

activateLanguage('en');
