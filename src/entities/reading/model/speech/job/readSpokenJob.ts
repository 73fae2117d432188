import type {PlainDate} from '@/shared/lib/plainDate';
import type {Reading} from '../../candidate';
import {findCorrectionEnd} from '../corrections';
import {type Mention, rankMentions} from '../mentions';
import {STOP_WORDS} from '../phrases';
import {getWord, type Token, tokenizeTranscript} from '../tokens';
import {
  type FieldMatch,
  matchLabeledValue,
  matchUnlabeledValue,
  type PostcodeField,
} from './fieldMatches';
import {restoreMisheardTo} from './misheardTo';
import {type Segment, splitSegments} from './segments';

/** Reads a phrase such as "job 44719, reg alpha bravo one two charlie delta echo, from LS1 4AP to M17 1AB". */
export function readSpokenJob(transcript: string, today: PlainDate): Reading {
  const tokens = tokenizeJobTranscript(transcript);
  const literalReading = readTokens(tokens, today);
  // In "job four seven nine two M17 1AB", the 2 is more likely the missing "to" than a digit.
  const lacksTo = literalReading.postcode && !literalReading.dropoffPostcode;
  const {postcode, ...reading} = lacksTo
    ? addCodeRunnersUp(
        readTokens(restoreMisheardTo(tokens), today),
        literalReading,
      )
    : literalReading;
  // In "LS1 4AP to M17 1AB", the unlabeled postcode can only be the pickup.
  if (postcode && reading.dropoffPostcode) {
    reading.pickupPostcode ??= postcode.map(({value}) => ({
      field: 'pickupPostcode',
      value,
    }));
  }
  return reading;
}

function readTokens(tokens: readonly Token[], today: PlainDate): Reading {
  return rankMentions(
    splitSegments(tokens).flatMap(segment => readSegment(segment, today)),
  );
}

/** Lets the driver choose the code that ends in the 2 after all. */
function addCodeRunnersUp(
  reading: Reading,
  {jobNumber = [], authCode = [], tradePlate = []}: Reading,
): Reading {
  const candidates = [
    ...Object.values(reading),
    jobNumber,
    authCode,
    tradePlate,
  ].flat();
  return rankMentions(candidates.map(candidate => ({candidate})));
}

function tokenizeJobTranscript(transcript: string): Token[] {
  return tokenizeTranscript(
    transcript
      // A recognizer can write "B for Bravo" as "B4 Bravo" or "before Bravo".
      .replace(/\b([a-z])(?:4|efore) (?=\1[a-z]{3})/gi, '$1 4 ')
      // In capitals these are letters, and not a correction or a linking word.
      .replace(/\b(?:NO|IS|ITS|WAS)\b/g, word => [...word].join('.')),
  );
}

/** Reads the value that the label introduces, and then any values that their format identifies. */
function readSegment(segment: Segment, today: PlainDate): Mention[] {
  const {label, tokens} = segment;
  const labeledMatch = matchLabeledValue(segment, today);
  const mentions = labeledMatch ? createMentions(labeledMatch, true) : [];
  let postcodeField: PostcodeField =
    label === 'pickupPostcode' || label === 'dropoffPostcode'
      ? label
      : 'postcode';
  let correctionEndIndex: number | null = null;

  for (let index = labeledMatch?.endIndex ?? 0; index < tokens.length;) {
    const match = matchUnlabeledValue(tokens, index, postcodeField, today);
    if (match) {
      const isStop = match.field.endsWith('Postcode');
      mentions.push(
        ...createMentions(match, isStop || index === correctionEndIndex),
      );
      postcodeField = isStop ? 'postcode' : postcodeField;
    } else if (introducesDestination(tokens, index)) {
      postcodeField = 'dropoffPostcode';
    }
    correctionEndIndex = findCorrectionEnd(tokens, index) ?? correctionEndIndex;
    index = match?.endIndex ?? index + 1;
  }
  return mentions;
}

/** True for "to Manchester", but not for "to be there by ten". */
function introducesDestination(
  tokens: readonly Token[],
  index: number,
): boolean {
  const nextWord = getWord(tokens, index + 1);
  return (
    getWord(tokens, index) === 'to' &&
    (nextWord === 'the' || !STOP_WORDS.has(nextWord))
  );
}

function createMentions(
  {field, value: values}: FieldMatch,
  replacesEarlier: boolean,
): Mention[] {
  return values.map((value, index) => ({
    candidate: {field, value},
    isCorrection: replacesEarlier && index === 0,
  }));
}
