import {sumBy} from '@/shared/lib/array';
import {findMaxBy} from '../findMaxBy';
import {filterLabels, type Label} from '../labels/labeledPage';
import {matchSections} from '../labels/sections';
import {getSpanText, indexByCell, type Span} from '../layout/span';
import type {JobLabelKind, JobPage} from './jobVocabulary';
import {getQuality, type Occurrence} from './occurrences';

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
const MAIL_HEADER_ROW_OFFSETS = [-2, -1, 1, 2];

/** `firstFieldRowIndex` is the row of the first registration, VIN or code, if the page has one. */
export function describeStops(
  page: JobPage,
  postcodes: readonly Occurrence[],
  firstFieldRowIndex: number,
): Stop[] {
  const values = postcodes.map(postcode => ({
    ...postcode,
    validity: Math.min(1, getQuality(postcode) / VALID_QUALITY),
  }));
  const matches = matchSections(listAddressHeadings(page), values);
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
  const hasIssuerSite = filterLabels(page, 'issuerSite').length > 0;
  return stops.map(stop =>
    stop.isLetterhead && !hasIssuerSite && officePostcodes.has(stop.value)
      ? {...stop, isOffRoute: true}
      : stop,
  );
}

/** Leaves out the From and To of an e-mail header. */
function listAddressHeadings(page: JobPage): Label<JobLabelKind>[] {
  const mailHeaderRows = new Set(
    filterLabels(page, 'mailHeader')
      .filter(label => label.start === 0)
      .map(label => label.cell.rowIndex),
  );
  return filterLabels(
    page,
    'pickup',
    'dropoff',
    'site',
    'otherAddress',
    'signOff',
  ).filter(label => {
    const {text, rowIndex} = label.cell;
    const isMailHeader =
      label.start === 0 &&
      /^(?:from|to)$/i.test(getSpanText(label)) &&
      (text.includes('@') ||
        (!/\d/.test(text) &&
          MAIL_HEADER_ROW_OFFSETS.some(offset =>
            mailHeaderRows.has(rowIndex + offset),
          )));
    return !isMailHeader;
  });
}
