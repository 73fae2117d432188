import {GIGABYTE, MEGABYTE} from '@/shared/lib/byteCount';
import type {ImageSettings} from './document';

/** Base64 encoding takes a file of this size to just under the usual 25 MB limit of an e-mail. */
export const MAX_EMAIL_BYTE_COUNT = 18 * MEGABYTE;
export const MAX_PDF_BYTE_COUNT = GIGABYTE;

/** The smallest images that `fitEmail` selects. */
export const COMPACT_IMAGE_SETTINGS: ImageSettings = {
  maxLongEdge: 1600,
  quality: 75,
};
