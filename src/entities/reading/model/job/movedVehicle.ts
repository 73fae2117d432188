import {filterLabels} from '../labels/labeledPage';
import {matchSections} from '../labels/sections';
import type {Evidence} from '../ranking';
import type {JobPage} from './jobVocabulary';
import {createEvidence, type Occurrence} from './occurrence';

/** Lowers the odds of the identifiers of a part-exchange, a courtesy car and the like. */
export function preferMovedVehicle(
  page: JobPage,
  occurrences: readonly (Occurrence & {odds: number})[],
): Evidence<string>[] {
  const values = occurrences.map(occurrence => ({
    ...occurrence,
    validity: Math.min(1, occurrence.odds),
  }));
  const headings = filterLabels(page, 'movedVehicle', 'otherVehicle');
  const factors = new Map(
    matchSections(headings, values)
      .sort((first, second) => first.odds - second.odds)
      .map(({heading, value, odds}) => [
        value,
        heading.kind === 'movedVehicle'
          ? 1 + odds * value.validity
          : 1 / (1 + odds),
      ]),
  );
  return values.flatMap(value =>
    createEvidence(value, value.odds * (factors.get(value) ?? 1)),
  );
}
