import { MAX_SEGMENT_TEXT_LENGTH, MAX_TRANSCRIPT_TEXT_LENGTH } from '@earmark/contract/limits';

import { openTestLibrary } from '@/test/test-library';
import { addTestTranscript } from '@/test/test-transcript';

import { readTranscriptSnapshot } from './transcript-snapshot';

test("names the limit when a transcript's text is more than the server accepts", async () => {
  const library = await openTestLibrary();
  const segmentCount = MAX_TRANSCRIPT_TEXT_LENGTH / MAX_SEGMENT_TEXT_LENGTH + 1;
  const texts = Array(segmentCount).fill('a'.repeat(MAX_SEGMENT_TEXT_LENGTH));
  const { id } = await addTestTranscript(library, texts);

  await expect(readTranscriptSnapshot(library.database, id)).rejects.toThrow(
    `more than ${MAX_TRANSCRIPT_TEXT_LENGTH} characters`,
  );
});
