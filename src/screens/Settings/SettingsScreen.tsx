import { useNavigation } from '@react-navigation/native';
import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { createOptions, THEME_OPTIONS } from '../../components/options';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { Toggle } from '../../components/Toggle';
import { useFormatter } from '../../contexts/FormatterContext';
import { STANDARD_CHOICES, UNIT_SYSTEMS, type StandardChoice } from '../../growth/types';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useRecords } from '../../hooks/useRecords';
import { PasscodeSection } from './PasscodeSection';

const EXAMPLE_WEIGHT_KG = 3.456;
const UNIT_OPTIONS = createOptions(UNIT_SYSTEMS, { SI: 'SI (kg, cm)', US: 'US (lb, in)' });
const STANDARD_OPTIONS = createOptions(STANDARD_CHOICES, { auto: 'Auto', WHO: 'WHO', CDC: 'CDC' });

const STANDARD_HINTS: Record<StandardChoice, string> = {
  auto: 'WHO under two years and CDC from two. Head size returns to WHO from three to five.',
  WHO: 'WHO covers birth to five years.',
  CDC: 'CDC covers two to twenty years, and head size from birth to three.',
};

export function SettingsScreen() {
  const navigation = useNavigation();
  const settings = useRecords((records) => records.settings);
  const preciseFormatter = useFormatter().withOptions({ preciseWeights: true });
  const changeSettings = useChangeSettings();

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <Section label="Units">
        <Segments
          label="Units"
          options={UNIT_OPTIONS}
          value={settings.units}
          onSelect={(units) => changeSettings({ units })}
        />
        <Card>
          <ListRow
            icon="scale-outline"
            title="Precise weights"
            subtitle={`Such as ${preciseFormatter.formatValue('weight', EXAMPLE_WEIGHT_KG)}`}
            trailing={
              <Toggle
                label="Precise weights"
                isOn={settings.preciseWeights}
                onChange={(preciseWeights) => changeSettings({ preciseWeights })}
              />
            }
          />
        </Card>
      </Section>
      <Section label="Growth standard" hint={STANDARD_HINTS[settings.defaultSource]}>
        <Segments
          label="Growth standard"
          options={STANDARD_OPTIONS}
          value={settings.defaultSource}
          onSelect={(defaultSource) => changeSettings({ defaultSource })}
        />
      </Section>
      <Section label="Theme" hint="Each baby’s own screens keep that baby’s theme.">
        <Segments
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onSelect={(theme) => changeSettings({ theme })}
        />
      </Section>
      <PasscodeSection />
      <ListCard>
        <ListRow
          icon="cloud-upload-outline"
          title="Backup"
          subtitle="Dropbox or a file"
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="information-circle-outline"
          title="About"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}
