import {type Address, formatAddress} from '@/entities/address/model/address';
import type {SavedLocation} from '@/entities/address/model/savedLocation';
import {listSavedLocations} from '@/entities/address/model/savedLocationRepository';
import type {Job} from '@/entities/job/model/job';
import {listJobs} from '@/entities/job/model/jobSearch';
import type {Database} from '@/shared/db/database';
import {dedupeBy} from '@/shared/lib/array';

/** About six weeks of work. The bound keeps opening the form independent of the log's size. */
const RECENT_JOB_COUNT = 100;

/** What the form offers from earlier jobs. Lists are newest first unless stated otherwise. */
export interface RecentValues {
  lastJob: Job | undefined;
  lastDropoff: Address | null;
  coordinatorNames: string[];
  clientNames: string[];
  addresses: Address[];
  /** Most used first. */
  savedLocations: SavedLocation[];
}

export async function loadRecentValues(
  database: Database,
): Promise<RecentValues> {
  const [jobs, savedLocations] = await Promise.all([
    listJobs(database, {limit: RECENT_JOB_COUNT}),
    listSavedLocations(database),
  ]);
  const addresses = jobs
    .flatMap(job => [job.dropoff, job.pickup])
    .filter(address => address !== null);

  return {
    lastJob: jobs[0],
    lastDropoff:
      jobs.find(job => job.dropoff && job.status !== 'cancelled')?.dropoff ??
      null,
    coordinatorNames: listDistinctNames(jobs.map(job => job.coordinatorName)),
    clientNames: listDistinctNames(jobs.map(job => job.clientName)),
    addresses: dedupeBy(addresses, formatAddress),
    savedLocations: sortByUsage(savedLocations, addresses),
  };
}

function listDistinctNames(names: readonly string[]): string[] {
  return dedupeBy(names.filter(Boolean), name => name.toLowerCase());
}

function sortByUsage(
  locations: readonly SavedLocation[],
  usedAddresses: readonly Address[],
): SavedLocation[] {
  const useCounts = new Map<string | null, number>();
  for (const {savedLocationId} of usedAddresses) {
    useCounts.set(savedLocationId, (useCounts.get(savedLocationId) ?? 0) + 1);
  }
  return [...locations].sort(
    (first, second) =>
      (useCounts.get(second.id) ?? 0) - (useCounts.get(first.id) ?? 0),
  );
}
