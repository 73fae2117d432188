import type {Random} from './random';

const PHONETIC_ALPHABET =
  `alpha bravo charlie delta echo foxtrot golf hotel india juliet kilo lima mike november oscar papa
  quebec romeo sierra tango uniform victor whiskey x-ray yankee zulu`.split(
    /\s+/,
  );
const SMALL_NUMBERS =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS =
  'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** `value` is a whole number below 1,000. */
export function speakNumber(value: number): string {
  if (value < SMALL_NUMBERS.length) {
    return `${SMALL_NUMBERS[value]}`;
  }
  if (value < 100) {
    const tens = TENS[Math.floor(value / 10)];
    return value % 10 === 0 ? `${tens}` : `${tens} ${speakNumber(value % 10)}`;
  }
  const hundreds = `${speakNumber(Math.floor(value / 100))} hundred`;
  return value % 100 === 0
    ? hundreds
    : `${hundreds} and ${speakNumber(value % 100)}`;
}

/** Spells each run of letters or digits in `code` in a randomly chosen style. */
export function speakCode(code: string, random: Random): string {
  return (code.match(/[A-Z]+|\d+/g) ?? [])
    .map(run =>
      random.pickItem(
        /\d/.test(run) ? listDigitStyles(run) : listLetterStyles(run),
      ),
    )
    .join(' ');
}

function listLetterStyles(run: string): string[] {
  const letters = [...run];
  const words = letters.map(letter =>
    PHONETIC_ALPHABET.find(word => word.startsWith(letter.toLowerCase())),
  );
  return [
    run,
    letters.join(' '),
    collapseDoubles(words.join(' ')),
    letters.map((letter, index) => `${letter} for ${words[index]}`).join(' '),
  ];
}

function listDigitStyles(run: string): string[] {
  const words = [...run].map(digit => speakNumber(Number(digit))).join(' ');
  return [
    run,
    words,
    collapseDoubles(words.replaceAll('zero', 'oh')),
    /^[1-9]\d$/.test(run) ? speakNumber(Number(run)) : [...run].join(' '),
  ];
}

function collapseDoubles(words: string): string {
  return words.replace(/(?<!\S)(\S+) \1(?!\S)/g, 'double $1');
}
