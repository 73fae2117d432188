import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import type {Database} from '@/shared/db/database';
import {CorruptDatabaseError} from '@/shared/db/errors';
import {
  DATABASE_QUERY_KEY,
  DatabaseContext,
} from '@/shared/db/useDatabaseQuery';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // SQLite is the source of truth: a result is kept only while a screen observes it.
        gcTime: 0,
        staleTime: Infinity,
        networkMode: 'always',
        retry: false,
        throwOnError: error => error instanceof CorruptDatabaseError,
      },
      mutations: {gcTime: 0, networkMode: 'always'},
    },
  });
}

async function refetchDatabaseQueries(queryClient: QueryClient): Promise<void> {
  const filter = {queryKey: [DATABASE_QUERY_KEY]};
  // Invalidation alone would reuse a first fetch that started before the commit.
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

interface DatabaseProviderProps {
  database: Database;
  children: ReactNode;
}

export function DatabaseProvider({
  database,
  children,
}: DatabaseProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => database.subscribe(() => refetchDatabaseQueries(queryClient)),
    [database, queryClient],
  );

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
