import { useState } from 'react';

import { CloseButton } from '@/components/CloseButton';
import { Pill } from '@/components/Pill';
import { PillRow } from '@/components/PillRow';
import { Screen } from '@/components/Screen';
import { SheetScreen } from '@/components/SheetScreen';
import { recordings } from '@/storage/schema/recordings';
import { useLibrary } from '@/storage/use-library';
import { useLibraryQuery } from '@/storage/use-library-query';

import { askQuestion } from './answer-job';
import { AnswerList } from './AnswerList';
import { QuestionBox } from './QuestionBox';
import { countTranscriptsInScope } from './segment-store';

/** With a `recordingId`, a sheet in which the user chooses between that recording and all recordings. */
export function AskScreen({ recordingId }: { recordingId?: string }) {
  const { database } = useLibrary();
  const [scopeRecordingId, setScopeRecordingId] = useState(recordingId ?? null);
  const { data: transcriptCount } = useLibraryQuery({
    key: ['transcriptCount', scopeRecordingId],
    tables: [recordings],
    load: () => countTranscriptsInScope(database, scopeRecordingId),
  });
  const hasTranscript = transcriptCount !== 0;

  const answerList = (
    <AnswerList scopeRecordingId={scopeRecordingId} hasTranscript={hasTranscript} />
  );
  const questionBox = (
    <QuestionBox
      disabled={!hasTranscript}
      onAsk={(question) => askQuestion(database, question, scopeRecordingId)}
    />
  );

  if (recordingId === undefined) {
    return (
      <Screen title="Ask" scrollable={false} footer={questionBox}>
        {answerList}
      </Screen>
    );
  }
  return (
    <SheetScreen title="Ask" left={<CloseButton />} footer={questionBox}>
      <PillRow role="tablist">
        <Pill
          role="tab"
          title="This recording"
          selected={scopeRecordingId !== null}
          onPress={() => setScopeRecordingId(recordingId)}
        />
        <Pill
          role="tab"
          title="All recordings"
          selected={scopeRecordingId === null}
          onPress={() => setScopeRecordingId(null)}
        />
      </PillRow>
      {answerList}
    </SheetScreen>
  );
}
