import {findMaxBy} from '@/shared/lib/array';
import {getRowDistance} from '../layout/neighbors';
import {MIN_OFFER_ODDS} from '../ranking';
import type {JobPage} from './jobVocabulary';
import {isIssuedAtPickup, type Role, type Stop} from './stops';

export type Route = Partial<Record<Role, Stop>>;

const MIN_INFERRED_VALIDITY = 0.5;
/** In text heights. Addresses in two columns may differ in length by this much. */
const MAX_COLUMN_OFFSET = 4;

/** Assigns the roles by the headings. A role without one goes to the first address that is left. */
export function chooseRoute(
  page: JobPage,
  stops: readonly Stop[],
  hasJobField: boolean,
): Route {
  const {pickup, dropoff} = chooseByHeadings(stops);
  const spareStops = stops.filter(
    stop =>
      !stop.isOffRoute &&
      stop.validity >= MIN_INFERRED_VALIDITY &&
      stop.value !== pickup?.value &&
      stop.value !== dropoff?.value,
  );
  const bodyStops = spareStops.filter(stop => !stop.isLetterhead);
  const [first] = bodyStops;
  const issuer = isIssuedAtPickup(page)
    ? spareStops.find(stop => stop.isLetterhead)
    : undefined;
  if (pickup ?? dropoff) {
    return {pickup: pickup ?? first ?? issuer, dropoff: dropoff ?? first};
  }
  if (issuer && bodyStops.length === 1) {
    return {pickup: issuer, dropoff: first};
  }
  // A page has one letterhead, so two addresses above its fields are the route.
  return chooseByPosition(
    first ? bodyStops : spareStops.slice(-2),
    hasJobField,
  );
}

/** Takes the first two different addresses, left to right or else top to bottom. */
function chooseByPosition(
  [first, ...laterStops]: readonly Stop[],
  hasJobField: boolean,
): Route {
  const second = laterStops.find(stop => stop.value !== first?.value);
  if (!first || !second) {
    return {};
  }
  if (getRowDistance(first.cell, second.cell) > MAX_COLUMN_OFFSET) {
    // Without a vehicle or a code, these are the sender and the recipient of a letter.
    return hasJobField ? {pickup: first, dropoff: second} : {};
  }
  return second.cell.right < first.cell.left
    ? {pickup: second, dropoff: first}
    : {pickup: first, dropoff: second};
}

/** Returns the pair of different stops with the best headings. */
function chooseByHeadings(stops: readonly Stop[]): Route {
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
  const pickupFirst = {pickup, dropoff: findBestStop('dropoff', pickup)};
  const dropoffFirst = {pickup: findBestStop('pickup', dropoff), dropoff};
  return scoreRoute(pickupFirst) >= scoreRoute(dropoffFirst)
    ? pickupFirst
    : dropoffFirst;
}

function scoreRoute({pickup, dropoff}: Route): number {
  return (1 + getOdds(pickup, 'pickup')) * (1 + getOdds(dropoff, 'dropoff'));
}

function getOdds(stop: Stop | undefined, role: Role): number {
  return stop ? stop.odds[role] * stop.validity : 0;
}
