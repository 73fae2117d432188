import type {PlainDate} from '@/shared/lib/plainDate';
import {
  compactRecognizedText,
  createShape,
  DIGITS,
  type FormatMatch,
  LETTERS,
  rankMatches,
  repairToShape,
} from './shape';

const ALPHABETS = {
  '9': DIGITS,
  '1': DIGITS.slice(1),
  L: LETTERS,
  /** Area and serial letters of Great Britain. */
  A: excludeLetters('IQZ'),
  /** The random letters of the current format. */
  R: excludeLetters('IQ'),
  /** Year letters. */
  Y: excludeLetters('IOQUZ'),
  /** One of these is in every Northern Ireland area code. */
  N: 'IZ',
};

export const MAX_UK_REGISTRATION_LENGTH = 7;

const CURRENT_SHAPE = createShape('AA99RRR', ALPHABETS);
const OLDER_FORMATS = [
  // Prefix and suffix
  {plausibility: 0.42, templates: 'Y1AAA Y19AAA Y199AAA AAA1Y AAA19Y AAA199Y'},
  // Northern Ireland
  {plausibility: 0.4, templates: 'LNL1999 LLN1999'},
  {
    plausibility: 0.2,
    templates:
      'LNL1 LNL19 LNL199 LLN1 LLN19 LLN199 NL1999 LN1999 1999NL 1999LN',
  },
  // Q plates
  {plausibility: 0.2, templates: 'Q1AAA Q19AAA Q199AAA'},
  // Dateless, then reversed dateless
  {
    plausibility: 0.2,
    templates: 'A1 A19 A199 A1999 AA1 AA19 AA199 AA1999 AAA1 AAA19 AAA199',
  },
  {
    plausibility: 0.2,
    templates: '1A 19A 199A 1999A 1AA 19AA 199AA 1999AA 1AAA 19AAA 199AAA',
  },
].flatMap(({plausibility, templates}) =>
  templates
    .split(' ')
    .map(template => ({plausibility, shape: createShape(template, ALPHABETS)})),
);

const SEPTEMBER_OFFSET = 50;
const FIRST_RELEASE_MONTH = countMonths(2001, 9);
/** New cars are moved under their registration for some months before its release. */
const ADVANCE_MONTH_COUNT = 3;
const ADVANCE_PLAUSIBILITY = 0.8;
const UNISSUED_PLAUSIBILITY = 0.03;

/** Returns the UK registrations that `text` may stand for, best first. */
export function matchRegistration(
  text: string,
  today: PlainDate,
): FormatMatch[] {
  const compactText = compactRecognizedText(text);
  const matches = repairToShape(compactText, CURRENT_SHAPE).map(repair => ({
    ...repair,
    plausibility: scoreAgeIdentifier(Number(repair.value.slice(2, 4)), today),
  }));
  for (const {shape, plausibility} of OLDER_FORMATS) {
    for (const repair of repairToShape(compactText, shape)) {
      matches.push({...repair, plausibility});
    }
  }
  return rankMatches(matches);
}

/** Returns the plausibility of a stored registration: 0 if it has no UK format, 1 for a current plate. */
export function scoreRegistration(reg: string, today: PlainDate): number {
  const matches = matchRegistration(reg, today);
  return matches.find(match => match.value === reg)?.plausibility ?? 0;
}

/** Whether `reg` has the shape that is issued since 2001, such as AB12CDE. */
export function hasCurrentShape(reg: string): boolean {
  return /^[A-Z]{2}\d\d[A-Z]{3}$/.test(reg);
}

/** Whether `reg` is in the current format, with letters and an age identifier that DVLA issues. */
export function isCurrentRegistration(reg: string, today: PlainDate): boolean {
  return (
    hasCurrentShape(reg) &&
    scoreRegistration(reg, today) > UNISSUED_PLAUSIBILITY
  );
}

/** The age identifier is the two-digit year from March, and that plus 50 from September. */
function scoreAgeIdentifier(ageIdentifier: number, today: PlainDate): number {
  const releaseMonth =
    ageIdentifier > SEPTEMBER_OFFSET
      ? countMonths(2000 + ageIdentifier - SEPTEMBER_OFFSET, 9)
      : countMonths(2000 + ageIdentifier, 3);
  const currentMonth = countMonths(
    Number(today.slice(0, 4)),
    Number(today.slice(5, 7)),
  );
  if (
    releaseMonth < FIRST_RELEASE_MONTH ||
    releaseMonth > currentMonth + ADVANCE_MONTH_COUNT
  ) {
    return UNISSUED_PLAUSIBILITY;
  }
  return releaseMonth > currentMonth ? ADVANCE_PLAUSIBILITY : 1;
}

function countMonths(year: number, month: number): number {
  return year * 12 + month;
}

function excludeLetters(excludedLetters: string): string {
  return LETTERS.replace(new RegExp(`[${excludedLetters}]`, 'g'), '');
}
