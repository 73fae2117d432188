import {formatByteCount, MEGABYTE} from '@/shared/lib/byteCount';
import {UserFacingError} from '@/shared/lib/errors';
import type {PickedDocument} from '@/shared/services/filePicker';
import type {FileSystem} from '@/shared/services/fileSystem';

export const MAX_DOCUMENT_BYTE_COUNT = 25 * MEGABYTE;
/** 200 pixels per inch on an A4 page, which is enough for text recognition and for zooming. */
export const PDF_PAGE_FORMAT = {longEdge: 2340, quality: 90};

const PDF_SIGNATURE = '%PDF-';
/** PDF readers accept the signature anywhere in this many leading bytes. */
const HEADER_BYTE_COUNT = 1024;
const IMAGE_NAME_PATTERN = /\.(jpe?g|png|hei[cf]|webp)$/i;

export type DocumentKind = 'pdf' | 'image';

/** Throws a UserFacingError that names the cause if `document` is empty, too large or of another kind. */
export async function detectDocumentKind(
  fileSystem: FileSystem,
  {path, fileName, mimeType}: PickedDocument,
): Promise<DocumentKind> {
  const byteCount = await fileSystem.getFileSize(path);
  if (!byteCount) {
    throw new UserFacingError(`${fileName} is empty. Download it again.`);
  }
  if (byteCount > MAX_DOCUMENT_BYTE_COUNT) {
    throw new UserFacingError(
      `${fileName} is too large. The limit is ${formatByteCount(MAX_DOCUMENT_BYTE_COUNT)}.`,
    );
  }

  // An e-mail attachment often has neither an extension nor a specific MIME type.
  const header = await fileSystem.readBytes(path, {
    offset: 0,
    length: Math.min(byteCount, HEADER_BYTE_COUNT),
  });
  if (
    String.fromCharCode(...header).includes(PDF_SIGNATURE) ||
    /\.pdf$/i.test(fileName)
  ) {
    return 'pdf';
  }
  if (mimeType?.startsWith('image/') || IMAGE_NAME_PATTERN.test(fileName)) {
    return 'image';
  }
  throw new UserFacingError(
    `${fileName} is not a PDF or a picture. Save it as a PDF, or take a screenshot of it.`,
  );
}
