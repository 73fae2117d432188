import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {Database} from './database';

export const [DatabaseContext, useDatabase] =
  createRequiredContext<Database>('Database');

/** Every query whose key starts with this is refetched after each commit. */
export const DATABASE_QUERY_KEY = 'database';

/** Reads from the database, and reads again after each commit. `key` identifies `read` and its inputs. */
export function useDatabaseQuery<Data>(
  key: readonly unknown[],
  read: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => read(database),
  });
}
