import {
  keepPreviousData,
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { Database } from './database';
import type { Library } from './library';
import { useLibrary } from './use-library';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames?: string[] };
  }
}

interface LibraryQuery<Data> {
  /** Identifies the result: a name followed by every argument of `load`. */
  key: unknown[];
  /** The tables that `load` reads. A write to any of them loads the result again. */
  tables: Table[];
  /** Resolves to null, never undefined, when there is no result. */
  load: (database: Database) => Promise<Data>;
  /** Shows the previous key's result while the next one loads. */
  keepsPreviousData?: boolean;
}

/** Reads from the library and stays current. This is how every screen reads SQLite. */
export function useLibraryQuery<Data>({
  key,
  tables,
  load,
  keepsPreviousData,
}: LibraryQuery<Data>): UseQueryResult<Data> {
  const { database } = useLibrary();
  return useQuery({
    queryKey: key,
    queryFn: () => load(database),
    meta: { tableNames: tables.map((table) => getTableName(table)) },
    ...(keepsPreviousData && { placeholderData: keepPreviousData }),
    staleTime: Infinity,
  });
}

/** Reloads the queries whose tables change, until the returned function is called. */
export function reloadQueriesOnChange(library: Library, queryClient: QueryClient): () => void {
  return library.subscribeToChanges((changedTableNames) => {
    const filters: Parameters<QueryClient['cancelQueries']>[0] = {
      predicate: (query) =>
        query.meta?.tableNames?.some((name) => changedTableNames.has(name)) ?? false,
    };
    // Invalidation alone would keep a first load that read its rows before this write.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  });
}
