import {filterLabels} from '../labels/labeledPage';
import {type Evidence, MIN_OFFER_ODDS} from '../ranking';
import type {JobPage} from './jobVocabulary';

interface PageEvidence {
  regs: readonly Evidence<string>[];
  codes: readonly Evidence<string>[];
  minPlateHeight: number | undefined;
}

// The least odds of a value that nothing else on its page supports.
const MIN_LONE_REGISTRATION_ODDS = 1.5;
const MIN_LONE_CODE_ODDS = 8;

/**
 * Whether a page without a route or a VIN has nothing to do with a job. Notices and signs often have
 * a "Ref", or text that fits an old registration format.
 */
export function isUnrelatedPage(
  page: JobPage,
  {regs, codes, minPlateHeight = Infinity}: PageEvidence,
): boolean {
  const hasRegistration = regs.some(
    ({odds, cell}) =>
      odds >=
      (cell.height >= minPlateHeight
        ? MIN_OFFER_ODDS
        : MIN_LONE_REGISTRATION_ODDS),
  );
  const hasJobCode =
    codes.some(({odds}) => odds >= MIN_LONE_CODE_ODDS) &&
    filterLabels(page, 'otherDocument').length === 0;
  return !hasRegistration && !hasJobCode;
}
