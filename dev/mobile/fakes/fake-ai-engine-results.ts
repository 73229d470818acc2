import {
  ANSWER_NOT_FOUND_TEXT,
  type AskRequest,
  type AskResponse,
} from '@earmark/contract/answers';
import { escapeMarkdown } from '@earmark/contract/markdown';
import type { MindMapRequest, MindMapResponse } from '@earmark/contract/mind-maps';
import type { OutlineResponse } from '@earmark/contract/outlines';
import type { SourceSegment, SourceTranscript } from '@earmark/contract/segments';
import type { SummaryRequest, SummaryResponse } from '@earmark/contract/summaries';
import type { TranscribedSegment, TranscriptionResult } from '@earmark/contract/transcripts';
import type { EnrolledVoiceprint } from '@earmark/contract/voiceprints';

import { createId } from '@/storage/create-id';

const SEGMENT_INTERVAL_MS = 15_000;

export const FAKE_SEGMENTS: TranscribedSegment[] = [
  'Welcome to the launch review for the new Acme headset.',
  'The budget for the launch is 40,000 dollars.',
  'We decided to ship the headset in March.',
  'I will send the revised schedule on Friday.',
].map((text, index) => ({
  startMs: index * SEGMENT_INTERVAL_MS,
  endMs: (index + 1) * SEGMENT_INTERVAL_MS - 1_000,
  speakerLabel: `Speaker ${(index % 2) + 1}`,
  voiceprintId: null,
  text,
}));

/** Returns `FAKE_SEGMENTS`. The first speaker takes the name of `voiceprint`, if one is given. */
export function createFakeTranscription(voiceprint?: EnrolledVoiceprint): TranscriptionResult {
  const segments = FAKE_SEGMENTS.map((segment) =>
    voiceprint && segment.speakerLabel === 'Speaker 1'
      ? { ...segment, speakerLabel: voiceprint.name, voiceprintId: voiceprint.id }
      : segment,
  );
  const unnamedLabels = segments
    .filter(({ voiceprintId }) => voiceprintId === null)
    .map(({ speakerLabel }) => speakerLabel);
  return {
    segments,
    durationMs: segments.length * SEGMENT_INTERVAL_MS,
    waveformPeaks: Array.from({ length: 120 }, (_, index) => 20 + ((index * 37) % 60)),
    speakerSamples: Array.from(new Set(unnamedLabels), (speakerLabel) => ({
      speakerLabel,
      sampleSec: 20,
      audioBase64: btoa(`Voice of ${speakerLabel}`),
    })),
  };
}

function citeSegment({ id, text }: SourceSegment) {
  return { text, segmentIds: [id] };
}

export function createFakeSummary({ segments }: SummaryRequest): SummaryResponse {
  const lineReferences = segments.slice(0, 3).map(citeSegment);
  const keyPoints = lineReferences.map(({ text }) => text);
  return {
    body: ['## Key points', '', ...keyPoints.map((text) => `- ${escapeMarkdown(text)}`)].join('\n'),
    keyPoints,
    actionItems: segments.filter(({ text }) => /\b(will|I'll)\b/.test(text)).map(citeSegment),
    lineReferences,
  };
}

export function createFakeMindMap({ title, segments }: MindMapRequest): MindMapResponse {
  const root = { id: createId(), parentId: null, label: title, order: 0 };
  const speakerLabels = new Set(segments.map(({ speakerLabel }) => speakerLabel));
  const descendants = [...speakerLabels].flatMap((label, speakerIndex) => {
    const branch = { id: createId(), parentId: root.id, label, order: speakerIndex };
    const leaves = segments
      .filter(({ speakerLabel }) => speakerLabel === label)
      .map(({ id, text }, order) => ({
        id: createId(),
        parentId: branch.id,
        label: text,
        order,
        segmentId: id,
      }));
    return [branch, ...leaves];
  });
  return { nodes: [root, ...descendants] };
}

function getFirstWords(text: string): string {
  return text.split(' ').slice(0, 5).join(' ');
}

export function createFakeOutline({ segments }: SourceTranscript): OutlineResponse {
  const chapters = segments
    .filter((_, index) => index % 2 === 0)
    .map(({ id, startMs, text }) => ({ title: getFirstWords(text), segmentId: id, startMs }));
  return { suggestedTitle: chapters[0]?.title ?? null, chapters };
}

export function createFakeAnswer({ segments: [segment] }: AskRequest): AskResponse {
  if (!segment) {
    return { text: ANSWER_NOT_FOUND_TEXT, references: [] };
  }
  const { id: segmentId, recordingId, startMs, text } = segment;
  return { text: `${text} [1]`, references: [{ recordingId, segmentId, startMs }] };
}
