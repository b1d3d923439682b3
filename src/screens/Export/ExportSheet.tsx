import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { buildChartModel } from '../../chart/model';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { listIndicatorOptions } from '../../components/options';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../contexts/FormatterContext';
import { useServices } from '../../contexts/ServicesContext';
import { ColorSchemeContext } from '../../contexts/ThemeContext';
import { useToday } from '../../contexts/TodayContext';
import { getSourceIndicator } from '../../growth/types';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useSeries } from '../../hooks/useSeries';
import type { Baby } from '../../records/schemas';
import { SendToPhoneRow } from '../Backup/SendToPhoneRow';
import { useChartSelection, type ChartSelection } from '../Chart/ChartSelectionContext';
import { ChartPreview } from './ChartPreview';
import { useExportActions } from './useExportActions';

function listFileChoices() {
  return [
    {
      action: 'shareReport',
      icon: 'medkit-outline',
      title: t`Report for the doctor`,
      subtitle: t`PDF with a summary and charts`,
    },
    {
      action: 'shareCsv',
      icon: 'grid-outline',
      title: t`Spreadsheet`,
      subtitle: t`CSV with every entry`,
    },
    {
      action: 'shareImage',
      icon: 'image-outline',
      title: t`Chart picture`,
      subtitle: t`The chart above, as a PNG`,
    },
  ] as const;
}

interface ExportSheetProps {
  baby: Baby;
  /** What the picture starts from. */
  initialSelection?: Partial<ChartSelection>;
}

export function ExportSheet({ baby, initialSelection = {} }: ExportSheetProps) {
  const { mailer } = useServices();
  const series = useSeries(baby);
  const formatter = useFormatter().withOptions({ preciseWeights: true });
  const today = useToday();
  const input = { baby, series, formatter, today };
  const [selection, setSelection] = useState(initialSelection);
  const { chartType, standardChoice } = useChartSelection(series, selection);
  const model = buildChartModel(series, { chartType, standardChoice, today });
  const chartRef = useRef<View>(null);
  const actions = useExportActions(input, model, chartRef);
  const { runTask, runningTaskName, errorMessage } = useAsyncTask('export');
  const [isMailMissing, setIsMailMissing] = useState(false);

  async function sendLog() {
    const hasAccount = await mailer.hasAccount();
    setIsMailMissing(!hasAccount);
    await (hasAccount ? actions.composeMail() : actions.shareCsv());
  }

  const footer = (
    <>
      <Banner tone="error" message={errorMessage} />
      {isMailMissing && (
        <Banner
          tone="info"
          message={t`No mail account on this phone, so the spreadsheet goes to the share sheet.`}
        />
      )}
      <Button
        label={t`Email the log`}
        icon="mail-outline"
        isBusy={runningTaskName === 'mail'}
        onPress={() => runTask(sendLog, 'mail')}
      />
    </>
  );

  return (
    <Sheet title={t`Export`} subtitle={baby.name} footer={footer}>
      <Segments
        label={t`Chart`}
        options={listIndicatorOptions()}
        value={getSourceIndicator(chartType)}
        onSelect={(value) => setSelection({ ...selection, chartType: value })}
      />
      {/* The picture is sent to others, so it is light whatever the phone's appearance. */}
      <ColorSchemeContext value="light">
        <ChartPreview input={input} model={model} captureRef={chartRef} />
      </ColorSchemeContext>
      <ListCard>
        {listFileChoices().map(({ action, ...rowProps }) => (
          <ListRow
            key={action}
            {...rowProps}
            isBusy={runningTaskName === action}
            onPress={() => runTask(actions[action], action)}
          />
        ))}
        <SendToPhoneRow baby={baby} />
      </ListCard>
    </Sheet>
  );
}
