import { router } from 'expo-router';

export function openAskForRecording(recordingId: string): void {
  router.push({ pathname: '/ask', params: { recordingId } });
}
