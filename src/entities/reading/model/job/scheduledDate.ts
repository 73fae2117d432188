import {addDays, type PlainDate} from '@/shared/lib/plainDate';
import {findDates} from '../formats/date';
import {findMatches} from '../formats/textMatch';
import {filterLabels} from '../labels/labeledPage';
import {findLabeledValues} from '../labels/valueSlots';
import {indexByCell} from '../layout/span';
import {type Evidence, FULL_LEGIBILITY} from '../ranking';
import type {JobPage} from './jobVocabulary';
import {isMailHeader} from './mailHeader';

const RELATIVE_DAY_PATTERN = /\b(?:(today)|tomorrow|tmrw)\b/gi;
/** Room for a weekday between a label and its date. */
const MAX_DATE_OFFSET = 'Wednesday the '.length;
const UNLABELED_ODDS = 1;

/** Finds the dates that may be the day of the job, leaving out those of a sale, an MOT, an e-mail and the like. */
export function findScheduledDates(
  page: JobPage,
  today: PlainDate,
): Evidence<PlainDate>[] {
  const dates = page.cells.flatMap(cell =>
    [
      ...findDates(cell.text, today),
      ...findMatches(cell.text, RELATIVE_DAY_PATTERN, match =>
        addDays(today, match[1] ? 0 : 1),
      ),
    ].map(match => ({...match, cell})),
  );
  const getDates = indexByCell(dates);
  const labeledDates = findLabeledValues(
    page,
    filterLabels(page, 'date', 'other', 'mailHeader', 'jobNumber'),
    slot =>
      getDates(slot.cell).find(
        ({start}) =>
          start >= slot.start &&
          start <= slot.start + MAX_DATE_OFFSET &&
          !slot.cell.text.slice(slot.start, start).includes(':'),
      ),
  );
  // Later entries replace earlier ones, so a date keeps 0 only if none of its labels is for the job.
  const oddsByDate = new Map([
    ...labeledDates.map(({value}) => [value, 0] as const),
    ...labeledDates
      .filter(({label}) => label.kind === 'date' && !isMailHeader(page, label))
      .map(({value, odds}) => [value, odds] as const),
  ]);
  return dates.map(date => ({
    ...date,
    odds: oddsByDate.get(date) ?? UNLABELED_ODDS,
    legibility: FULL_LEGIBILITY,
  }));
}
