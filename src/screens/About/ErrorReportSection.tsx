import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useControllers } from '../../contexts/ControllersContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { LoggedError } from '../../controllers/errorLog';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { APP_NAME } from '../../text/labels';

/** The report is for a developer, so it is not translated. */
function formatReport(version: string, errors: readonly LoggedError[]): string {
  const lines = errors.map(
    ({ time, operation, causes }) => `${time} ${operation}: ${causes.join(' < ')}`,
  );
  return [`${APP_NAME} ${version}, ${Platform.OS} ${Platform.Version}`, ...lines].join('\n');
}

export function ErrorReportSection({ version }: { version: string }) {
  const { errorLog } = useControllers();
  const { copyToClipboard } = useServices();
  const showToast = useShowToast();
  const { runTask, errorMessage } = useAsyncTask('export');

  async function copyReport() {
    await copyToClipboard(formatReport(version, await errorLog.listErrors()));
    showToast({ message: t`Copied` });
  }

  return (
    <Section label={t`Something wrong?`} error={errorMessage}>
      <Card>
        <ListRow
          icon="copy-outline"
          title={t`Copy details for a bug report`}
          subtitle={t`The version and the last few errors, without names or measurements`}
          onPress={() => runTask(copyReport)}
        />
      </Card>
    </Section>
  );
}
