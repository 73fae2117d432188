import type {Logbook} from '@/app/startup/openLogbook';
import {
  createReportDocument,
  type Report,
  type ReportContext,
} from '@/entities/report/model/report';
import {exportPdf} from '@/shared/pdf/print/exportPdf';
import type {PrintTask} from '@/shared/pdf/print/printTask';
import type {PdfFile} from '@/shared/pdf/print/writePdf';
import type {Services} from '@/shared/services/services';

/** Exports a report as `useReportExport` does, without a screen. For tests and benchmarks. */
export async function exportReport(
  {
    database,
    fileStore,
    photoQueue,
    settingsStore,
    services,
  }: Logbook & {services: Services},
  buildReport: (context: ReportContext) => Promise<Report>,
  taskOverrides: Partial<PrintTask> = {},
): Promise<PdfFile> {
  const context = {
    database,
    fileStore,
    photoQueue,
    settings: settingsStore.getState(),
    isPro: false,
    now: services.clock.now(),
  };
  return exportPdf(createReportDocument(await buildReport(context), context), {
    ...services,
    fileStore,
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...taskOverrides,
  });
}
