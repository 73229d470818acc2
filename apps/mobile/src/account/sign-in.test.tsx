import { act, screen, waitFor } from '@testing-library/react-native';

import { createSignedInPhone, enterText, pressControl, renderApp } from '@/test/render-app';
import { addTestRecording } from '@/test/test-library';
import { createTestServices, type TestServices } from '@/test/test-services';

import { createSessionManager } from './session-manager';
import { readSession } from './stored-session';

const EMAIL = 'ben@example.com';

async function submitEmail(email: string) {
  await enterText('E-mail', email);
  await pressControl('Send code');
}

async function signIn({ accountServer }: TestServices, email: string) {
  await submitEmail(email);
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', accountServer.codesByEmail.get(email));
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 1: the mailed code opens an empty Files tab', async () => {
  const services = createTestServices();
  renderApp(services);

  await signIn(services, EMAIL);

  expect(await screen.findByText('No recordings yet')).toBeOnTheScreen();
});

test('keeps the token in the secret store', async () => {
  const services = createTestServices();
  renderApp(services);

  await signIn(services, EMAIL);
  await screen.findByRole('tab', { name: 'Me' });

  const session = await readSession(services.secretStore);
  expect(services.accountServer.userIdsByToken.has(session.token)).toBe(true);
});

test('refuses an address with an invalid format', async () => {
  renderApp(createTestServices());

  await submitEmail('ben@');

  expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();
});

test('ignores case and surrounding spaces in an address', async () => {
  const services = createTestServices();
  renderApp(services);

  await submitEmail('  Ben@Example.COM ');
  await screen.findByLabelText('6-digit code');

  expect([...services.accountServer.codesByEmail.keys()]).toEqual([EMAIL]);
});

test('explains a wrong code', async () => {
  renderApp(createTestServices());
  await submitEmail(EMAIL);

  await enterText('6-digit code', '000000');

  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
});

test('accepts a code pasted with a space in it', async () => {
  const services = createTestServices();
  renderApp(services);
  await submitEmail(EMAIL);
  await screen.findByLabelText('6-digit code');

  await enterText(
    '6-digit code',
    services.accountServer.codesByEmail.get(EMAIL).replace(/^.../, '$& '),
  );

  expect(await screen.findByRole('tab', { name: 'Me' })).toBeOnTheScreen();
});

test('enables Resend code only after 60 seconds', async () => {
  renderApp(createTestServices());
  await submitEmail(EMAIL);
  expect(await screen.findByRole('button', { name: 'Resend code' })).toBeDisabled();

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

  expect(
    await screen.findByRole('button', { name: 'Resend code', disabled: false }),
  ).toBeOnTheScreen();
});

test('shows a banner while offline', async () => {
  const services = createTestServices();
  renderApp(services);
  await screen.findByLabelText('E-mail');

  act(() => services.networkMonitor.setOnline(false));

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test('signs out on a 401 and says why', async () => {
  const { services } = await createSignedInPhone();
  services.accountServer.userIdsByToken.clear();

  renderApp(services, '/me');

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test("closes a recording's open menu on sign-out", async () => {
  const { services, library } = await createSignedInPhone();
  await addTestRecording(library, { title: 'Standup' });
  const sessionManager = createSessionManager(services);
  renderApp(services, '/', sessionManager);
  await pressControl('Actions for Standup');
  await screen.findByText('Rename');

  await sessionManager.signOut(sessionManager.store.getState().account);

  await screen.findByText('Earmark');
  await waitFor(() => expect(screen.queryByText('Rename')).toBeNull());
});

test('shows the recordings again when the same account signs in after a 401', async () => {
  const { services, session, library } = await createSignedInPhone();
  await addTestRecording(library, { title: 'Standup' });
  services.accountServer.userIdsByToken.clear();
  renderApp(services, '/me');
  await screen.findByText(/You were signed out/);

  await signIn(services, session.user.email);

  expect(await screen.findByText('Standup')).toBeOnTheScreen();
});

test("shows the next account none of the previous account's recordings", async () => {
  const { services, library } = await createSignedInPhone();
  await addTestRecording(library, { title: 'Standup' });
  renderApp(services, '/me');
  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');
  await screen.findByText('Earmark');

  await signIn(services, EMAIL);

  expect(await screen.findByText('No recordings yet')).toBeOnTheScreen();
});
