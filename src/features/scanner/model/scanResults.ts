import type {Reading} from '@/entities/reading/model/candidate';
import {listAmounts} from '@/entities/reading/model/listAmounts';
import {readScan, type ScanMode} from '@/entities/reading/model/readScan';
import type {RecognizedImage} from '@/entities/reading/model/recognizeImage';
import type {PlainDate} from '@/shared/lib/plainDate';
import type {ImageSize} from '@/shared/services/imageProcessor';
import {addVotes, tallyVotes, type Votes} from './votes';

const MAX_AMOUNT_COUNT = 24;

export interface FrameReading extends ImageSize {
  reading: Reading;
}

interface ReceiptFrame {
  imagePath: string;
  /** Every amount seen so far, in pence. New ones are appended, so that none moves. */
  amounts: number[];
}

/** The accumulated result of the frames scanned so far. */
export interface ScanResults {
  frameCount: number;
  lastFrame: FrameReading | null;
  votes: Votes;
  /** The tally of `votes`. */
  reading: Reading;
  /** In receipt mode, the one frame that is retained, to become the receipt's photo. */
  receipt: ReceiptFrame | null;
}

export const EMPTY_SCAN_RESULTS: ScanResults = {
  frameCount: 0,
  lastFrame: null,
  votes: {},
  reading: {},
  receipt: null,
};

export function addFrame(
  results: ScanResults,
  image: RecognizedImage,
  mode: ScanMode,
  today: PlainDate,
): ScanResults {
  const {width, height, lines} = image;
  const frameReading = readScan({mode, width, height, lines}, today);
  const votes = addVotes(results.votes, frameReading);
  const reading = tallyVotes(votes);
  const showsOfferedTotal =
    frameReading.costPence?.[0]?.value === reading.costPence?.[0]?.value;

  return {
    frameCount: results.frameCount + 1,
    lastFrame: {width, height, reading: frameReading},
    votes,
    reading,
    receipt:
      mode === 'receipt' && showsOfferedTotal
        ? selectReceiptFrame(results.receipt, image)
        : results.receipt,
  };
}

/** Prefers the newer frame, unless the camera has moved off the receipt. */
function selectReceiptFrame(
  previous: ReceiptFrame | null,
  image: RecognizedImage,
): ReceiptFrame {
  const previousAmounts = previous?.amounts ?? [];
  const frameAmounts = listAmounts(image.lines).map(({value}) => value);
  if (previous && previousAmounts.length > 0 && frameAmounts.length === 0) {
    return previous;
  }
  const amounts = [...new Set([...previousAmounts, ...frameAmounts])];
  return {imagePath: image.path, amounts: amounts.slice(0, MAX_AMOUNT_COUNT)};
}
