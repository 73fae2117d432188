import {findMaxBy, sumBy} from '@/shared/lib/array';
import {
  filterLabels,
  findLeadingCaption,
  type Label,
} from '../labels/labeledPage';
import {matchSections} from '../labels/sections';
import {indexByCell, type Span} from '../layout/span';
import type {JobLabelKind, JobPage} from './jobVocabulary';
import {isMailHeader} from './mailHeader';
import {getQuality, type Occurrence} from './occurrence';

export type Role = 'pickup' | 'dropoff';

/** A postcode, with what its surroundings say about it. */
export interface Stop extends Occurrence {
  /** From 0 to 1: the probability that the text is a postcode at all. */
  validity: number;
  odds: Record<Role, number>;
  /** The heading that its address follows. */
  heading?: Label;
  /** The postcode before it in reading order. */
  previousPostcode?: Span;
  /** An office, a sender's signature or DVLA. */
  isOffRoute: boolean;
  /** It has no heading and is above every field of the job. */
  isLetterhead: boolean;
}

const DVLA_DISTRICT = 'SA99 ';
/** A postcode of at least this quality is certainly one. */
const VALID_QUALITY = 0.12;
const MAX_LETTERHEAD_ROW_COUNT = 3;
/** A word such as "Start" gives no role to an address on a page that has nothing else of a job. */
const MIN_LONE_HEADING_WEIGHT = 10;

/** Adds to each postcode what the headings say about it. An address above `firstField` may be the letterhead. */
export function describeStops(
  page: JobPage,
  postcodes: readonly Occurrence[],
  firstField: Span | undefined,
): Stop[] {
  const values = postcodes.map(postcode => ({
    ...postcode,
    validity: Math.min(1, getQuality(postcode) / VALID_QUALITY),
  }));
  const firstFieldRowIndex = firstField?.cell.rowIndex ?? 0;
  const isLoneAddress = !firstField && values.length === 1;
  const headings = listAddressHeadings(page, firstFieldRowIndex).filter(
    ({weight}) => !isLoneAddress || weight >= MIN_LONE_HEADING_WEIGHT,
  );
  const matches = matchSections(headings, values);
  const getMatches = indexByCell(
    matches.map(match => ({...match.value, ...match})),
  );

  const stops = values.map((value, index) => {
    const ownMatches = getMatches(value.cell).filter(
      match => match.value === value,
    );
    const sumOdds = (...kinds: JobLabelKind[]): number =>
      sumBy(ownMatches, ({heading, odds}) =>
        kinds.includes(heading.kind) ? odds : 0,
      );
    const offRouteOdds = value.value.startsWith(DVLA_DISTRICT)
      ? Infinity
      : sumOdds('otherAddress', 'signOff');
    const routeOdds = sumOdds('pickup', 'dropoff', 'site');
    return {
      ...value,
      odds: {
        pickup: sumOdds('pickup') / (1 + offRouteOdds),
        dropoff: sumOdds('dropoff') / (1 + offRouteOdds),
      },
      heading: findMaxBy(ownMatches, match => match.odds)?.heading,
      previousPostcode: values[index - 1],
      isOffRoute: offRouteOdds > Math.max(1, routeOdds),
      isLetterhead: routeOdds < 1 && value.cell.rowIndex < firstFieldRowIndex,
    };
  });

  // A footer identifies the same postcode in the letterhead as the office.
  const officePostcodes = new Set(
    stops.filter(stop => stop.isOffRoute).map(stop => stop.value),
  );
  return isIssuedAtPickup(page)
    ? stops
    : stops.map(stop =>
        stop.isLetterhead && officePostcodes.has(stop.value)
          ? {...stop, isOffRoute: true}
          : stop,
      );
}

/** Whether the vehicle is at the address in the letterhead, as on a release note. */
export function isIssuedAtPickup(page: JobPage): boolean {
  return filterLabels(page, 'issuerSite').length > 0;
}

function listAddressHeadings(
  page: JobPage,
  firstFieldRowIndex: number,
): Label<JobLabelKind>[] {
  const letterheadRowCount = Math.min(
    firstFieldRowIndex,
    MAX_LETTERHEAD_ROW_COUNT,
  );
  return filterLabels(
    page,
    'pickup',
    'dropoff',
    'site',
    'otherAddress',
    'signOff',
  ).filter(
    label =>
      !isMailHeader(page, label) &&
      !(label.cell.rowIndex < letterheadRowCount && isPartOfName(page, label)),
  );
}

/** As in "Northern Vehicle Delivery". */
function isPartOfName(page: JobPage, {cell, start, end}: Label): boolean {
  return (
    /^[A-Z][\w& ]*[A-Z]$/.test(cell.text.slice(0, start + 1)) &&
    !/[:\d]/.test(cell.text.slice(end)) &&
    !findLeadingCaption(page, cell)
  );
}
