import { answerJobHandler } from '@/ask/answer-job';
import type { JobHandlers } from '@/jobs/job-handler';
import { mindMapJobHandler } from '@/mind-map/mind-map-job';
import { outlineJobHandler } from '@/outline/outline-job';
import { summaryJobHandler } from '@/summary/summary-job';
import { transcriptionJobHandler } from '@/transcript/transcription-job';
import { voiceprintSyncJobHandler } from '@/voiceprints/voiceprint-sync';

export const JOB_HANDLERS: Required<JobHandlers> = {
  answer: answerJobHandler,
  mindMap: mindMapJobHandler,
  outline: outlineJobHandler,
  summary: summaryJobHandler,
  transcription: transcriptionJobHandler,
  voiceprintSync: voiceprintSyncJobHandler,
};
