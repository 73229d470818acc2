import type { Capabilities } from '@earmark/contract/capabilities';
import type { AcceptedJob, JobState } from '@earmark/contract/jobs';
import type { EnrolledVoiceprint } from '@earmark/contract/voiceprints';

import type { AiEngine } from '@/api/ai-engine';
import type { NetworkMonitor } from '@/platform/network-monitor';
import { createId } from '@/storage/create-id';

import {
  createFakeAnswer,
  createFakeMindMap,
  createFakeOutline,
  createFakeSummary,
  createFakeTranscription,
} from './fake-ai-engine-results';
import { createFakeLiveServer, type FakeLiveServer } from './fake-live-server';
import { assertOnline } from './fake-network-monitor';
import { createRefusal } from './refusal';

const FAKE_CAPABILITIES: Capabilities = {
  transcriptionLanguages: ['en', 'de', 'es'],
  translationPairs: [
    { src: 'en', dst: 'es' },
    { src: 'es', dst: 'en' },
    { src: 'en', dst: 'de' },
    { src: 'de', dst: 'en' },
  ],
};

export interface FakeAiEngine extends AiEngine {
  /** Makes a text generation answer with a job to poll. */
  defersTextResults: boolean;
  /** Keeps every job at `processing`. */
  holdsJobs: boolean;
  /** The jobs that have been neither confirmed nor cancelled. */
  jobsById: Map<string, JobState>;
  voiceprintsById: Map<string, EnrolledVoiceprint>;
  liveServer: FakeLiveServer;
}

/** Returns canned results from memory. Every call fails as unreachable while the phone is offline. */
export function createFakeAiEngine(networkMonitor: NetworkMonitor): FakeAiEngine {
  const jobsById = new Map<string, JobState>();
  const voiceprintsById = new Map<string, EnrolledVoiceprint>();
  const liveServer = createFakeLiveServer();

  function requireNetwork<Parameters extends unknown[], Result>(
    handleCall: (...parameters: Parameters) => Result,
  ) {
    return async (...parameters: Parameters) => {
      assertOnline(networkMonitor);
      return handleCall(...parameters);
    };
  }

  function createJob(resultFields: Partial<JobState>): AcceptedJob {
    const jobId = createId();
    jobsById.set(jobId, { status: 'done', progressPercent: 100, ...resultFields });
    return { jobId };
  }

  function createTextGeneration<Request, Result>(createResult: (request: Request) => Result) {
    return requireNetwork((request: Request) => {
      const result = createResult(request);
      return engine.defersTextResults ? createJob({ result }) : result;
    });
  }

  const engine: FakeAiEngine = {
    defersTextResults: false,
    holdsJobs: false,
    jobsById,
    voiceprintsById,
    liveServer,
    getCapabilities: requireNetwork(() => FAKE_CAPABILITIES),
    submitTranscription: requireNetwork(() => {
      const [firstVoiceprint] = voiceprintsById.values();
      return createJob(createFakeTranscription(firstVoiceprint));
    }),
    deleteUpload: requireNetwork(() => undefined),
    getJob: requireNetwork((jobId: string): JobState => {
      const state = jobsById.get(jobId);
      if (!state) {
        throw createRefusal(404, 'not_found');
      }
      return engine.holdsJobs ? { status: 'processing', progressPercent: 40 } : state;
    }),
    deleteJob: requireNetwork((jobId: string) => {
      jobsById.delete(jobId);
    }),
    listVoiceprints: requireNetwork(() => [...voiceprintsById.values()]),
    enrolVoiceprint: requireNetwork(({ id, name }: { id: string; name: string }) => {
      const voiceprint = { id, name, sampleSec: 20, createdAt: new Date().toISOString() };
      voiceprintsById.set(id, voiceprint);
      return voiceprint;
    }),
    deleteVoiceprint: requireNetwork((voiceprintId: string) => {
      voiceprintsById.delete(voiceprintId);
    }),
    generateSummary: createTextGeneration(createFakeSummary),
    generateMindMap: createTextGeneration(createFakeMindMap),
    generateOutline: createTextGeneration(createFakeOutline),
    answerQuestion: createTextGeneration(createFakeAnswer),
    openLiveSession: liveServer.openLiveSession,
  };
  return engine;
}
