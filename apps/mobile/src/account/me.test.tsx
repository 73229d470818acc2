import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { getAccountSettings } from '@/storage/settings';
import { createSignedInPhone, enterText, pressControl, renderApp } from '@/test/render-app';
import { addTestRecording } from '@/test/test-library';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn().mockResolvedValue({}) }));

async function openMeTab() {
  const phone = await createSignedInPhone();
  const { filePath } = await addTestRecording(phone.library, { sizeBytes: 42_000_000 });
  renderApp(phone.services, '/me');
  await screen.findByText('Nickname');
  return { ...phone, hasAudio: () => phone.services.fileStore.hasFile(filePath) };
}

async function submitDeletion(confirmation: string) {
  await pressControl('Request account deletion');
  await enterText('Type DELETE', confirmation);
  await pressControl('Delete account');
}

test('changes the nickname', async () => {
  await openMeTab();

  await pressControl('Nickname');
  fireEvent.changeText(await screen.findByDisplayValue('ana'), '  Ana  Ruiz ');
  await pressControl('Save');

  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
});

test('changes the e-mail address with a code sent to the new one', async () => {
  const { services } = await openMeTab();

  await pressControl('E-mail');
  await enterText('New e-mail', 'new@example.com');
  await pressControl('Send code');
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', services.accountServer.codesByEmail.get('new@example.com'));

  expect(await screen.findByRole('button', { name: 'E-mail' })).toHaveTextContent(
    /new@example.com/,
  );
});

test.each([
  ['Agreement', '/legal/agreement'],
  ['Privacy policy', '/legal/privacy'],
])("opens the backend's %s page", async (title, path) => {
  const { services } = await openMeTab();

  await pressControl(title);

  expect(openBrowserAsync).toHaveBeenLastCalledWith(services.apiUrl + path);
});

test('applies the dark appearance', async () => {
  await openMeTab();

  await pressControl('Appearance');
  await pressControl('Dark');

  expect(await screen.findByRole('heading', { name: 'Me' })).toHaveStyle({ color: '#FFFFFF' });
});

test('turns on automatic transcription, which is off by default', async () => {
  const { session } = await openMeTab();
  expect(getAccountSettings(session.user.id).transcribesAutomatically).toBe(false);

  fireEvent(screen.getByLabelText('Transcribe automatically'), 'valueChange', true);

  expect(getAccountSettings(session.user.id).transcribesAutomatically).toBe(true);
});

test('changes the spoken language of new transcripts', async () => {
  const { session } = await openMeTab();
  await screen.findByText('42 MB');

  await pressControl('Spoken language');
  await pressControl('German');

  expect(getAccountSettings(session.user.id).transcriptionLanguage).toBe('de');
});

test('shows the storage used', async () => {
  await openMeTab();

  expect(await screen.findByText('42 MB')).toBeOnTheScreen();
});

test('revokes the token on sign-out', async () => {
  const { services } = await openMeTab();

  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');

  await waitFor(() => expect(services.accountServer.userIdsByToken.size).toBe(0));
});

test('deletes the account and wipes the phone once DELETE is typed', async () => {
  const { services, hasAudio } = await openMeTab();

  await submitDeletion('DELETE');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(services.accountServer.usersById.size).toBe(0);
  await waitFor(async () => expect(await hasAudio()).toBe(false));
});

test('refuses deletion without the word DELETE', async () => {
  const { services } = await openMeTab();

  await submitDeletion('yes');

  expect(await screen.findByText('Type DELETE to confirm.')).toBeOnTheScreen();
  expect(services.accountServer.usersById.size).toBe(1);
});

test('deletes nothing offline and says why', async () => {
  const { services, hasAudio } = await openMeTab();
  services.networkMonitor.setOnline(false);

  await submitDeletion('DELETE');

  expect(await screen.findByText(/offline, so nothing was deleted/)).toBeOnTheScreen();
  expect(await hasAudio()).toBe(true);
});
