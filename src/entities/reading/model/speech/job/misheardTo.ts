import {MISHEARD_TO_WORDS} from '../numberWords';
import {createToken, type Token} from '../tokens';
import {matchFormat} from './matchFormat';
import {listSpellings} from './spellings';
import {POSTCODE_FORMAT} from './spokenFormats';

/** Replaces each "two" before a postcode with "to", unless it ends a number such as "forty two" or "double two". */
export function restoreMisheardTo(tokens: readonly Token[]): Token[] {
  return tokens.map((token, index) => {
    const isMisheard =
      MISHEARD_TO_WORDS.has(token.word) &&
      listSpellings(tokens, index - 1).every(
        ({endIndex}) => endIndex === index,
      ) &&
      matchFormat(tokens, index + 1, POSTCODE_FORMAT) !== null;
    return isMisheard ? createToken('to') : token;
  });
}
