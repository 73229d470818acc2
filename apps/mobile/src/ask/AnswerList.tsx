import { FlashList } from '@shopify/flash-list';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Separator } from '@/components/Separator';
import { answers } from '@/storage/schema/answers';
import { recordings } from '@/storage/schema/recordings';
import { useLibraryQuery } from '@/storage/use-library-query';

import { listAnswers } from './answer-rows';
import { AnswerCard } from './AnswerCard';

interface AnswerListProps {
  scopeRecordingId: string | null;
  hasTranscript: boolean;
}

export function AnswerList({ scopeRecordingId, hasTranscript }: AnswerListProps) {
  const query = useLibraryQuery({
    key: ['answers', scopeRecordingId],
    tables: [answers, recordings],
    load: (database) => listAnswers(database, scopeRecordingId),
  });
  if (!query.data) {
    return <QueryFallback query={query} />;
  }

  const newestAnswer = query.data.at(-1);
  if (!newestAnswer) {
    return hasTranscript ? (
      <EmptyState
        icon="ask"
        title="Ask what was said"
        message="Try “What did we decide?” Every answer links to the moment it came from."
      />
    ) : (
      <EmptyState
        icon="ask"
        title="Nothing to ask about yet"
        message="Transcribe a recording, then ask questions about it here."
      />
    );
  }
  return (
    <FlashList
      // Remounting opens the list at the newest question when it is asked and when it is answered.
      key={`${newestAnswer.id}/${newestAnswer.references.length}`}
      initialScrollIndex={query.data.length - 1}
      data={query.data}
      keyExtractor={(answer) => answer.id}
      renderItem={({ item }) => <AnswerCard answer={item} isReloading={query.isFetching} />}
      ItemSeparatorComponent={Separator}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
