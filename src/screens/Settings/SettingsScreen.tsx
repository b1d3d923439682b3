import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { listThemeOptions } from '../../components/options';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { Toggle } from '../../components/Toggle';
import { UnitSegments } from '../../components/UnitSegments';
import { useFormatter } from '../../contexts/FormatterContext';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useRecords } from '../../hooks/useRecords';
import { PasscodeSection } from './PasscodeSection';
import { StandardSection } from './StandardSection';

const EXAMPLE_WEIGHT_KG = 3.456;

export function SettingsScreen() {
  const navigation = useNavigation();
  const settings = useRecords((records) => records.settings);
  const preciseFormatter = useFormatter().withOptions({ preciseWeights: true });
  const changeSettings = useChangeSettings();

  return (
    <Screen title={t`Settings`} onBack={navigation.goBack}>
      <Section label={t`Units`}>
        <UnitSegments />
        <Card>
          <ListRow
            icon="scale-outline"
            title={t`Precise weights`}
            subtitle={t`Such as ${{ weight: preciseFormatter.formatValue('weight', EXAMPLE_WEIGHT_KG) }}`}
            trailing={
              <Toggle
                label={t`Precise weights`}
                isOn={settings.preciseWeights}
                onChange={(preciseWeights) =>
                  changeSettings({ preciseWeights, hasChosenPrecision: true })
                }
              />
            }
          />
        </Card>
      </Section>
      <StandardSection />
      <Section label={t`Theme`} hint={t`Each baby’s own screens keep that baby’s theme.`}>
        <Segments
          label={t`Theme`}
          options={listThemeOptions()}
          value={settings.theme}
          onSelect={(theme) => changeSettings({ theme })}
        />
      </Section>
      <PasscodeSection />
      <ListCard>
        <ListRow
          icon="cloud-upload-outline"
          title={t`Backup`}
          subtitle={t`Dropbox or a file`}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t`About`}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}
