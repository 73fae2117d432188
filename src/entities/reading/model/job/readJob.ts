import {findMaxBy} from '@/shared/lib/array';
import type {PlainDate} from '@/shared/lib/plainDate';
import type {Reading} from '../candidate';
import {labelPage} from '../labels/labeledPage';
import type {Page} from '../layout/page';
import {excludeOverlapping} from '../layout/span';
import {type Evidence, MIN_OFFER_ODDS, rankField} from '../ranking';
import {findCodes} from './codes';
import {findCoordinators} from './coordinator';
import {findPostcodes, findRegistrations, findVins} from './identifiers';
import {JOB_VOCABULARY} from './jobVocabulary';
import {excludeFalsePostcodes, isUnmistakablePostcode} from './postcodes';
import {isUnmistakable} from './registrationOdds';
import {weighRegistrations} from './registrations';
import {readRoute} from './route';
import {findScheduledDates} from './scheduledDate';
import {createSearchTexts} from './searchText';
import {isUnrelatedPage} from './unrelatedPage';
import {weighVins} from './vins';

interface JobContext {
  today: PlainDate;
  /** False for pasted text. */
  isRecognized: boolean;
  /** The least height of the characters of a number plate. Set only for a scan of a vehicle. */
  minPlateHeight?: number;
}

/** A code with lower odds, such as one after "No.", counts only on a page that has a route. */
const MIN_STANDALONE_CODE_ODDS = 4;

/** Reads the fields of a job. The most distinctive formats go first, and the text they match is not used again. */
export function readJob(
  unlabeledPage: Page,
  {today, isRecognized, minPlateHeight}: JobContext,
): Reading {
  const page = labelPage(unlabeledPage, JOB_VOCABULARY);
  const searchTexts = createSearchTexts(page);

  const vins = weighVins(page, findVins(searchTexts), isRecognized);
  const likelyVins = vins.filter(isLikely);
  const possiblePostcodes = excludeOverlapping(
    excludeFalsePostcodes(page, findPostcodes(searchTexts)),
    likelyVins,
  );
  const possibleRegs = excludeOverlapping(
    findRegistrations(searchTexts, today),
    likelyVins,
  );
  const codes = findCodes(page, {
    identifiers: [
      ...likelyVins,
      ...possibleRegs.filter(isUnmistakable),
      ...possiblePostcodes.filter(postcode =>
        isUnmistakablePostcode(page, postcode),
      ),
    ],
    isRecognized,
  });
  const likelyCodes = Object.values(codes).flat().filter(isStandaloneCode);
  const {regs, postcodes} = weighRegistrations(page, {
    regs: excludeOverlapping(possibleRegs, likelyCodes),
    postcodes: excludeOverlapping(possiblePostcodes, likelyCodes),
    vin: findMaxBy(likelyVins, ({odds}) => odds),
    minPlateHeight,
  });

  const firstField = findMaxBy(
    [...likelyVins, ...likelyCodes, ...regs.filter(isLikely)],
    ({cell}) => -cell.rowIndex,
  );
  const route = readRoute(page, postcodes, firstField);
  const bestReg = findMaxBy(regs, ({odds}) => odds)?.value;
  const hasRoute = Boolean(route.pickupPostcode ?? route.dropoffPostcode);
  if (
    !hasRoute &&
    likelyVins.length === 0 &&
    isUnrelatedPage(page, {regs, codes: likelyCodes, minPlateHeight})
  ) {
    // An address is still of use to a field's own scan button.
    return route;
  }
  const isOffered = (code: Evidence<string>): boolean =>
    isStandaloneCode(code) || (hasRoute && code.value !== bestReg);
  const isJob = hasRoute || likelyCodes.length > 0;

  return {
    ...rankField('jobNumber', codes.jobNumber.filter(isOffered)),
    ...rankField('reg', regs),
    ...rankField('vin', vins),
    ...route,
    ...rankField('authCode', codes.authCode.filter(isOffered)),
    ...(isJob && rankField('coordinatorName', findCoordinators(page))),
    ...(isJob && rankField('scheduledDate', findScheduledDates(page, today))),
  };
}

function isLikely({odds}: Evidence<string>): boolean {
  return odds >= MIN_OFFER_ODDS;
}

function isStandaloneCode({odds}: Evidence<string>): boolean {
  return odds >= MIN_STANDALONE_CODE_ODDS;
}
