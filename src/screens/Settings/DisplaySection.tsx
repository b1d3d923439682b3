import { t } from '@lingui/core/macro';
import { createOptions, listThemeOptions } from '../../components/options';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { Select } from '../../components/Select';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useSetting } from '../../hooks/useRecords';
import { APPEARANCES } from '../../records/schemas';
import { isLanguage, LANGUAGE_NAMES, LANGUAGES } from '../../text/language';

const PHONE_LANGUAGE = 'phone';

export function DisplaySection() {
  const language = useSetting('language');
  const appearance = useSetting('appearance');
  const theme = useSetting('theme');
  const changeSettings = useChangeSettings();

  return (
    <Section label={t`Display`} hint={t`Each baby’s own screens keep that baby’s theme.`}>
      <Select
        label={t`Language`}
        options={[
          { value: PHONE_LANGUAGE, label: t`Same as the phone` },
          ...createOptions(LANGUAGES, LANGUAGE_NAMES),
        ]}
        value={isLanguage(language) ? language : PHONE_LANGUAGE}
        onSelect={(value) => changeSettings({ language: isLanguage(value) ? value : undefined })}
      />
      <Segments
        label={t`Appearance`}
        options={createOptions(APPEARANCES, { system: t`System`, light: t`Light`, dark: t`Dark` })}
        value={appearance}
        onSelect={(value) => changeSettings({ appearance: value })}
      />
      <Segments
        label={t`Theme`}
        options={listThemeOptions()}
        value={theme}
        onSelect={(value) => changeSettings({ theme: value })}
      />
    </Section>
  );
}
