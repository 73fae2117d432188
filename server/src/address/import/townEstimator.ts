import {getArea, getPostcodePrefixes} from '../postcodeParts';
import {getNameKey} from '../words';
import type {AddressRecord} from './addressRecord';

/** In practice, one vote from a source outweighs all the votes from those below it. */
const POST_TOWN_WEIGHT = 1e9;
const BUSINESS_WEIGHT = 1e4;
const GAZETTEER_WEIGHT = 1;

/** The total weight of each name, for each postcode prefix. */
type VotesByPrefix = Map<string, Map<string, number>>;

export interface TownDirectory {
  /** Keyed by postcode sector, district and area. */
  townByPrefix: Map<string, string>;
  /** Returns `locality` if it is a town of the same postcode area, and otherwise the estimate. */
  resolveTown(postcodeOrDistrict: string, locality: string): string;
}

/** Royal Mail's post towns are not open data, so every record votes for the town of its district. */
export class TownEstimator {
  private readonly votesByPrefix: VotesByPrefix = new Map();
  /** Excludes the names that only businesses give, because they often give a county. */
  private readonly settlementNames = new Set<string>();

  addRecord(record: AddressRecord): void {
    switch (record.kind) {
      case 'postTown':
        this.addSettlementVote(record.prefix, record.town, POST_TOWN_WEIGHT);
        break;
      case 'operatorSite':
        this.addSettlementVote(
          record.district,
          record.locality,
          BUSINESS_WEIGHT,
        );
        break;
      case 'auction':
      case 'business':
        this.addVote(record.district, record.locality, BUSINESS_WEIGHT);
        break;
      case 'locality':
        this.addSettlementVote(record.district, record.name, GAZETTEER_WEIGHT);
        break;
      default:
        this.addSettlementVote(
          record.district,
          record.locality,
          GAZETTEER_WEIGHT,
        );
    }
  }

  createDirectory(): TownDirectory {
    const townByPrefix = this.electTowns();
    const getAreaKey = (prefix: string, town: string): string =>
      `${getArea(prefix)} ${getNameKey(town)}`;
    const townByAreaKey = new Map(
      [...townByPrefix].map(([prefix, town]) => [
        getAreaKey(prefix, town),
        town,
      ]),
    );

    return {
      townByPrefix,
      resolveTown: (postcodeOrDistrict, locality) =>
        townByAreaKey.get(getAreaKey(postcodeOrDistrict, locality)) ??
        getPostcodePrefixes(postcodeOrDistrict)
          .map(prefix => townByPrefix.get(prefix))
          .find(Boolean) ??
        locality,
    };
  }

  private addSettlementVote(
    prefix: string,
    name: string,
    weight: number,
  ): void {
    this.settlementNames.add(name);
    this.addVote(prefix, name, weight);
  }

  private addVote(prefix: string, name: string, weight: number): void {
    if (name === '') {
      return;
    }
    for (const enclosingPrefix of getPostcodePrefixes(prefix)) {
      addWeight(this.votesByPrefix, enclosingPrefix, name, weight);
    }
  }

  private electTowns(): Map<string, string> {
    const votesByPrefix = this.countSettlementVotes();
    const townByPrefix = new Map<string, string>();
    for (const [prefix, votes] of votesByPrefix) {
      const getAreaWeight = (town: string): number =>
        votesByPrefix.get(getArea(prefix))?.get(town) ?? 0;
      const [winner] = [...votes].sort(
        ([first, firstWeight], [second, secondWeight]) =>
          secondWeight - firstWeight ||
          getAreaWeight(second) - getAreaWeight(first),
      );
      if (winner) {
        townByPrefix.set(prefix, winner[0]);
      }
    }
    return townByPrefix;
  }

  /** Adds up the spellings of each settlement, and drops the votes for any other name. */
  private countSettlementVotes(): VotesByPrefix {
    const settlementByKey = new Map(
      [...this.settlementNames].map(name => [getNameKey(name), name]),
    );
    const settlementVotes: VotesByPrefix = new Map();
    for (const [prefix, votes] of this.votesByPrefix) {
      for (const [name, weight] of votes) {
        const settlement = settlementByKey.get(getNameKey(name));
        if (settlement) {
          addWeight(settlementVotes, prefix, settlement, weight);
        }
      }
    }
    return settlementVotes;
  }
}

function addWeight(
  votesByPrefix: VotesByPrefix,
  prefix: string,
  name: string,
  weight: number,
): void {
  const votes = votesByPrefix.get(prefix) ?? new Map<string, number>();
  votesByPrefix.set(prefix, votes.set(name, (votes.get(name) ?? 0) + weight));
}
