import type {Label} from '../labels/labeledPage';
import {findLabeledValues} from '../labels/valueSlots';
import {indexByCell} from '../layout/span';
import type {JobPage} from './jobVocabulary';
import type {Occurrence} from './occurrence';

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
