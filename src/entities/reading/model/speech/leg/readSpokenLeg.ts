import {MAX_DISTANCE_MILES} from '@/shared/lib/distance';
import {MAX_PENCE} from '@/shared/lib/money';
import type {
  Candidate,
  Reading,
  ReadingField,
  ReadingValues,
} from '../../candidate';
import {findCorrectionEnd} from '../corrections';
import {type Mention, rankMentions} from '../mentions';
import {isCapitalized, type Match, skipWords, type Token} from '../tokens';
import {
  matchCorrectedCost,
  matchExplicitCost,
  matchImplicitCost,
} from './costs';
import {matchDistance, matchDistanceUnit} from './distances';
import {ARTICLES, matchTravelledMode} from './modes';
import {matchClockTime} from './numberPairs';
import {matchNumber} from './numbers';
import {matchPlace} from './places';
import {
  matchDestination,
  matchImplicitDestination,
  matchImplicitOrigin,
  matchOrigin,
} from './route';
import {tokenizeLegTranscript} from './units';

/** Reads a phrase such as "train from Leeds to York twelve pounds forty". */
export function readSpokenLeg(transcript: string): Reading {
  const tokens = tokenizeLegTranscript(transcript);
  const mentions: Mention[] = [];
  let previous: Match<Mention> | null = null;
  // Stays true, because a speaker can restate several fields after one "sorry".
  let isCorrection = false;

  for (let index = 0; index < tokens.length;) {
    const correction: Match<Mention> | null =
      previous && matchCorrection(tokens, index, previous);
    const match: Match<Mention> | null =
      correction ?? matchMention(tokens, index, previous);
    if (match) {
      isCorrection ||= correction !== null;
      mentions.push({...match.value, isCorrection});
      previous = match;
    }
    const consumed =
      match ?? matchClockTime(tokens, index) ?? matchNumber(tokens, index);
    index = consumed?.endIndex ?? index + 1;
  }
  return describesLeg(mentions, transcript)
    ? rankMentions(mentions.filter(({candidate}) => isWithinLimit(candidate)))
    : {};
}

function matchMention(
  tokens: readonly Token[],
  index: number,
  previous: Match<Mention> | null,
): Match<Mention> | null {
  if (matchClockTime(tokens, index)) {
    return null;
  }
  const followsOrigin =
    previous?.endIndex === index &&
    previous.value.candidate.field === 'fromText';
  return (
    createMention('distanceMiles', matchDistance(tokens, index)) ??
    createMention('costPence', matchExplicitCost(tokens, index)) ??
    createMention('mode', matchTravelledMode(tokens, index)) ??
    createMention('fromText', matchOrigin(tokens, index)) ??
    createMention('toText', matchDestination(tokens, index, followsOrigin)) ??
    matchImplicitMention(tokens, index)
  );
}

function matchImplicitMention(
  tokens: readonly Token[],
  index: number,
): Match<Mention> | null {
  const match =
    createMention('costPence', matchImplicitCost(tokens, index)) ??
    createMention('fromText', matchImplicitOrigin(tokens, index)) ??
    createMention('toText', matchImplicitDestination(tokens, index));
  return match && {...match, value: {...match.value, isImplicit: true}};
}

/** Matches a word such as "sorry" with the mention after it, which may omit its unit or preposition. */
function matchCorrection(
  tokens: readonly Token[],
  markerIndex: number,
  previous: Match<Mention>,
): Match<Mention> | null {
  const markerEndIndex = findCorrectionEnd(tokens, markerIndex);
  if (markerEndIndex === null) {
    return null;
  }
  const index = skipWords(tokens, markerEndIndex, ARTICLES);
  const fullMention =
    matchMention(tokens, markerEndIndex, previous) ??
    matchMention(tokens, index, previous);
  if (fullMention || previous.endIndex !== markerIndex) {
    return fullMention;
  }
  const {field, value} = previous.value.candidate;
  switch (field) {
    case 'costPence':
      return createMention(field, matchCorrectedCost(tokens, index, value));
    case 'distanceMiles': {
      const unit = matchDistanceUnit(tokens, markerIndex - 1)?.value;
      return createMention(field, matchDistance(tokens, index, unit));
    }
    case 'fromText':
    case 'toText':
      // "To York, no seats" does not name another place.
      return tokens[index - 1]?.word === 'no' && !isCapitalized(tokens[index])
        ? null
        : createMention(field, matchPlace(tokens, index));
    default:
      return null;
  }
}

function createMention<Field extends ReadingField>(
  field: Field,
  match: Match<ReadingValues[Field]> | null,
): Match<{candidate: Candidate<Field>}> | null {
  return match && {...match, value: {candidate: {field, value: match.value}}};
}

/** "To" between lower-case words is no evidence of a journey: "I want to ring Dave". */
function describesLeg(
  mentions: readonly Mention[],
  transcript: string,
): boolean {
  return mentions.some(({candidate, isImplicit}) =>
    candidate.field === 'toText'
      ? transcript.includes(candidate.value)
      : !(candidate.field === 'fromText' && isImplicit),
  );
}

function isWithinLimit({field, value}: Candidate): boolean {
  return !(
    (field === 'costPence' && value > MAX_PENCE) ||
    (field === 'distanceMiles' && value > MAX_DISTANCE_MILES)
  );
}
