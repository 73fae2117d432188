import {parsePostcode, POSTCODE_ALPHABETS} from '@contract/postcode';
import {
  compactRecognizedText,
  createShape,
  DIGITS,
  type FormatMatch,
  LETTERS,
  rankMatches,
  repairToShape,
} from './shape';
import {createWordSet} from './wordSet';

/** Without the space. */
export const MIN_POSTCODE_LENGTH = 5;
export const MAX_POSTCODE_LENGTH = 7;

const ALPHABETS = {
  '9': DIGITS,
  L: LETTERS,
  F: POSTCODE_ALPHABETS.firstAreaLetter,
  S: POSTCODE_ALPHABETS.secondAreaLetter,
  I: POSTCODE_ALPHABETS.inwardLetter,
};
const SHAPES = ['F9', 'F99', 'FS9', 'FS99', 'F9L', 'FS9L'].map(outward =>
  createShape(`${outward}9II`, ALPHABETS),
);

/** The areas of the UK and the Crown Dependencies. */
const AREAS = createWordSet(`
  AB AL B BA BB BD BH BL BN BR BS BT CA CB CF CH CM CO CR CT CV CW DA DD DE DG DH DL DN DT DY
  E EC EH EN EX FK FY G GL GU GY HA HD HG HP HR HS HU HX IG IM IP IV JE KA KT KW KY L LA LD LE
  LL LN LS LU M ME MK ML N NE NG NN NP NR NW OL OX PA PE PH PL PO PR RG RH RM S SA SE SG SK SL
  SM SN SO SP SR SS ST SW SY TA TD TF TN TQ TR TS TW UB W WA WC WD WF WN WR WS WV YO ZE
`);
/** Only central London has districts that end in a letter. */
const LETTERED_DISTRICT_PATTERN =
  /^(?:EC[1-4]|WC[12]|(?:SW|W|E|N|NW|SE)1)[A-Z] /;
const ZERO_DISTRICT_PATTERN = /^(?:BL|BS|CM|CR|FY|HA|PR|SL|SS)0 /;
/** Past the last geographic district of the area. `L51` is far more often a misread `LS1`. */
const HIGH_DISTRICT_PATTERN = /^(?:[ENW][3-9]|L[5-9])\d /;
const HIGH_DISTRICT_PLAUSIBILITY = 0.1;
const NUMBERED_DISTRICT_PATTERN = /^([A-Z]+)[1-9]\d? /;

/** Returns the postcodes in real areas that `text` may stand for, best first. */
export function matchPostcode(text: string): FormatMatch[] {
  const compactText = compactRecognizedText(text);
  return rankMatches(
    SHAPES.flatMap(shape => repairToShape(compactText, shape)).flatMap(
      repair => {
        const value = parsePostcode(repair.value);
        return value
          ? {...repair, value, plausibility: scorePostcode(value)}
          : [];
      },
    ),
  );
}

/** Returns the plausibility of a stored postcode: 0 if its area does not exist or cannot have such a district. */
export function scorePostcode(postcode: string): number {
  const isPlausible =
    AREAS.has(NUMBERED_DISTRICT_PATTERN.exec(postcode)?.[1] ?? '') ||
    LETTERED_DISTRICT_PATTERN.test(postcode) ||
    ZERO_DISTRICT_PATTERN.test(postcode);
  if (!isPlausible) {
    return 0;
  }
  return HIGH_DISTRICT_PATTERN.test(postcode) ? HIGH_DISTRICT_PLAUSIBILITY : 1;
}
