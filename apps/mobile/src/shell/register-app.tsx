import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createSessionManager } from '@/account/session-manager';
import { SessionManagerContext } from '@/account/use-session';
import { type Services, ServicesContext } from '@/platform/services';

export function registerApp(services: Services): void {
  const routes = require.context('../../app');
  // Android remounts the app when it recreates its activity, and a library must be opened only once.
  const sessionManager = createSessionManager(services);

  function App() {
    return (
      <ServicesContext value={services}>
        <SessionManagerContext value={sessionManager}>
          <ExpoRoot context={routes} />
        </SessionManagerContext>
      </ServicesContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
