import { t } from '@lingui/core/macro';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ChartModel } from '../../chart/model';
import { getRangeWindow } from '../../chart/window';
import { useServices } from '../../contexts/ServicesContext';
import { createCsv } from '../../csv/exportCsv';
import { clipIntervals } from '../../growth/interval';
import { createHtmlBody, createPlainBody } from '../../reports/mailBody';
import { createReportPage } from '../../reports/reportPage';
import { createFileName, type ReportInput } from '../../reports/reportText';
import type { OutgoingFile } from '../../services/files';
import { getChartTypeLabel } from '../../text/labels';
import { formatStandardNames } from '../../text/standardText';

/** The measure and the standards in the picture: "Weight WHO, CDC". */
function describePicture(model: ChartModel): string {
  const segments = clipIntervals(model.segments, getRangeWindow(model));
  const standards = formatStandardNames(segments.map(({ table }) => table.standard));
  return `${getChartTypeLabel(model.chartType)} ${standards}`;
}

export function useExportActions(
  input: ReportInput,
  model: ChartModel,
  chartRef: RefObject<View | null>,
) {
  const { files, mailer, captureView } = useServices();

  function createCsvFile(): OutgoingFile {
    const content = createCsv(input.series, input.formatter.options.units, input.baby.name);
    return { name: createFileName(input, 'csv'), mimeType: 'text/csv', content, encoding: 'utf8' };
  }

  async function createImageFile(): Promise<OutgoingFile> {
    const content = await captureView(chartRef);
    return {
      name: createFileName(input, 'png', describePicture(model)),
      mimeType: 'image/png',
      content,
      encoding: 'base64',
    };
  }

  async function composeMail() {
    await mailer.composeMail({
      subject: t`Growth log for ${{ name: input.baby.name }}`,
      body: mailer.supportsHtml ? createHtmlBody(input) : createPlainBody(input),
      isHtml: mailer.supportsHtml,
      attachments: [createCsvFile(), await createImageFile()],
    });
  }

  return {
    composeMail,
    shareCsv: () => files.shareFile(createCsvFile()),
    shareImage: async () => files.shareFile(await createImageFile()),
    shareReport: () => files.sharePdf(createFileName(input, 'pdf'), createReportPage(input)),
  };
}
