import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { recordings } from '@/storage/schema/recordings';
import { summaries } from '@/storage/schema/summaries';
import { segments } from '@/storage/schema/transcripts';
import { useLibraryQuery } from '@/storage/use-library-query';

import { type SearchGroup, searchLibrary } from './search-library';
import { type SearchListItem, SearchResultRow } from './SearchResultRow';

const PAGE_RECORDING_COUNT = 20;
const TYPING_DEBOUNCE_MS = 150;

function listGroupItems({ recording, matches, hasMoreMatches }: SearchGroup): SearchListItem[] {
  return [
    { type: 'recording', key: recording.id, recording },
    ...matches.map((match, index) => ({
      type: 'match' as const,
      key: `${recording.id}/${index}`,
      recording,
      match,
    })),
    ...(hasMoreMatches
      ? [{ type: 'showAll' as const, key: `${recording.id}/all`, recording }]
      : []),
  ];
}

export function SearchResults({ query: typedQuery }: { query: string }) {
  const insets = useSafeAreaInsets();
  const [query] = useDebounce(typedQuery, TYPING_DEBOUNCE_MS);
  const firstPage = {
    query,
    recordingLimit: PAGE_RECORDING_COUNT,
    expandedIds: new Array<string>(),
  };
  const [extendedSearch, setExtendedSearch] = useState(firstPage);
  const search = extendedSearch.query === query ? extendedSearch : firstPage;

  const results = useLibraryQuery({
    key: ['search', search],
    tables: [recordings, segments, summaries],
    load: async (database) => ({ query, ...(await searchLibrary(database, query, search)) }),
    keepsPreviousData: true,
  });
  if (!results.data) {
    return <QueryFallback query={results} />;
  }
  const { query: resultQuery, groups, hasMoreGroups } = results.data;

  function loadNextPage() {
    if (hasMoreGroups && !results.isFetching) {
      setExtendedSearch({ ...search, recordingLimit: search.recordingLimit * 2 });
    }
  }

  function showAllMatches(recordingId: string) {
    setExtendedSearch({ ...search, expandedIds: [...search.expandedIds, recordingId] });
  }

  if (groups.length === 0 && !hasMoreGroups) {
    return (
      <EmptyState
        icon="search"
        title="No results"
        message="Search covers titles, transcripts and summaries. Check the spelling, or try fewer words."
      />
    );
  }
  return (
    <FlashList
      key={resultQuery}
      data={groups.flatMap(listGroupItems)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => (
        <SearchResultRow item={item} query={resultQuery} onShowAll={showAllMatches} />
      )}
      onEndReached={loadNextPage}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: 12, paddingBottom: insets.bottom }}
    />
  );
}
