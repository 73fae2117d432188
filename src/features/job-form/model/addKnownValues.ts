import {findSimilarNames} from '@/entities/dictation/model/similarNames';
import type {Candidate, Reading} from '@/entities/reading/model/candidate';
import {matchSavedLocation} from '@/entities/reading/model/matchSavedLocation';
import type {RecentValues} from './recentValues';

/** Gives a postcode its Saved Location, and a coordinator the known names that sound alike as runners-up. */
export function addKnownValues(
  reading: Reading,
  {
    savedLocations,
    coordinatorNames,
  }: Pick<RecentValues, 'savedLocations' | 'coordinatorNames'>,
): Reading {
  function expandCandidate(candidate: Candidate): Candidate[] {
    const {field, value} = candidate;
    return field === 'coordinatorName'
      ? [value, ...findSimilarNames(value, coordinatorNames)].map(name => ({
          field,
          value: name,
        }))
      : [matchSavedLocation(candidate, savedLocations)];
  }

  return Object.fromEntries(
    Object.entries(reading).map(([field, candidates]) => [
      field,
      candidates.flatMap(expandCandidate),
    ]),
  );
}
