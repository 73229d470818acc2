import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { createHttpAiEngine } from '@/api/http-ai-engine';
import { createJobQueue } from '@/jobs/job-queue';
import { listJobs } from '@/jobs/job-rows';
import { createId } from '@/storage/create-id';
import { openLibrary } from '@/storage/library';
import { insertRecording } from '@/storage/recording-rows';
import type { JobKind } from '@/storage/schema/jobs';
import { requestTranscription } from '@/transcript/request-transcription';
import { listSegments } from '@/transcript/segment-rows';
import { transcriptionJobHandler } from '@/transcript/transcription-job';
import { voiceprintSyncJobHandler } from '@/voiceprints/voiceprint-sync';

import { createFakeNetworkMonitor } from '../mobile/fakes/fake-network-monitor';
import { createNodeFileStore } from '../mobile/node/node-file-store';
import { createNodeSqlite } from '../mobile/node/node-sqlite';

const JOB_HANDLERS = {
  transcription: transcriptionJobHandler,
  voiceprintSync: voiceprintSyncJobHandler,
};
const POLL_INTERVAL_MS = 20;

export type HeadlessApp = Awaited<ReturnType<typeof startHeadlessApp>>;

/** Runs the app's library, job queue and `HttpAiEngine` under Node, in a temporary directory. */
export async function startHeadlessApp(baseUrl: string, token: string) {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'earmark-app-'));
  const fileStore = createNodeFileStore(rootDirectory);
  const library = await openLibrary(
    { fileStore, sqlite: createNodeSqlite(rootDirectory) },
    createId(),
  );
  const { database } = library;
  const aiEngine = createHttpAiEngine({ baseUrl, token });
  const networkMonitor = createFakeNetworkMonitor();
  const queue = createJobQueue({ library, aiEngine, networkMonitor, handlers: JOB_HANDLERS });
  queue.start();

  /** Copies the file at the absolute `sourcePath` into the file store and returns its path there. */
  async function importFile(sourcePath: string): Promise<string> {
    const path = `${createId()}${extname(sourcePath)}`;
    await copyFile(sourcePath, fileStore.getUri(path));
    return path;
  }

  /** Adds a recording with a copy of `audioPath`, queues its transcription and returns its id. */
  async function queueTranscription(audioPath: string, language = 'en'): Promise<string> {
    const filePath = await importFile(audioPath);
    const { id } = await insertRecording(database, {
      filePath,
      source: 'phone',
      durationSec: 0,
      sizeBytes: await fileStore.getSizeBytes(filePath),
      createdAt: new Date(),
    });
    await requestTranscription(database, id, language);
    return id;
  }

  /** Resolves when the job has ended, and rejects with its message if it fails. */
  async function waitForJob(kind: JobKind, subjectId: string): Promise<void> {
    for (;;) {
      const jobs = await listJobs(database);
      const job = jobs.find(
        (candidate) => candidate.kind === kind && candidate.subjectId === subjectId,
      );
      if (!job) {
        return;
      }
      if (job.errorMessage !== null) {
        throw new Error(job.errorMessage);
      }
      await delay(POLL_INTERVAL_MS);
    }
  }

  async function waitForTranscript(recordingId: string) {
    await waitForJob('transcription', recordingId);
    return listSegments(database, recordingId);
  }

  async function closeApp() {
    queue.stop();
    await library.close();
    await rm(rootDirectory, { recursive: true });
  }

  return {
    library,
    aiEngine,
    queue,
    importFile,
    queueTranscription,
    waitForJob,
    waitForTranscript,
    close: closeApp,
  };
}
