import {isDoubtful} from '@/entities/reading/model/acceptance';
import {
  type Candidate,
  MAX_CANDIDATE_COUNT,
  type Reading,
  type ReadingField,
} from '@/entities/reading/model/candidate';
import {dedupeBy, sumBy} from '@/shared/lib/array';
import {getKeys} from '@/shared/lib/object';
import {findDifferingIndexes, VEHICLE_FIELDS} from './vehicleMatch';

const MAX_BALLOT_COUNT = 5;
/** A value on a smaller fraction of the ballots loses confidence in proportion. */
const FULL_AGREEMENT_FRACTION = 0.75;
/** Identifiers that differ in more characters belong to different vehicles. */
const MAX_MISREAD_CHARACTER_COUNT = 2;

/** One frame's candidates for one field. */
type Ballot = readonly Candidate[];

/**
 * The latest ballots of each field, newest first, with the fields in order of first appearance.
 * A frame that lacks a field casts no ballot, so a value survives panning across a page.
 */
export type Votes = Partial<Record<ReadingField, readonly Ballot[]>>;

/** A frame of a different vehicle discards all earlier votes, so that two jobs are not mixed. */
export function addVotes(votes: Votes, frameReading: Reading): Votes {
  const nextVotes = isDifferentVehicle(tallyVotes(votes), frameReading)
    ? {}
    : {...votes};
  for (const field of getKeys(frameReading)) {
    const ballots = [frameReading[field] ?? [], ...(nextVotes[field] ?? [])];
    nextVotes[field] = ballots.slice(0, MAX_BALLOT_COUNT);
  }
  return nextVotes;
}

export function tallyVotes(votes: Votes): Reading {
  return Object.fromEntries(
    Object.entries(votes).map(([field, ballots]) => [
      field,
      rankCandidates(ballots),
    ]),
  );
}

/** Agreement never raises a confidence, because a camera repeats the same misreading. */
function rankCandidates(ballots: readonly Ballot[]): Candidate[] {
  const candidates = ballots.flat();
  return dedupeBy(candidates, ({value}) => String(value))
    .map(candidate => {
      const confidences = candidates
        .filter(({value}) => value === candidate.value)
        .map(({confidence = 0}) => confidence);
      const agreement = confidences.length / ballots.length;
      const confidence =
        Math.max(...confidences) *
        Math.min(1, agreement / FULL_AGREEMENT_FRACTION);
      return {
        candidate: {...candidate, confidence},
        score: sumBy(confidences, value => value),
      };
    })
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({candidate}) => candidate);
}

function isDifferentVehicle(previous: Reading, current: Reading): boolean {
  return VEHICLE_FIELDS.some(field => {
    const previousBest = previous[field]?.[0];
    const currentBest = current[field]?.[0];
    return (
      previousBest &&
      currentBest &&
      ![previousBest, currentBest].some(isDoubtful) &&
      findDifferingIndexes(previousBest.value, currentBest.value).length >
        MAX_MISREAD_CHARACTER_COUNT
    );
  });
}
