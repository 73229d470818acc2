import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addSampleContent } from '@/backup/test/sample-library';
import { createSignedInPhone, pressControl, renderApp } from '@/test/render-app';
import { addTestRecording } from '@/test/test-library';
import type { TestServices } from '@/test/test-services';

async function openRecordingMenu(addRecording = addSampleContent) {
  const { services, library } = await createSignedInPhone();
  const recording = await addRecording(library);
  renderApp(services, `/recording/${recording.id}`);
  await pressControl('Recording options');
  return { services, recording };
}

async function exportAs({ sharing, fileStore }: TestServices, optionTitle: string) {
  await pressControl('Export');
  await pressControl(optionTitle);
  await waitFor(() => expect(sharing.sharedPaths).toHaveLength(1));
  const [path] = sharing.sharedPaths;
  return { name: basename(path), bytes: readFileSync(fileStore.getUri(path)) };
}

test("shares the audio from Files under the recording's title", async () => {
  const { services, library } = await createSignedInPhone();
  const bytes = Buffer.from('audio bytes');
  await addTestRecording(library, { title: 'Q3/Q4 plan?' }, bytes);
  renderApp(services);

  fireEvent(await screen.findByText('Q3/Q4 plan?'), 'longPress');

  expect(await exportAs(services, 'Audio')).toEqual({ name: 'Q3-Q4 plan.m4a', bytes });
});

test.each([
  ['Transcript as text', 'Launch review - Transcript.txt', '[0:00] Ana: The "Café" ships 🚀'],
  ['Subtitles as SRT', 'Launch review.srt', '1\n00:00:00,000 --> 00:00:00,900\nAna: The'],
  ['Subtitles as WebVTT', 'Launch review.vtt', 'WEBVTT\n\n00:00:00.000 --> 00:00:00.900\nAna: The'],
  ['Summary as PDF', 'Launch review - Summary.pdf', 'Call <small>Ana · due 12 Mar 2027</small>'],
  [
    'Summary as Markdown',
    'Launch review - Summary.md',
    '## Key points\n\n- The Café ships (0:00)\n\n## Action items\n\n- [x] Ship it\n- [ ] Call (Ana, due 12 Mar 2027)\n',
  ],
  ['Mind map as outline', 'Launch review - Mind map.txt', 'Launch review\n\tShipping\n'],
])('%s shares "%s"', async (optionTitle, expectedName, expectedText) => {
  const { services } = await openRecordingMenu();

  const file = await exportAs(services, optionTitle);

  expect(file.name).toBe(expectedName);
  expect(file.bytes.toString()).toContain(expectedText);
});

test('copies the summary as plain text', async () => {
  const { services } = await openRecordingMenu();

  await pressControl('Copy text');
  await pressControl('Summary');

  await screen.findByText('Summary copied');
  expect(services.sharing.copiedTexts).toEqual([
    expect.stringContaining('Key points\n\n• The Café ships (0:00)\n\nAction items\n\n[x] Ship it'),
  ]);
});

test('disables the formats that have no content yet', async () => {
  await openRecordingMenu(addTestRecording);

  await pressControl('Export');

  expect(await screen.findAllByRole('button', { name: / as /, disabled: true })).toHaveLength(6);
});

test('says when the audio file is missing', async () => {
  const { services, recording } = await openRecordingMenu(addTestRecording);
  await services.fileStore.deleteFile(recording.filePath);

  await pressControl('Export');
  await pressControl('Audio');

  expect(
    await screen.findByText("This recording's audio is missing from this phone."),
  ).toBeVisible();
});
