import type { Library } from '@/storage/library';
import { getRecording, type NewRecording } from '@/storage/recording-rows';
import { saveTranscript } from '@/transcript/save-transcript';

import { addTestRecording } from './test-library';

const SEGMENT_DURATION_MS = 10_000;

/** Inserts a recording whose transcript has one 10-second segment for each of `texts`. */
export async function addTestTranscript(
  library: Library,
  texts: string[],
  overrides: Partial<NewRecording> = {},
) {
  const { id } = await addTestRecording(library, overrides);
  const segments = texts.map((text, index) => ({
    text,
    startMs: index * SEGMENT_DURATION_MS,
    endMs: (index + 1) * SEGMENT_DURATION_MS,
    speakerLabel: `Speaker ${(index % 2) + 1}`,
  }));
  await saveTranscript(library.database, id, { language: 'en', segments });
  return getRecording(library.database, id);
}
