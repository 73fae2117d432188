import {formatNumber} from '@/shared/lib/decimal';
import {UserFacingError} from '@/shared/lib/errors';

/** A dense A4 page has about 5,000 characters in 400 lines. */
export const MAX_TEXT_LENGTH = 50_000;
export const MAX_LINE_COUNT = 3000;

export function assertReadableSize(textLength: number, lineCount = 0): void {
  if (textLength > MAX_TEXT_LENGTH || lineCount > MAX_LINE_COUNT) {
    throw new UserFacingError(
      `That is too much text to read: the limit is ${formatNumber(MAX_TEXT_LENGTH)} characters or ${formatNumber(MAX_LINE_COUNT)} lines. Try just the part you need.`,
    );
  }
}
