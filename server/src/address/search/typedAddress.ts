import type {AddressSuggestion} from '../../../../contract/address';
import {convertToTitleCase} from '../titleCase';
import {getNameKey, splitWords} from '../words';
import type {AddressQuery} from './parseQuery';
import {removeRegion} from './regions';

/** A town after "of" belongs to a name, as in "Audi of Leeds". */
const WORD_START_PATTERN = /(?<!\bof)[ ,]|^/gi;

/** Gives "12 Mill Lane" or "Unit 4, Mill Lane". Either argument can be empty. */
export function formatStreetLine(houseNumber: string, street: string): string {
  const isUnitOnly = /^[a-z]+ \S+$/i.test(houseNumber);
  const separator = isUnitOnly ? ', ' : ' ';
  return [formatTypedText(houseNumber), street].filter(Boolean).join(separator);
}

/** Splits `text` at its commas, and formats each line for display. */
export function splitTypedLines(text: string): string[] {
  return text.split(',').map(formatTypedText).filter(Boolean);
}

/** Keeps the typed house number, and the typed lines unless `address` already has all their words. */
export function mergeTypedLines(
  address: AddressSuggestion,
  {houseNumber, text}: AddressQuery,
): AddressSuggestion {
  const {line1, line2, town} = address;
  const typedText = removeTownAndRegion(text, town);
  const knownWords = splitWords(`${line1} ${line2} ${town}`);
  const isKnown = splitWords(typedText).every(word =>
    knownWords.some(knownWord => knownWord.startsWith(word)),
  );
  const [street = '', ...otherLines] = isKnown
    ? [line1, line2]
    : splitTypedLines(typedText);
  return {
    ...address,
    line1: formatStreetLine(houseNumber, street),
    line2: otherLines.join(', '),
  };
}

function formatTypedText(text: string): string {
  return convertToTitleCase(text.trim()).replace(
    /(?<=^| (?!(?:and|of|on|upon) ))\p{Ll}/gu,
    letter => letter.toUpperCase(),
  );
}

/** A region counts only after the town or at the start of a line, so "Kia UK" stays whole. */
function removeTownAndRegion(text: string, town: string): string {
  const townKey = getNameKey(town);
  const suffixStart = [...text.matchAll(WORD_START_PATTERN)].find(match => {
    const suffixKey = removeRegion(getNameKey(text.slice(match.index)));
    const isLineStart = match[0] !== ' ';
    return suffixKey === townKey || (isLineStart && suffixKey === '');
  });
  return text.slice(0, suffixStart?.index);
}
