import {appendSpokenNotes} from '@/entities/reading/model/speech/spokenNotes';
import {readPhrase} from './support';

test.each([
  ['no buses on sunday', 'No buses on Sunday'],
  [
    'keys in the office full stop new line ask for dave',
    'Keys in the office.\nAsk for dave',
  ],
  ['scratch on the dash comma photo taken', 'Scratch on the dash, photo taken'],
  ["i'm waiting for the 10:15 exclamation mark", "I'm waiting for the 10:15!"],
  [
    'fuel light on new paragraph topped up £10',
    'Fuel light on\n\nTopped up £10',
  ],
  ['erm bus was late', 'Bus was late'],
  [
    'Traffic came to a full stop on the M1',
    'Traffic came to a full stop on the M1',
  ],
  ['note colon no spare key', 'Note: no spare key'],
  [
    'paid cash open bracket no receipt close bracket full stop',
    'Paid cash (no receipt).',
  ],
  [
    'Train was late, full stop. Missed connection',
    'Train was late. Missed connection',
  ],
  ['who pays question mark i did', 'Who pays? I did'],
  ['arrived 9 a.m. and left at ten', 'Arrived 9 a.m. and left at ten'],
  ['one comma two comma three', 'One, two, three'],
  ["i've paid and i'll claim it back", "I've paid and I'll claim it back"],
  ['new line keys with security', 'Keys with security'],
  [
    'missed the 8.15 full stop next one at 9 full stop',
    'Missed the 8.15. Next one at 9.',
  ],
  ['dash cam fitted full stop', 'Dash cam fitted.'],
  [
    "car was dirty semi colon couldn't check paint",
    "Car was dirty; couldn't check paint",
  ],
  ['Gate locked. New line. Rang the office.', 'Gate locked.\nRang the office.'],
  ['long wait dash two hours', 'Long wait - two hours'],
  ['pay and display comma i think', 'Pay and display, I think'],
  [
    'is it on expenses question mark new line yes full stop',
    'Is it on expenses?\nYes.',
  ],
  ['waiting period was an hour', 'Waiting period was an hour'],
  ['the new line to Reading was shut', 'The new line to Reading was shut'],
  ['Um, the bus was full.', 'The bus was full.'],
  ['iPhone died so no photo', 'iPhone died so no photo'],
  ['The dash was scratched', 'The dash was scratched'],
])('formats the notes: %s', (heard, expected) => {
  expect(readPhrase('notes', heard).notes).toBe(expected);
});

test.each(['um'])('offers nothing for: %s', heard => {
  expect(readPhrase('notes', heard)).toEqual({});
});

test.each([
  ['Gate locked.', 'rang the office', 'Gate locked. Rang the office'],
  ['Gate locked so', 'rang the office', 'Gate locked so rang the office'],
  ['Gate locked\n', 'rang the office', 'Gate locked\nRang the office'],
  ['Gate locked', 'comma no key', 'Gate locked, no key'],
  ['typed: full stop', 'erm', 'typed: full stop'],
])('appends to %j without changing it: %s', (notes, heard, expected) => {
  expect(appendSpokenNotes(notes, heard)).toBe(expected);
});
