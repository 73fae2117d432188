import {dedupeBy} from '@/shared/lib/array';
import type {TextLine} from '@/shared/services/textRecognizer';
import type {Candidate} from './candidate';
import {findPageAmounts} from './labels/amountPage';
import {layOutLines} from './layout/layOutLines';
import {getSpanBox} from './layout/span';

/** Lists the distinct positive amounts on a receipt, largest first, to choose from when it has no total. */
export function listAmounts(
  lines: readonly TextLine[],
): Candidate<'costPence'>[] {
  const amounts = findPageAmounts(layOutLines(lines)).filter(
    ({value}) => value.pence > 0 && !value.isNegative,
  );
  return dedupeBy(amounts, ({value}) => String(value.pence))
    .sort((first, second) => second.value.pence - first.value.pence)
    .map(amount => ({
      field: 'costPence',
      value: amount.value.pence,
      box: getSpanBox(amount),
    }));
}
