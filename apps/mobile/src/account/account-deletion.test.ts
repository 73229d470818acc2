import { readdirSync } from 'node:fs';

import { RequestError } from '@/api/request-error';
import { createTestRecorder } from '@/recording/test/test-recorder';
import { addTestRecording } from '@/test/test-library';
import { createTestServices, type TestServices } from '@/test/test-services';

import { TEST_EMAIL } from '../../../../dev/mobile/fakes/fake-account-server';
import { FAKE_CAPTURE_DIRECTORY } from '../../../../dev/mobile/fakes/fake-audio-capture';
import { createSessionManager } from './session-manager';

async function signInWithRecording(services = createTestServices(), email = TEST_EMAIL) {
  const sessionManager = createSessionManager(services);
  await sessionManager.signIn(services.accountServer.createSession(email));
  const { account } = sessionManager.store.getState();
  const { filePath } = await addTestRecording(account.library);
  return {
    services,
    sessionManager,
    account,
    hasAudio: () => services.fileStore.hasFile(filePath),
  };
}

function listAccountPaths({ rootDirectory }: TestServices, userId: string) {
  return readdirSync(rootDirectory, { recursive: true }).filter((path) => path.includes(userId));
}

/** Makes deletion requests time out, after or before the server has acted on them. */
function dropDeletionReplies(
  services: TestServices,
  { reachesServer }: { reachesServer: boolean },
) {
  services.createAccountApi = (connection) => {
    const accountApi = services.accountServer.createAccountApi(connection);
    async function deleteAccount() {
      if (reachesServer) {
        await accountApi.deleteAccount();
      }
      throw new RequestError({ kind: 'timeout' });
    }
    return { ...accountApi, deleteAccount };
  };
}

test("leaves none of the account's files or tokens on the phone", async () => {
  const { services, sessionManager, account } = await signInWithRecording();

  await sessionManager.deleteAccount(account);

  expect(listAccountPaths(services, account.user.id)).toEqual([]);
  expect([...services.secretStore.secrets.values()].join()).not.toContain(account.connection.token);
});

test('deletes the audio of a capture that was never saved', async () => {
  const { services, sessionManager, account } = await signInWithRecording();
  const { audioCapture, startPhoneRecording } = await createTestRecorder(account);
  await startPhoneRecording();
  await audioCapture.captureAudio(500);

  await sessionManager.deleteAccount(account);

  expect(await services.fileStore.listFiles(FAKE_CAPTURE_DIRECTORY)).toEqual([]);
});

test("keeps another account's data", async () => {
  const otherAccount = await signInWithRecording(createTestServices(), 'ben@example.com');
  const { sessionManager, account } = await signInWithRecording(otherAccount.services);

  await sessionManager.deleteAccount(account);

  expect(await otherAccount.hasAudio()).toBe(true);
});

test('completes the wipe at the next launch when the reply was lost', async () => {
  const { services, sessionManager, account, hasAudio } = await signInWithRecording();
  dropDeletionReplies(services, { reachesServer: true });
  await expect(sessionManager.deleteAccount(account)).rejects.toThrow('timeout');

  await createSessionManager(services).restoreSession();

  expect(await hasAudio()).toBe(false);
});

test('wipes nothing at the next launch when the request was lost', async () => {
  const { services, sessionManager, account, hasAudio } = await signInWithRecording();
  dropDeletionReplies(services, { reachesServer: false });
  await expect(sessionManager.deleteAccount(account)).rejects.toThrow('timeout');

  await createSessionManager(services).restoreSession();

  expect(await hasAudio()).toBe(true);
});

test('completes an interrupted wipe at the next launch, even offline', async () => {
  const { services, sessionManager, account } = await signInWithRecording();
  jest
    .spyOn(services.fileStore, 'deleteDirectory')
    .mockRejectedValueOnce(new Error('process killed'));
  await expect(sessionManager.deleteAccount(account)).rejects.toThrow('process killed');
  services.networkMonitor.setOnline(false);

  await createSessionManager(services).restoreSession();

  expect(listAccountPaths(services, account.user.id)).toEqual([]);
});

test('wipes nothing when the request gets an ordinary 401', async () => {
  const { services, sessionManager, account, hasAudio } = await signInWithRecording();
  services.accountServer.userIdsByToken.clear();

  await expect(sessionManager.deleteAccount(account)).rejects.toThrow('unauthorized');

  expect(await hasAudio()).toBe(true);
});

test('wipes nothing when the account disappears without a request from this phone', async () => {
  const { services, account, hasAudio } = await signInWithRecording();
  services.accountServer.usersById.clear();

  await expect(services.createAccountApi(account.connection).getUser()).rejects.toThrow(
    'account_deleted',
  );
  await createSessionManager(services).restoreSession();

  expect(await hasAudio()).toBe(true);
});
