import { MAX_SEGMENT_TEXT_LENGTH } from '@earmark/contract/limits';
import { createNameSchema } from '@earmark/contract/text-fields';
import { speakerNameSchema } from '@earmark/contract/voiceprints';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/storage/database';
import { segments, speakerSamples } from '@/storage/schema/transcripts';
import { isSameName } from '@/voiceprints/speaker-names';

import {
  getSegmentSearchText,
  incrementTranscriptVersion,
  type TranscriptSegment,
} from './segment-rows';
import { matchSpeakerSample } from './speaker-samples';

export const segmentEditSchema = z.object({
  text: createNameSchema('Enter what was said.', MAX_SEGMENT_TEXT_LENGTH),
  translatedText: createNameSchema('Enter the translation.', MAX_SEGMENT_TEXT_LENGTH).nullable(),
  speakerLabel: speakerNameSchema,
});
export type SegmentEdit = z.infer<typeof segmentEditSchema>;

export type SegmentText = Pick<TranscriptSegment, 'id' | 'text' | 'translatedText'>;

/** Returns the speaker of the recording whose label is `name` apart from case, or a new speaker. */
async function resolveSpeaker(database: Database, recordingId: string, name: string) {
  const speakers = await database
    .selectDistinct({ speakerLabel: segments.speakerLabel, voiceprintId: segments.voiceprintId })
    .from(segments)
    .where(eq(segments.recordingId, recordingId));
  const speaker = speakers.find(({ speakerLabel }) => isSameName(speakerLabel, name));
  return speaker ?? { speakerLabel: name, voiceprintId: null };
}

/** Saves the text of any number of a recording's segments as one edit. */
export async function saveSegmentTexts(
  database: Database,
  recordingId: string,
  segmentTexts: SegmentText[],
): Promise<void> {
  const changes = segmentTexts.map(({ id, text, translatedText }) => ({
    id,
    text,
    translatedText,
    searchText: getSegmentSearchText({ text, translatedText }),
  }));
  await database.transaction(async (transaction) => {
    await transaction
      .update(segments)
      .set({
        text: sql`change.value ->> 'text'`,
        translatedText: sql`change.value ->> 'translatedText'`,
        searchText: sql`change.value ->> 'searchText'`,
        edited: true,
      })
      .from(sql`json_each(${JSON.stringify(changes)}) as change`)
      .where(eq(segments.id, sql`change.value ->> 'id'`));
    await incrementTranscriptVersion(transaction, recordingId);
  });
}

/** Applies an edit that `segmentEditSchema` has validated. Does nothing if it changes nothing. */
export async function editSegment(
  database: Database,
  segment: TranscriptSegment,
  { text, translatedText, speakerLabel }: SegmentEdit,
): Promise<void> {
  const { id, recordingId } = segment;
  await database.transaction(async (transaction) => {
    const speaker = await resolveSpeaker(transaction, recordingId, speakerLabel);
    const isUnchanged =
      text === segment.text &&
      translatedText === segment.translatedText &&
      speaker.speakerLabel === segment.speakerLabel;
    if (!isUnchanged) {
      await transaction.update(segments).set(speaker).where(eq(segments.id, id));
      await saveSegmentTexts(transaction, recordingId, [{ id, text, translatedText }]);
    }
  });
}

/** Renames a speaker throughout a recording. Another speaker's name merges the two. */
export async function renameSpeaker(
  database: Database,
  recordingId: string,
  currentLabel: string,
  name: string,
): Promise<void> {
  if (name === currentLabel) {
    return;
  }
  await database.transaction(async (transaction) => {
    const speaker = isSameName(name, currentLabel)
      ? { speakerLabel: name }
      : await resolveSpeaker(transaction, recordingId, name);
    await transaction
      .update(segments)
      .set({ ...speaker, edited: true })
      .where(and(eq(segments.recordingId, recordingId), eq(segments.speakerLabel, currentLabel)));
    await transaction
      .update(speakerSamples)
      .set({ speakerLabel: speaker.speakerLabel })
      .where(matchSpeakerSample(recordingId, currentLabel));
    await incrementTranscriptVersion(transaction, recordingId);
  });
}
