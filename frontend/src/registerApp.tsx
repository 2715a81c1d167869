import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { configureApi } from '@/api/config';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';

export function registerApp(services: Services): void {
  configureApi(services);
  void preventAutoHideAsync();

  function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('../app')} />
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
