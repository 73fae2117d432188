import {parseLeadingName} from '../formats/personName';
import {filterLabels} from '../labels/labeledPage';
import {findLabeledValues} from '../labels/valueSlots';
import type {Span, ValueSpan} from '../layout/span';
import type {Evidence} from '../ranking';
import type {JobPage} from './jobVocabulary';
import {isMailHeader} from './mailHeader';

const MAIL_SENDER_WEIGHT = 3;
/** No grammar confirms the spelling of a name. */
const NAME_LEGIBILITY = 0.95;

/** Finds the person who is named as the coordinator, or who sent or signed the message. */
export function findCoordinators(page: JobPage): Evidence<string>[] {
  const senderLabels = filterLabels(page, 'pickup')
    .filter(label => isMailHeader(page, label))
    .map(label => ({...label, weight: MAIL_SENDER_WEIGHT}));

  function parseSlot({cell, start}: Span): ValueSpan<string> | undefined {
    const nextLabel = page
      .getLabels(cell)
      .find(
        label =>
          label.start >= start &&
          (label.kind === 'contact' ||
            label.kind === 'signOff' ||
            cell.text[label.end] === ':'),
      );
    const value = parseLeadingName(cell.text.slice(start, nextLabel?.start));
    return value === null
      ? undefined
      : {
          cell,
          start,
          end: Math.min(cell.text.length, start + value.length),
          value,
        };
  }

  return findLabeledValues(
    page,
    [...filterLabels(page, 'coordinator', 'signOff'), ...senderLabels],
    parseSlot,
  ).map(({value, odds}) => ({...value, odds, legibility: NAME_LEGIBILITY}));
}
