import type {PlainDate} from '@/shared/lib/plainDate';
import type {TextLine} from '@/shared/services/textRecognizer';
import type {Reading} from './candidate';
import {readJob} from './job/readJob';
import {layOutLines} from './layout/layOutLines';
import {readTotal} from './receipt/readTotal';

/** `windscreen` also reads number plates. */
export type ScanMode = 'document' | 'windscreen' | 'receipt';

export interface Scan {
  mode: ScanMode;
  /** The size of the image in pixels. */
  width: number;
  height: number;
  lines: readonly TextLine[];
}

/** The least height of a number plate's characters, relative to the shorter side of the image. */
const MIN_PLATE_HEIGHT_RATIO = 0.07;

/** Returns ranked candidates for the fields in a scan. Throws a UserFacingError past the size limit. */
export function readScan(
  {mode, width, height, lines}: Scan,
  today: PlainDate,
): Reading {
  const page = layOutLines(lines);
  if (mode === 'receipt') {
    return readTotal(page);
  }
  if (mode === 'document') {
    return readJob(page, {today, isRecognized: true});
  }
  // A lone postcode on a plate or a windscreen is the dealer's.
  const {postcode, ...reading} = readJob(page, {
    today,
    isRecognized: true,
    minPlateHeight: MIN_PLATE_HEIGHT_RATIO * Math.min(width, height),
  });
  return reading;
}
