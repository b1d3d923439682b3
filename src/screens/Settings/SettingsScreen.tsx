import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { APP_NAME } from '../../text/labels';
import { DataSection } from './DataSection';
import { DisplaySection } from './DisplaySection';
import { StandardSection } from './StandardSection';
import { UnitSection } from './UnitSection';

export function SettingsScreen() {
  const navigation = useNavigation();

  return (
    <Screen title={t`Settings`} onBack={navigation.goBack}>
      <UnitSection />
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
