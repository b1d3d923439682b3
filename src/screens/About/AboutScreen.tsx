import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';

const TOPICS = {
  'Not medical advice':
    'Percentiles describe; they don’t diagnose. Ask your child’s doctor about anything that worries you.',
  Privacy:
    'Your records stay on this phone: Inchling has no account, no server and no analytics. They leave it only when you export them or make a backup.',
  Credits:
    'WHO Child Growth Standards, World Health Organization, 2006. CDC Growth Charts, 2000, in the public domain and free on CDC’s website. Neither organization endorses Inchling.\n\nMontserrat typeface, SIL Open Font License. Ionicons, MIT License.',
};

export function AboutScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="About" onBack={navigation.goBack}>
      <EmptyState title="Inchling" message={`Version ${Constants.expoConfig?.version}`} />
      {Object.entries(TOPICS).map(([label, text]) => (
        <Section key={label} label={label}>
          <Card isPadded tabIndex={0}>
            <AppText>{text}</AppText>
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
