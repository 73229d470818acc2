import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { createSignedInPhone, enterText, pressControl, renderApp } from '@/test/render-app';
import { addTestRecording, openTestLibrary, writeTestFile } from '@/test/test-library';
import type { TestServices } from '@/test/test-services';

import { CHUNK_SIZE_BYTES } from './archive/content-checksum';
import { createSampleBackup, dumpContent, restoreBytes } from './test/test-backup';

async function startRestore(bytes: Uint8Array) {
  const { services } = await createSignedInPhone();
  await writeTestFile(services, 'Backup.tar', bytes);
  services.externalStorage.pickedFilePath = 'Backup.tar';
  renderApp(services, '/backup');
  await pressControl('Restore');
  return services;
}

/** Blocks the opening of `blockedPath` until the returned function is called. */
function blockReader({ fileStore }: TestServices, blockedPath: string) {
  const { openReader } = fileStore;
  let unblockReader;
  const unblocked = new Promise((resolve) => (unblockReader = resolve));
  fileStore.openReader = (path) =>
    path === blockedPath ? unblocked.then(() => openReader(path)) : openReader(path);
  return unblockReader;
}

/** Starts a backup from Me, and holds it between its two recordings. */
async function startBlockedBackup() {
  const { services, library } = await createSignedInPhone();
  await addTestRecording(library, { createdAt: new Date(1) }, new Uint8Array(CHUNK_SIZE_BYTES));
  const { filePath } = await addTestRecording(library, {}, new Uint8Array(CHUNK_SIZE_BYTES));
  const resumeBackup = blockReader(services, filePath);
  renderApp(services, '/me');
  await pressControl('Back up and restore');
  await pressControl('Back up library');
  await screen.findByText('4.2 MB of 8.4 MB');
  return { services, library, resumeBackup };
}

test('backs up the library to the picked directory, with progress', async () => {
  const { services, library, resumeBackup } = await startBlockedBackup();

  resumeBackup();

  await screen.findByText('Backed up 2 recordings');
  const [path] = await services.externalStorage.listCreatedFiles();
  const otherLibrary = await openTestLibrary();
  await restoreBytes(otherLibrary, readFileSync(services.fileStore.getUri(path)));
  expect(await dumpContent(otherLibrary)).toEqual(await dumpContent(library));
});

test('refuses to delete the account during a backup', async () => {
  const { services } = await startBlockedBackup();
  await pressControl('Back');

  await pressControl('Request account deletion');
  await enterText('Type DELETE', 'DELETE');
  await pressControl('Delete account');

  expect(await screen.findByText(/Wait for the backup/)).toBeOnTheScreen();
  expect(services.accountServer.usersById.size).toBe(1);
});

test('a backup continues after the user leaves the screen', async () => {
  const { resumeBackup } = await startBlockedBackup();
  await pressControl('Back');
  await waitFor(() => expect(screen.queryByText('Back up library')).toBeNull());

  resumeBackup();

  expect(await screen.findByText('Backed up 2 recordings')).toBeVisible();
});

test('keeps the screen awake until a backup is cancelled', async () => {
  const { services, resumeBackup } = await startBlockedBackup();
  expect(services.keepAwake.isEnabled()).toBe(true);

  await pressControl('Cancel backup');
  resumeBackup();

  await screen.findByText('Backup cancelled');
  await waitFor(() => expect(services.keepAwake.isEnabled()).toBe(false));
});

test('Files lists the restored recordings', async () => {
  await startRestore((await createSampleBackup()).bytes);
  await screen.findByText('Restored 2 recordings');

  await pressControl('Back');

  expect(await screen.findByText('Launch review')).toBeVisible();
});

test('enrols the restored voiceprints again', async () => {
  const { aiEngine } = await startRestore((await createSampleBackup()).bytes);

  await waitFor(async () =>
    expect(await aiEngine.listVoiceprints()).toMatchObject([{ name: 'Ana' }]),
  );
});

test('explains that a damaged backup changed nothing', async () => {
  await startRestore((await createSampleBackup()).bytes.subarray(0, 5000));

  expect(
    await screen.findByText(/damaged or incomplete.*Nothing on this phone was changed/),
  ).toBeVisible();
});
