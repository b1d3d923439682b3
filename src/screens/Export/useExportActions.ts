import type { RefObject } from 'react';
import type { View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { createCsv } from '../../csv/exportCsv';
import { createHtmlBody, createPlainBody } from '../../reports/mailBody';
import { createReportPage } from '../../reports/reportPage';
import { createFileName, type ReportInput } from '../../reports/reportText';
import type { OutgoingFile } from '../../services/files';

export function useExportActions(input: ReportInput, chartRef: RefObject<View | null>) {
  const { files, mailer, captureView } = useServices();

  function createCsvFile(): OutgoingFile {
    const content = createCsv(input.series, input.formatter.options.units);
    return { name: createFileName(input, 'csv'), mimeType: 'text/csv', content, encoding: 'utf8' };
  }

  async function createImageFile(): Promise<OutgoingFile> {
    const content = await captureView(chartRef);
    return {
      name: createFileName(input, 'png'),
      mimeType: 'image/png',
      content,
      encoding: 'base64',
    };
  }

  async function composeMail() {
    await mailer.composeMail({
      subject: `Growth log for ${input.baby.name}`,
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
