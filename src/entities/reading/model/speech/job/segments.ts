import {createWordSet} from '../../formats/wordSet';
import {createPhraseMatcher, STOP_WORDS} from '../phrases';
import {getWord, type Match, skipWords, type Token} from '../tokens';
import {isWrittenWhole} from './codeParts';
import {listSpellings} from './spellings';

const LABELS = {
  jobNumber: `job, jobs, job's, job no, job code, job id, reference, ref, ref no, order, order no,
    booking, movement`,
  authCode: `authorisation, authorization, authorised, auth, authority, code, code's, pin, release,
    off code, oath code, author code, orth, collection code, pickup code, pick up code, security code,
    auth no, auth ref, auth reference, authorisation reference`,
  reg: `reg, reg's, reg no, registration, registration's, registration no, registered, plate, plate's,
    number plate, numberplate, licence plate, license plate, vrm, vrn`,
  vin: 'vin, vin no, v.i.n, v i n, chassis, chassis no, vehicle identification',
  tradePlate: 'trade plate, trade plates, tradeplate, trade plate no',
  coordinatorName: `coordinator, coordinator's, coordinators, co-ordinator, co-ordinator's, co ordinator,
    coordinated by, controller, booked by, authorised by, contact, spoke to`,
  pickupPostcode: `from, pickup, pickup's, pick-up, pick up, picking up, picked up, pick it up,
    picking it up, collect, collecting, collected, collection, origin, start, starting`,
  dropoffPostcode: `drop, drop off, dropoff, drop-off, dropping, dropped, deliver, delivering, delivered,
    delivery, destination, ending, finishing`,
  /** Introduces a value that the form has no field for. */
  unsupported:
    'phone, mobile, contact number, gate code, door code, mileage, driver id',
};

export type Label = keyof typeof LABELS;

/** The tokens between one label and the next. */
export interface Segment {
  label: Label | null;
  tokens: Token[];
}

const matchLabelPhrase = createPhraseMatcher(LABELS);
const matchOtherPhrase = createPhraseMatcher({
  other: 'post code, postal code, start again',
});

const LINKING_WORDS = createWordSet(
  "number number's numbers hash name name's is was it's its that's called reads",
);
const CONNECTING_WORDS = createWordSet('to be for I');
const MAX_QUALIFIER_WORD_COUNT = 4;

export function splitSegments(tokens: readonly Token[]): Segment[] {
  let segment: Segment = {label: null, tokens: []};
  const segments = [segment];
  let nextIndex = 0;

  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) {
      continue;
    }
    const label = matchLabel(tokens, index, segment);
    if (!label) {
      segment.tokens.push(token);
      continue;
    }
    const followsValue = isAwaitingLabel(segment);
    segment.label = followsValue ? label.value : segment.label;
    segment.tokens = trimConnectingWords(segment.tokens);
    segment = {label: followsValue ? null : label.value, tokens: []};
    segments.push(segment);
    nextIndex = findValueStart(tokens, label.endIndex);
  }
  return segments;
}

function matchLabel(
  tokens: readonly Token[],
  index: number,
  segment: Segment,
): Match<Label> | null {
  const isInOtherPhrase = [index - 1, index].some(phraseIndex =>
    matchOtherPhrase(tokens, phraseIndex),
  );
  const isFirstName =
    getWord(tokens, index) === 'reg' &&
    segment.label === 'coordinatorName' &&
    segment.tokens.length === 0;
  // As in "reg AB12 JOB".
  const endsRegistration =
    segment.label === 'reg' &&
    /^[A-HJ-Z]{3}$/.test(tokens[index]?.text ?? '') &&
    listSpellings(tokens, index - 1).some(({value}) => /\d$/.test(value));
  return isInOtherPhrase || isFirstName || endsRegistration
    ? null
    : matchLabelPhrase(tokens, index);
}

/** Skips "number is", or a qualifier such as "number for this one is". */
function findValueStart(
  tokens: readonly Token[],
  labelEndIndex: number,
): number {
  const index = skipWords(tokens, labelEndIndex, LINKING_WORDS);
  const nextWords = tokens
    .slice(index, index + MAX_QUALIFIER_WORD_COUNT)
    .map(({word}) => word);
  const hasQualifier = /^(?:for|on) (?:this|that|the|it)\b/.test(
    nextWords.join(' '),
  );
  return hasQualifier ? index + nextWords.indexOf('is') + 1 : index;
}

/** True for "Sarah Lloyd is the", but not for "this is the". */
function isAwaitingLabel({label, tokens}: Segment): boolean {
  const [subject = '', ...predicate] = tokens.slice(-3).map(({word}) => word);
  return (
    label === null &&
    predicate.join(' ') === 'is the' &&
    !STOP_WORDS.has(subject)
  );
}

/** Removes the "to" of "job 44719 to collect", which would otherwise be a digit. */
function trimConnectingWords(tokens: Token[]): Token[] {
  let endIndex = tokens.length;
  while (CONNECTING_WORDS.has(tokens[endIndex - 1]?.text ?? '')) {
    endIndex--;
  }
  return isWrittenWhole(tokens[endIndex - 1])
    ? tokens.slice(0, endIndex)
    : tokens;
}
