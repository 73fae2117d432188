import {sumBy} from '@/shared/lib/array';
import type {Reading} from '../candidate';
import {findMaxBy} from '../findMaxBy';
import {filterLabels} from '../labels/labeledPage';
import {type Evidence, MIN_OFFER_ODDS, rankField} from '../ranking';
import {readAddress} from './addressLines';
import type {JobPage} from './jobVocabulary';
import {createEvidence} from './occurrences';
import type {Role, Stop} from './stops';

const OPPOSITE_ROLES: Record<Role, Role> = {
  pickup: 'dropoff',
  dropoff: 'pickup',
};
/** The odds of an address without a heading, when it is needed to complete the route. */
const INFERRED_ODDS = 2;
const RUNNER_UP_ODDS = 0.15;
const SINGLE_ADDRESS_ODDS = 20;
const LETTERHEAD_FACTOR = 0.2;
const MIN_INFERRED_VALIDITY = 0.5;

/** Decides which stop is the pickup and which the drop-off. If neither is known, offers them as `postcode`. */
export function readRoute(page: JobPage, stops: readonly Stop[]): Reading {
  const route = chooseRoute(page, stops);

  function listEvidence(getOdds: (stop: Stop) => number): Evidence<string>[] {
    return stops.flatMap(stop =>
      createEvidence(stop, getOdds(stop) * stop.validity).map(evidence => ({
        ...evidence,
        address: {...readAddress(page, stop), postcode: evidence.value},
      })),
    );
  }

  function listRoleEvidence(role: Role): Evidence<string>[] {
    const chosen = route[role];
    const opposite = route[OPPOSITE_ROLES[role]];
    if (!chosen) {
      return [];
    }
    return listEvidence(stop => {
      if (stop === chosen) {
        // A heading for the opposite role matters less the better another stop fills that role.
        const conflict =
          stop.odds[OPPOSITE_ROLES[role]] /
          (1 + (opposite?.odds[OPPOSITE_ROLES[role]] ?? 0));
        return Math.max(INFERRED_ODDS, stop.odds[role] / (1 + conflict));
      }
      return stop === opposite || stop.isOffRoute
        ? 0
        : Math.min(
            Math.max(RUNNER_UP_ODDS, stop.odds[role]),
            Math.max(RUNNER_UP_ODDS, chosen.odds[role]),
          );
    });
  }

  if (route.pickup ?? route.dropoff) {
    return {
      ...rankField('pickupPostcode', listRoleEvidence('pickup')),
      ...rankField('dropoffPostcode', listRoleEvidence('dropoff')),
    };
  }
  return rankField(
    'postcode',
    listEvidence(stop =>
      stop.isOffRoute
        ? 0
        : SINGLE_ADDRESS_ODDS * (stop.isLetterhead ? LETTERHEAD_FACTOR : 1),
    ),
  );
}

function chooseRoute(
  page: JobPage,
  stops: readonly Stop[],
): Partial<Record<Role, Stop>> {
  const {pickup, dropoff} = chooseHeadedStops(stops);
  const spareStops = stops.filter(
    stop =>
      !stop.isOffRoute &&
      stop.validity >= MIN_INFERRED_VALIDITY &&
      stop.value !== pickup?.value &&
      stop.value !== dropoff?.value,
  );
  const [first, ...laterStops] = spareStops.filter(stop => !stop.isLetterhead);
  const issuerSite =
    filterLabels(page, 'issuerSite').length > 0
      ? spareStops.find(stop => stop.isLetterhead)
      : undefined;
  if (pickup ?? dropoff) {
    return {pickup: pickup ?? first ?? issuerSite, dropoff: dropoff ?? first};
  }
  const second = laterStops.find(stop => stop.value !== first?.value);
  if (second) {
    return {pickup: first, dropoff: second};
  }
  return issuerSite && first ? {pickup: issuerSite, dropoff: first} : {};
}

/** Returns the pair of different stops with the best headings. */
function chooseHeadedStops(
  stops: readonly Stop[],
): Partial<Record<Role, Stop>> {
  function getOdds(stop: Stop | undefined, role: Role): number {
    return stop ? stop.odds[role] * stop.validity : 0;
  }
  function findBestStop(role: Role, excludedStop?: Stop): Stop | undefined {
    return findMaxBy(
      stops.filter(
        stop => stop !== excludedStop && getOdds(stop, role) >= MIN_OFFER_ODDS,
      ),
      stop => getOdds(stop, role),
    );
  }
  const pickup = findBestStop('pickup');
  const dropoff = findBestStop('dropoff');
  const routes = [
    {pickup, dropoff: findBestStop('dropoff', pickup)},
    {pickup: findBestStop('pickup', dropoff), dropoff},
  ];
  return (
    findMaxBy(routes, route =>
      sumBy(Object.values(OPPOSITE_ROLES), role =>
        Math.log1p(getOdds(route[role], role)),
      ),
    ) ?? {}
  );
}
