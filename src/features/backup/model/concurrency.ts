import pLimit from 'p-limit';

/** Three full parts cross a 400 kbit/s link within the 10 s timeout. */
export const MAX_CONCURRENCY = 3;

/** After a failure, starts no more items and waits for the running ones, so that none outlives the call. */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(MAX_CONCURRENCY);
  const errors: unknown[] = [];
  const results: Result[] = [];
  await limit.map(items, async (item, index) => {
    try {
      if (errors.length === 0) {
        results[index] = await mapItem(item);
      }
    } catch (error) {
      errors.push(error);
    }
  });
  if (errors.length > 0) {
    throw errors[0];
  }
  return results;
}
