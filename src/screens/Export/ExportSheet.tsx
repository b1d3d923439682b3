import { useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { listIndicatorOptions } from '../../components/options';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../contexts/FormatterContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../contexts/TodayContext';
import { INDICATORS } from '../../growth/types';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useSeries } from '../../hooks/useSeries';
import type { Baby } from '../../records/schemas';
import { ChartPreview } from './ChartPreview';
import { useExportActions } from './useExportActions';

const FILE_CHOICES = [
  {
    action: 'shareReport',
    icon: 'medkit-outline',
    title: 'Report for the doctor',
    subtitle: 'PDF with charts and z-scores',
  },
  {
    action: 'shareCsv',
    icon: 'grid-outline',
    title: 'Spreadsheet',
    subtitle: 'CSV with every entry',
  },
  {
    action: 'shareImage',
    icon: 'image-outline',
    title: 'Chart picture',
    subtitle: 'The chart above, as a PNG',
  },
] as const;

export function ExportSheet({ baby }: { baby: Baby }) {
  const { mailer } = useServices();
  const series = useSeries(baby);
  const formatter = useFormatter().withOptions({ preciseWeights: true });
  const input = { baby, series, formatter, today: useToday() };
  const chartRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const actions = useExportActions(input, chartRef);
  const { runTask, runningTaskName, errorMessage } = useAsyncTask('export');
  const [indicator, setIndicator] = useState(
    () => INDICATORS.find((candidate) => series.points[candidate].length > 0) ?? 'weight',
  );
  const [isMailMissing, setIsMailMissing] = useState(false);

  async function sendByMail() {
    if (await mailer.hasAccount()) return actions.composeMail();
    setIsMailMissing(true);
    scrollRef.current?.scrollToEnd();
  }

  const footer = (
    <>
      <Banner tone="error" message={errorMessage} />
      {isMailMissing ? (
        <Banner
          tone="notice"
          title="No mail account on this phone"
          message="Choose one of the files above to share it another way."
        />
      ) : (
        <Button
          label="Email the log"
          icon="mail-outline"
          isBusy={runningTaskName === 'mail'}
          onPress={() => runTask(sendByMail, 'mail')}
        />
      )}
    </>
  );

  return (
    <Sheet title="Export" subtitle={baby.name} footer={footer} scrollRef={scrollRef}>
      <Segments
        label="Chart"
        options={listIndicatorOptions()}
        value={indicator}
        onSelect={setIndicator}
      />
      <ChartPreview input={input} indicator={indicator} captureRef={chartRef} />
      <ListCard>
        {FILE_CHOICES.map(({ action, ...rowProps }) => (
          <ListRow
            key={action}
            {...rowProps}
            isBusy={runningTaskName === action}
            onPress={() => runTask(actions[action], action)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
