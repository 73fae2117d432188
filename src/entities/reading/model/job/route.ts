import type {Reading} from '../candidate';
import type {Span} from '../layout/span';
import {type Evidence, rankField} from '../ranking';
import {readAddress} from './addressLines';
import {chooseRoute, type Route} from './chooseRoute';
import type {JobPage} from './jobVocabulary';
import {createEvidence, type Occurrence} from './occurrence';
import {describeStops, type Role, type Stop} from './stops';

const OPPOSITE_ROLES: Record<Role, Role> = {
  pickup: 'dropoff',
  dropoff: 'pickup',
};
/** The odds of an address without a heading, when it is needed to complete the route. */
const INFERRED_ODDS = 2;
const RUNNER_UP_ODDS = 0.3;
const SINGLE_ADDRESS_ODDS = 20;
const LETTERHEAD_ODDS = 4;

/**
 * Reads the pickup and the drop-off. If neither is identified, offers the stops as `postcode`.
 * `firstField` is the first registration, VIN or code, if the page has one.
 */
export function readRoute(
  page: JobPage,
  postcodes: readonly Occurrence[],
  firstField: Span | undefined,
): Reading {
  const stops = describeStops(page, postcodes, firstField);
  const route = chooseRoute(page, stops, firstField !== undefined);

  function listEvidence(getOdds: (stop: Stop) => number): Evidence<string>[] {
    return stops
      .filter(stop => getOdds(stop) > 0)
      .flatMap(stop => {
        const address = readAddress(page, stop);
        return createEvidence(stop, getOdds(stop) * stop.validity).map(
          evidence => ({
            ...evidence,
            address: {...address, postcode: evidence.value},
          }),
        );
      });
  }

  if (!route.pickup && !route.dropoff) {
    return rankField('postcode', listEvidence(getSingleAddressOdds));
  }
  return {
    ...rankField(
      'pickupPostcode',
      listEvidence(stop => getRoleOdds(stop, 'pickup', route)),
    ),
    ...rankField(
      'dropoffPostcode',
      listEvidence(stop => getRoleOdds(stop, 'dropoff', route)),
    ),
  };
}

function getSingleAddressOdds({isOffRoute, isLetterhead}: Stop): number {
  if (isOffRoute) {
    return 0;
  }
  return isLetterhead ? LETTERHEAD_ODDS : SINGLE_ADDRESS_ODDS;
}

function getRoleOdds(stop: Stop, role: Role, route: Route): number {
  const oppositeRole = OPPOSITE_ROLES[role];
  const {[role]: chosenStop, [oppositeRole]: oppositeStop} = route;
  if (!chosenStop || stop === oppositeStop) {
    return 0;
  }
  // A heading for the opposite role matters less the better another stop fills that role.
  const conflict =
    chosenStop.odds[oppositeRole] /
    (1 + (oppositeStop?.odds[oppositeRole] ?? 0));
  const chosenOdds = Math.max(
    INFERRED_ODDS,
    chosenStop.odds[role] / (1 + conflict),
  );
  if (stop === chosenStop) {
    return chosenOdds;
  }
  return stop.isOffRoute
    ? 0
    : Math.min(chosenOdds - RUNNER_UP_ODDS, stop.odds[role] + RUNNER_UP_ODDS);
}
