import type { Services } from '../services/services';
import { activateLanguage, isLanguage, type Language } from '../text/language';
import { ObservableValue } from './observableValue';
import { RecordStore } from './storage/recordStore';

/** Keeps the language of the settings active, or else the first of the phone's that the app has. */
export function trackActiveLanguage(
  { getLocales }: Services,
  store: RecordStore,
  isForeground: ObservableValue<boolean>,
) {
  function selectLanguage(): Language {
    const phoneCodes = getLocales().map(({ languageCode }) => languageCode);
    return [store.getRecords().settings.language, ...phoneCodes].find(isLanguage) ?? 'en';
  }

  const activeLanguage = new ObservableValue(selectLanguage());
  activateLanguage(activeLanguage.getValue());

  function updateLanguage() {
    const language = selectLanguage();
    if (language === activeLanguage.getValue()) return;
    activateLanguage(language);
    activeLanguage.setValue(language);
  }
  store.subscribe(updateLanguage);
  isForeground.subscribe(updateLanguage);
  return activeLanguage;
}
