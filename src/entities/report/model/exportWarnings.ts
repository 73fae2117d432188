import {formatByteCount} from '@/shared/lib/byteCount';
import {formatCount, joinNonEmpty} from '@/shared/lib/text';
import {MAX_EMAIL_BYTE_COUNT} from '@/shared/pdf/limits';
import type {PdfFile} from '@/shared/pdf/print/writePdf';

const MAX_LISTED_NAME_COUNT = 5;

export interface ExportWarning {
  title: string;
  message: string;
}

/** What the driver should know before sending `file`. */
export function getExportWarnings({
  byteCount,
  missingImageNames,
}: PdfFile): ExportWarning[] {
  const warnings: ExportWarning[] = [];
  if (missingImageNames.length > 0) {
    const unlistedCount = missingImageNames.length - MAX_LISTED_NAME_COUNT;
    warnings.push({
      title: `${formatCount(missingImageNames.length, 'photo is', 'photos are')} missing`,
      message: joinNonEmpty(
        [
          ...missingImageNames.slice(0, MAX_LISTED_NAME_COUNT),
          unlistedCount > 0 && `and ${unlistedCount} more, named in the PDF`,
        ],
        '\n',
      ),
    });
  }
  if (byteCount > MAX_EMAIL_BYTE_COUNT) {
    warnings.push({
      title: 'Too large for most e-mail',
      message: `It is over ${formatByteCount(MAX_EMAIL_BYTE_COUNT)}. Share it through a cloud drive or a messaging app.`,
    });
  }
  return warnings;
}
