import { createTestServices } from '@/test/test-services';

import { TEST_EMAIL } from '../../../../dev/mobile/fakes/fake-account-server';
import { createSessionManager } from './session-manager';
import { writeSession } from './stored-session';

test('opens the library once when two restores of the session overlap', async () => {
  const services = createTestServices();
  await writeSession(services.secretStore, services.accountServer.createSession(TEST_EMAIL));
  const openConnection = jest.spyOn(services.sqlite, 'openConnection');
  const { restoreSession } = createSessionManager(services);

  await Promise.all([restoreSession(), restoreSession()]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});
