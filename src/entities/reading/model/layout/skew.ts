import {sumBy} from '@/shared/lib/array';
import type {TextLine} from '@/shared/services/textRecognizer';
import {getMedian} from './median';

/** The tangents of the clockwise tilt of rows and of columns. They differ under perspective. */
export interface Skew {
  rowSlope: number;
  columnSlope: number;
}

/** About 9 degrees. */
const MAX_SLOPE = 0.16;
const SLOPE_STEP = 0.005;
const COLUMN_NEIGHBOR_COUNT = 8;
const MIN_MEASURABLE_LENGTH = 4;

/** In text heights. */
const ROW_TOLERANCE = 0.5;
/** As a fraction of the median aspect ratio. */
const ASPECT_RATIO_TOLERANCE = 0.35;
/** The most that the slopes of rows and columns are expected to differ. */
const PERSPECTIVE_TOLERANCE = 0.08;

// Relative to the score of one pair of aligned lines.
const ASPECT_RATIO_WEIGHT = 0.5;
const COLUMN_WEIGHT = 3;

/**
 * Estimates the tilt of a page from upright boxes. Aligning rows is not enough by itself,
 * because a table also aligns when each label is paired with the next row's value.
 */
export function estimateSkew(lines: readonly TextLine[]): Skew {
  const columnSlope = estimateColumnSlope(lines);
  const rowTolerance =
    ROW_TOLERANCE * getMedian(lines.map(line => line.height));
  const measurableLines = lines.filter(
    line => line.text.length >= MIN_MEASURABLE_LENGTH,
  );
  let best = {rowSlope: 0, score: 0};
  for (let slope = -MAX_SLOPE; slope <= MAX_SLOPE; slope += SLOPE_STEP) {
    const score =
      scoreRowAlignment(lines, slope, rowTolerance) +
      ASPECT_RATIO_WEIGHT * scoreAspectRatios(measurableLines, slope) +
      COLUMN_WEIGHT * getCloseness(slope - columnSlope, PERSPECTIVE_TOLERANCE);
    if (score > best.score) {
      best = {rowSlope: slope, score};
    }
  }
  return {rowSlope: best.rowSlope, columnSlope};
}

/** The median slope between the left edges of nearby lines that start one above the other. */
function estimateColumnSlope(lines: readonly TextLine[]): number {
  const sortedLines = [...lines].sort((first, second) => first.y - second.y);
  return getMedian(
    sortedLines.flatMap((upper, index) =>
      sortedLines
        .slice(index + 1, index + 1 + COLUMN_NEIGHBOR_COUNT)
        .map(lower => (upper.x - lower.x) / (lower.y - upper.y))
        .filter(slope => Math.abs(slope) <= MAX_SLOPE),
    ),
  );
}

function scoreRowAlignment(
  lines: readonly TextLine[],
  slope: number,
  tolerance: number,
): number {
  const centers = new Float64Array(
    lines.map(
      ({x, y, width, height}) => y + height / 2 - slope * (x + width / 2),
    ),
  ).sort();
  return centers.reduce(
    (score, center, index) =>
      score +
      getCloseness(center - (centers[index - 1] ?? Infinity), tolerance),
    0,
  );
}

/** Tilt makes the box of a long line taller. The true slope leaves all characters with a similar aspect ratio. */
function scoreAspectRatios(lines: readonly TextLine[], slope: number): number {
  const ratios = lines.map(
    ({text, width, height}) => (height / width - Math.abs(slope)) * text.length,
  );
  const median = getMedian(ratios);
  return median > 0
    ? sumBy(ratios, ratio =>
        getCloseness(ratio / median - 1, ASPECT_RATIO_TOLERANCE),
      )
    : 0;
}

/** Falls from 1 at no difference to 0 at `tolerance`. */
function getCloseness(difference: number, tolerance: number): number {
  return Math.max(0, 1 - Math.abs(difference) / tolerance);
}
