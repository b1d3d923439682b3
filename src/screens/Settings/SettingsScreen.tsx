import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Toggle } from '../../components/Toggle';
import { UnitSegments } from '../../components/UnitSegments';
import { useFormatter } from '../../contexts/FormatterContext';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useRecords } from '../../hooks/useRecords';
import { APP_NAME } from '../../text/labels';
import { DataSection } from './DataSection';
import { DisplaySection } from './DisplaySection';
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
      <DisplaySection />
      <DataSection />
      <Section label={APP_NAME}>
        <Card>
          <ListRow
            icon="information-circle-outline"
            title={t`About`}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
