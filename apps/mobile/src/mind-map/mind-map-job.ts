import { mindMapResponseSchema } from '@earmark/contract/mind-maps';

import { readTranscriptSnapshot } from '@/generation/transcript-snapshot';
import type { JobHandler } from '@/jobs/job-handler';
import { enqueueJob } from '@/jobs/job-rows';
import type { Database } from '@/storage/database';

import { saveMindMap } from './mind-map-rows';

export function requestMindMap(database: Database, recordingId: string): Promise<void> {
  return enqueueJob(database, { kind: 'mindMap', subjectId: recordingId, recordingId });
}

export const mindMapJobHandler: JobHandler = {
  async run({ job, library, aiEngine, signal, requestResult, commitResult }) {
    const snapshot = await readTranscriptSnapshot(library.database, job.subjectId);
    const { recording, transcript } = snapshot;
    const mindMap = await requestResult({
      schema: mindMapResponseSchema,
      inputVersion: recording.transcriptVersion,
      submit: () => aiEngine.generateMindMap({ ...transcript, title: recording.title }, signal),
    });
    await commitResult((transaction) => saveMindMap(transaction, snapshot, mindMap));
  },
};
