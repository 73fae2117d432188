import type {PlainDate} from '@/shared/lib/plainDate';
import type {Reading} from '../candidate';
import {findMaxBy} from '../findMaxBy';
import {labelPage} from '../labels/labeledPage';
import type {Page} from '../layout/page';
import {excludeOverlapping} from '../layout/span';
import {type Evidence, MIN_OFFER_ODDS, rankField} from '../ranking';
import {findCodes} from './codes';
import {findCoordinators} from './coordinator';
import {findPostcodes, findRegistrations, findVins} from './identifiers';
import {JOB_VOCABULARY} from './jobVocabulary';
import {isUnmistakable} from './registrationOdds';
import {readRoute} from './route';
import {findScheduledDates} from './scheduledDate';
import {describeStops} from './stops';
import {weighRegistrations, weighVins} from './vehicle';

interface JobContext {
  today: PlainDate;
  /** False for pasted text. */
  isRecognized: boolean;
  /** The least height of the characters of a number plate. Infinite if the page cannot show one. */
  minPlateHeight: number;
}

/** A code with lower odds, such as one after "No.", counts only on a page that has a route. */
const MIN_STANDALONE_CODE_ODDS = 4;

/** Reads the fields of a job. The most distinctive formats go first, and the text they match is not used again. */
export function readJob(
  unlabeledPage: Page,
  {today, isRecognized, minPlateHeight}: JobContext,
): Reading {
  const page = labelPage(unlabeledPage, JOB_VOCABULARY);

  const vins = weighVins(page, findVins(page));
  const likelyVins = vins.filter(isLikely);
  const postcodes = excludeOverlapping(findPostcodes(page), likelyVins);
  const regOccurrences = excludeOverlapping(
    findRegistrations(page, today),
    likelyVins,
  );
  const codes = findCodes(page, {
    identifiers: [
      ...likelyVins,
      ...regOccurrences.filter(isUnmistakable),
      ...postcodes.filter(({cell, value}) => cell.text.includes(value)),
    ],
    isRecognized,
  });
  const likelyCodes = codes.filter(
    ({odds}) => odds >= MIN_STANDALONE_CODE_ODDS,
  );
  const regs = weighRegistrations(
    page,
    excludeOverlapping(regOccurrences, likelyCodes),
    {
      postcodes,
      vin: findMaxBy(likelyVins, ({odds}) => odds),
      minPlateHeight,
    },
  );

  const fields = [...likelyVins, ...likelyCodes, ...regs.filter(isLikely)];
  const firstField = findMaxBy(fields, ({cell}) => -cell.rowIndex);
  const route = readRoute(
    page,
    describeStops(
      page,
      excludeOverlapping(postcodes, fields),
      firstField?.cell.rowIndex ?? 0,
    ),
  );
  const hasRoute = Boolean(route.pickupPostcode ?? route.dropoffPostcode);
  const offeredCodes = hasRoute ? codes : likelyCodes;
  const isJob = hasRoute || likelyCodes.length > 0;

  return {
    ...rankField(
      'jobNumber',
      offeredCodes.filter(({kind}) => kind === 'jobNumber'),
    ),
    ...rankField('reg', regs),
    ...rankField('vin', vins),
    ...route,
    ...rankField(
      'authCode',
      offeredCodes.filter(({kind}) => kind === 'authCode'),
    ),
    ...(isJob && rankField('coordinatorName', findCoordinators(page))),
    ...(isJob && rankField('scheduledDate', findScheduledDates(page, today))),
  };
}

function isLikely({odds}: Evidence<string>): boolean {
  return odds >= MIN_OFFER_ODDS;
}
