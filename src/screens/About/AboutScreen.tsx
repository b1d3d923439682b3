import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { APP_NAME } from '../../text/labels';
import { listStandardCredits } from '../../text/standardText';
import { ErrorReportSection } from './ErrorReportSection';

function Topic({ label, paragraphs }: { label: string; paragraphs: string[] }) {
  return (
    <Section label={label}>
      <Card isPadded tabIndex={0}>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </Card>
    </Section>
  );
}

export function AboutScreen() {
  const navigation = useNavigation();
  const version = Constants.expoConfig?.version ?? '';

  return (
    <Screen title={t`About`} onBack={navigation.goBack}>
      <EmptyState title={APP_NAME} message={t`Version ${version}`} />
      <Topic
        label={t`Not medical advice`}
        paragraphs={[
          t`Percentiles describe; they don’t diagnose. Ask your child’s doctor about anything that worries you.`,
        ]}
      />
      <Topic
        label={t`Privacy`}
        paragraphs={[
          t`Inchling has no account, no server and no analytics. Your records leave this phone only when you export them, send them to another phone or back them up.`,
          t`While Dropbox is connected and “Back up automatically” is on, Inchling saves changes to its own folder there when you open or leave the app, and looks in that folder for entries from another phone. Nothing is merged until you say so.`,
        ]}
      />
      <Topic
        label={t`Credits`}
        paragraphs={[
          ...listStandardCredits(),
          t`Montserrat typeface, SIL Open Font License. Ionicons, MIT License.`,
        ]}
      />
      <ErrorReportSection version={version} />
    </Screen>
  );
}
