import {useEffect, useRef, useState} from 'react';
import {usePhotoQueue} from '@/entities/photo/model/photoQueue';
import {useSettingsStore} from '@/entities/settings/model/settings';
import {useIsPro} from '@/entities/subscription/model/useIsPro';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {useFileStore} from '@/shared/files/fileStore';
import {describeFailure} from '@/shared/lib/errors';
import type {PrintProgress} from '@/shared/pdf/print/printTask';
import type {PdfFile} from '@/shared/pdf/print/writePdf';
import {useServices} from '@/shared/services/services';
import {useAction} from '@/shared/ui/useAction';
import {getExportWarnings} from './exportWarnings';
import {createReportDocument, type Report, type ReportContext} from './report';

type ExportState =
  | {status: 'idle'}
  | {status: 'printing'; progress: PrintProgress | null}
  | {status: 'ready'; file: PdfFile}
  | {status: 'failed'; message: string};

export interface ReportExport {
  state: ExportState;
  /** Does nothing while an export is running. */
  start(): void;
  shareFile(file: PdfFile): void;
  /** Aborts a running export, and returns to `idle`. */
  close(): void;
}

/** Prints a report and opens the share sheet. `ReportExportSheet` renders its state. */
export function useReportExport(
  buildReport: (context: ReportContext) => Promise<Report>,
): ReportExport {
  const services = useServices();
  const database = useDatabase();
  const fileStore = useFileStore();
  const photoQueue = usePhotoQueue();
  const settingsStore = useSettingsStore();
  const isPro = useIsPro();
  const [state, setState] = useState<ExportState>({status: 'idle'});
  const controllerRef = useRef<AbortController>(null);
  const share = useAction(
    (file: PdfFile) =>
      services.shareSheet.shareFile(file.path, 'application/pdf'),
    'The PDF was not shared.',
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  function finishExport(nextState: ExportState): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState(nextState);
  }

  async function runExport(signal: AbortSignal): Promise<void> {
    const settings = settingsStore.getState();
    const context = {
      database,
      fileStore,
      photoQueue,
      settings,
      isPro,
      now: services.clock.now(),
    };
    const report = await buildReport(context);
    // Keeps pdf-lib and the fonts out of the launch path.
    const {exportPdf} = await import('@/shared/pdf/print/exportPdf');
    const file = await exportPdf(createReportDocument(report, context), {
      ...services,
      fileStore,
      signal,
      onProgress: progress => setState({status: 'printing', progress}),
    });
    if (signal.aborted) {
      return;
    }
    // Any other report can take minutes, so it stays available until the driver closes it.
    if (
      report.imageSettings === 'fitEmail' &&
      getExportWarnings(file).length === 0
    ) {
      finishExport({status: 'idle'});
      await share.run(file);
    } else {
      finishExport({status: 'ready', file});
    }
  }

  function start(): void {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setState({status: 'printing', progress: null});
    runExport(signal).catch(error => {
      if (!signal.aborted) {
        const message = describeFailure(error, 'The PDF was not made.');
        finishExport({status: 'failed', message});
      }
    });
  }

  return {
    state,
    start,
    shareFile: share.run,
    close: () => finishExport({status: 'idle'}),
  };
}
