import { SUMMARY_TEMPLATES } from '@earmark/contract/summaries';
import { z } from 'zod';

import { buildNodeTree } from '@/mind-map/mind-map-rows';
import { mindMapNodes, mindMaps } from '@/storage/schema/mind-maps';
import { chapters, suggestedTitles } from '@/storage/schema/outlines';
import { bookmarks, playbackPositions, waveforms } from '@/storage/schema/recordings';
import { actionItems, summaries } from '@/storage/schema/summaries';
import { segments, speakerSamples } from '@/storage/schema/transcripts';

import { dateSchema } from './library-records';

/** The tables whose rows belong to one recording. A table follows the tables that it references. */
export const CONTENT_TABLES = {
  waveforms,
  bookmarks,
  playbackPositions,
  segments,
  speakerSamples,
  summaries,
  actionItems,
  mindMaps,
  mindMapNodes,
  suggestedTitles,
  chapters,
};

const segmentSchema = z.object({
  id: z.uuid(),
  position: z.int(),
  startMs: z.number().nonnegative(),
  endMs: z.number().nonnegative(),
  speakerLabel: z.string(),
  voiceprintId: z.uuid().nullable(),
  text: z.string(),
  translatedText: z.string().nullable(),
  edited: z.boolean(),
});

const speakerSampleSchema = z.object({
  id: z.uuid(),
  speakerLabel: z.string(),
  /** The name of an archive entry. */
  samplePath: z.string(),
  sampleSec: z.number(),
});

const summarySchema = z.object({
  id: z.uuid(),
  template: z.enum(SUMMARY_TEMPLATES),
  body: z.string(),
  keyPoints: z.array(z.string()),
  itemStartTimesMs: z.array(z.number().nullable()),
  generatedAt: dateSchema,
  transcriptVersion: z.int(),
});

const actionItemSchema = z.object({
  id: z.uuid(),
  summaryId: z.uuid().nullable(),
  text: z.string(),
  originalText: z.string(),
  done: z.boolean(),
  assigneeName: z.string().nullable(),
  dueDate: z.iso.date().nullable(),
  startMs: z.number().nullable(),
  isChangedByUser: z.boolean(),
  isDeleted: z.boolean(),
});

const mindMapNodeSchema = z.object({
  id: z.uuid(),
  parentId: z.uuid().nullable(),
  label: z.string(),
  order: z.int(),
  startMs: z.number().nullable(),
});

/** One recording's rows of `CONTENT_TABLES`, without their `recordingId` and `searchText`. */
export const contentRecordsSchema = z
  .object({
    waveforms: z.array(z.object({ peaks: z.array(z.number()) })).max(1),
    bookmarks: z.array(z.object({ id: z.uuid(), positionMs: z.number() })),
    playbackPositions: z.array(z.object({ positionMs: z.number() })).max(1),
    segments: z.array(segmentSchema),
    speakerSamples: z.array(speakerSampleSchema),
    summaries: z.array(summarySchema).max(1),
    actionItems: z.array(actionItemSchema),
    mindMaps: z.array(z.object({ transcriptVersion: z.int() })).max(1),
    mindMapNodes: z.array(mindMapNodeSchema),
    suggestedTitles: z.array(z.object({ title: z.string() })).max(1),
    chapters: z.array(z.object({ id: z.uuid(), title: z.string(), startMs: z.number() })),
  })
  .check(({ value: records }) => {
    if (records.mindMaps.length > 0) {
      // Throws unless the nodes form one tree.
      buildNodeTree(records.mindMapNodes.map((node) => ({ ...node, recordingId: '' })));
    }
  });
export type ContentRecords = z.infer<typeof contentRecordsSchema>;

export const CONTENT_TABLE_KEYS = contentRecordsSchema.keyof().options;

export function getContentEntryName(recordingId: string): string {
  return `records/${recordingId}.json`;
}
