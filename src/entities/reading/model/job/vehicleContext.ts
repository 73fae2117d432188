import {filterLabels, type Label} from '../labels/labeledPage';
import {matchSections} from '../labels/sections';
import {findLabeledValues} from '../labels/valueSlots';
import {indexByCell} from '../layout/span';
import type {Evidence} from '../ranking';
import type {JobPage} from './jobVocabulary';
import {createEvidence, type Occurrence} from './occurrence';

/** Maps each occurrence that is the value of one of `labels` to the odds of its best label. */
export function getLabelOdds(
  page: JobPage,
  labels: readonly Label[],
  occurrences: readonly Occurrence[],
): Map<Occurrence, number> {
  const getOccurrences = indexByCell(occurrences);
  const labeledValues = findLabeledValues(page, labels, slot =>
    getOccurrences(slot.cell).find(
      ({start, end}) => start <= slot.start + 1 && end > slot.start,
    ),
  );
  return new Map(
    labeledValues
      .sort((first, second) => first.odds - second.odds)
      .map(({value, odds}) => [value, odds]),
  );
}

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
