import {useRef, useState} from 'react';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {useFileStore} from '@/shared/files/fileStore';
import type {FilePicker, PickedDocument} from '@/shared/services/filePicker';
import {useServices} from '@/shared/services/services';
import {showToast} from '@/shared/ui/toast';
import {useAction} from '@/shared/ui/useAction';
import {importPayslip} from './importPayslip';
import type {ReadProgress} from './readDocument';
import {useOpenPayslip} from './useOpenPayslip';

type ImportSource = 'files' | 'photoLibrary';

export interface PayslipImport {
  /** Null unless a document is being read. */
  progress: ReadProgress | null;
  start(source: ImportSource): void;
  cancel(): void;
}

export function usePayslipImport(): PayslipImport {
  const services = useServices();
  const database = useDatabase();
  const fileStore = useFileStore();
  const openPayslip = useOpenPayslip();
  const [progress, setProgress] = useState<ReadProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);

  async function runImport(source: ImportSource): Promise<void> {
    const document = await pickDocument(services.filePicker, source);
    if (!document) {
      return;
    }
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setProgress({pageNumber: 0, pageCount: 1});
    try {
      const result = await importPayslip(
        {...services, database, fileStore, signal, onProgress: setProgress},
        document,
      );
      if (result?.isDuplicate) {
        showToast({
          tone: 'info',
          message: 'You have already imported this payslip.',
        });
      }
      if (result) {
        openPayslip(result.payslip);
      }
    } finally {
      setProgress(null);
      await services.fileSystem.removePath(document.path);
    }
  }

  return {
    progress,
    start: useAction(runImport, 'The payslip was not imported.').run,
    cancel() {
      controllerRef.current?.abort();
      setProgress(null);
    },
  };
}

/** iOS's file picker does not show the photo library. */
async function pickDocument(
  filePicker: FilePicker,
  source: ImportSource,
): Promise<PickedDocument | null> {
  if (source === 'files') {
    return filePicker.pickDocument('pdfOrImage');
  }
  const [image] = await filePicker.pickImages(1);
  return image ? {...image, fileName: 'Photo', mimeType: 'image/*'} : null;
}
