import type {PhotoQueue} from '@/entities/photo/model/photoQueue';
import type {Settings} from '@/entities/settings/model/settings';
import type {Database} from '@/shared/db/database';
import type {FileStore} from '@/shared/files/fileStore';
import type {PdfDocument} from '@/shared/pdf/document';

const FREE_WATERMARK = 'Free version';

/** What every report is built from, captured when its export starts. */
export interface ReportContext {
  database: Database;
  fileStore: FileStore;
  photoQueue: PhotoQueue;
  settings: Settings;
  isPro: boolean;
  now: number;
}

/** The parts of a document that differ from one kind of report to another. */
export type Report = Omit<PdfDocument, 'author' | 'createdAt' | 'watermark'>;

export function createReportDocument(
  report: Report,
  {settings, isPro, now}: ReportContext,
): PdfDocument {
  return {
    ...report,
    author: settings.driverName,
    createdAt: now,
    watermark: isPro ? null : FREE_WATERMARK,
  };
}
