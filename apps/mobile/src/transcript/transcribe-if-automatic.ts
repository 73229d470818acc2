import type { Library } from '@/storage/library';
import { getRecording } from '@/storage/recording-rows';
import { getAccountSettings } from '@/storage/settings';

import { getSpokenLanguage, hasTranscript, requestTranscription } from './request-transcription';

/** Queues the transcription of a new recording if the user has turned that setting on. */
export async function transcribeIfAutomatic(
  { database, userId }: Pick<Library, 'database' | 'userId'>,
  recordingId: string,
): Promise<void> {
  const { transcribesAutomatically, transcriptionLanguage } = getAccountSettings(userId);
  const recording = transcribesAutomatically ? await getRecording(database, recordingId) : null;
  if (!recording || hasTranscript(recording)) {
    return;
  }
  const language = getSpokenLanguage(recording, transcriptionLanguage);
  await requestTranscription(database, recordingId, language);
}
