import type {ImageStorage} from '@/shared/files/imageStorage';
import type {Services} from '@/shared/services/services';

export interface PrintProgress {
  pageNumber: number;
  pageCount: number;
}

/** The services and controls of one export. */
export interface PrintTask extends ImageStorage, Pick<Services, 'pdfPrinter'> {
  signal: AbortSignal;
  onProgress(progress: PrintProgress): void;
}
