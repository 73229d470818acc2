import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { type Services, ServicesContext } from '@/platform/services';

export function registerApp(services: Services): void {
  const routes = require.context('../../app');

  function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
