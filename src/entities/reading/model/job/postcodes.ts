import {INWARD_CODE_LENGTH} from '@contract/postcode';
import {filterLabels} from '../labels/labeledPage';
import {excludeOverlapping, getSpanText} from '../layout/span';
import {followsStreet} from './addressLines';
import {COMMON_WORDS} from './commonWords';
import type {JobPage} from './jobVocabulary';
import {getLabelOdds} from './labelOdds';
import {getQuality, type Occurrence} from './occurrence';

/** Letters and digits that end in too few letters to be a town, as in the engine number 92CRCF6. */
const CODE_PREFIX_PATTERN = /[A-Za-z]\d+[A-Z]{0,2}$/;

/** Removes words, parts of codes and the values of other fields that only resemble a postcode. */
export function excludeFalsePostcodes(
  page: JobPage,
  postcodes: readonly Occurrence[],
): Occurrence[] {
  const captions = filterLabels(page, 'other', 'otherVehicle').filter(
    label => label.isCaption,
  );
  // The CO of CO7 6SQ is not the caption "Co".
  const otherValues = getLabelOdds(
    page,
    excludeOverlapping(captions, postcodes),
    postcodes,
  );
  return postcodes.filter(postcode => {
    const isSuspect =
      otherValues.has(postcode) ||
      endsInWord(page, postcode) ||
      endsCode(postcode) ||
      hasDecimalNumber(postcode);
    return (
      !isSuspect || isPrintedExactly(postcode) || followsStreet(page, postcode)
    );
  });
}

/** Whether it is printed with its space, or starts a line of an address. */
export function isUnmistakablePostcode(
  page: JobPage,
  postcode: Occurrence,
): boolean {
  return (
    isPrintedExactly(postcode) ||
    (postcode.start === 0 &&
      getQuality(postcode) === 1 &&
      followsStreet(page, postcode))
  );
}

function isPrintedExactly({cell, value}: Occurrence): boolean {
  return cell.text.includes(value);
}

/** True for "XC60 B5 AWD" and "B12 BIG BREAKFAST", whose inward codes are printed without a digit. */
function endsInWord(page: JobPage, postcode: Occurrence): boolean {
  const {cell, start, end} = postcode;
  const inwardText = getSpanText(postcode).slice(-INWARD_CODE_LENGTH);
  const precedesOtherWord =
    /^ [A-Z]{3}/.test(cell.text.slice(end)) &&
    page.getLabels(cell).every(label => label.start < end);
  return (
    (start > 0 && COMMON_WORDS.has(inwardText)) ||
    (precedesOtherWord && !/\d/.test(inwardText))
  );
}

/** As in "Focus1.0ST-Line", which contains S1 0ST. */
function hasDecimalNumber(postcode: Occurrence): boolean {
  return /\d\.\d/.test(getSpanText(postcode)) && getQuality(postcode) < 1;
}

function endsCode({cell, start}: Occurrence): boolean {
  return CODE_PREFIX_PATTERN.test(cell.text.slice(0, start));
}
