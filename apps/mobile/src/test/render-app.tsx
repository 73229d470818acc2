import { join } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import createRequireContext from 'expo-router/build/testing-library/require-context-ponyfill';

import { createSessionManager } from '@/account/session-manager';
import { writeSession } from '@/account/stored-session';
import { SessionManagerContext } from '@/account/use-session';
import { type Services, ServicesContext } from '@/platform/services';
import { useSettings } from '@/storage/settings';

import { TEST_EMAIL } from '../../../../dev/mobile/fakes/fake-account-server';
import { registerCleanup } from './cleanups';
import { openTestLibrary } from './test-library';
import { createTestServices } from './test-services';

const routes = createRequireContext(join(__dirname, '../../app'));
// Loading the app here keeps its first compilation out of the first test's timeout.
routes.keys().forEach((routeKey) => routes(routeKey));

configure({ asyncUtilTimeout: 10_000 });

// Queries, jobs and timers update the screen outside `act`, as they do on a phone.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

/**
 * Returns a phone with a stored session. `library` is a second connection to the account's data:
 * seed through it before `renderApp` and read through it afterwards.
 */
export async function createSignedInPhone() {
  const services = createTestServices();
  const session = services.accountServer.createSession(TEST_EMAIL);
  await writeSession(services.secretStore, session);
  return { services, session, library: await openTestLibrary(services, session.user.id) };
}

/**
 * Renders the whole app with its real routes. Rendering it again with the same `sessionManager`
 * simulates Android recreating the activity in a running process.
 */
export function renderApp(
  services: Services,
  initialUrl = '/',
  sessionManager = createSessionManager(services),
) {
  registerCleanup(async () => {
    await useSettings.setState(useSettings.getInitialState());
    await AsyncStorage.clear();
  });
  return render(
    <ServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <ExpoRoot context={routes} location={initialUrl} />
      </SessionManagerContext>
    </ServicesContext>,
  );
}

/** Waits for an enabled control and presses it. Of several matches, the last one is on top. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls[controls.length - 1]);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
