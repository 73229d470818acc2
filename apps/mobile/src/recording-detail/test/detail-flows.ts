import { screen, waitFor } from '@testing-library/react-native';

import type { NewRecording } from '@/storage/recording-rows';
import { createSignedInPhone, enterText, pressControl, renderApp } from '@/test/render-app';
import type { TestServices } from '@/test/test-services';
import { addTestTranscript } from '@/test/test-transcript';

export const TEXTS = [
  'Welcome to the launch review.',
  'The budget is 40,000 dollars.',
  'We decided to ship in March.',
  'I will send the schedule.',
];

export async function createPhoneWithTranscript(
  texts = TEXTS,
  overrides: Partial<NewRecording> = { title: 'Launch' },
) {
  const phone = await createSignedInPhone();
  return { ...phone, recording: await addTestTranscript(phone.library, texts, overrides) };
}

export async function openSummary(texts = TEXTS) {
  const phone = await createPhoneWithTranscript(texts);
  renderApp(phone.services, `/recording/${phone.recording.id}?tab=summary`);
  await pressControl('Summarise');
  await pressControl('General');
  await screen.findByText('General summary');
  return phone;
}

export async function editBudgetSegment(text: string) {
  await pressControl('Transcript', 'tab');
  await pressControl('Edit transcript');
  await pressControl(/The budget is/);
  await enterText('Text', text);
  await pressControl('Save');
  await screen.findByText(text);
}

export function expectPlayerPosition({ audioPlayer }: TestServices, positionMs: number) {
  return waitFor(() => expect(audioPlayer.getState().positionMs).toBe(positionMs));
}
