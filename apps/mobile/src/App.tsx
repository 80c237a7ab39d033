import { type ReactElement, useEffect } from 'react';

import { type AppEnvironment, AppProviders } from './AppProviders';
import { useServices } from './hooks/useServices';
import { AppNavigator } from './navigation/AppNavigator';
import { startServices } from './services/startServices';

export function App(environment: AppEnvironment): ReactElement {
  return (
    <AppProviders {...environment}>
      <RunningApp />
    </AppProviders>
  );
}

function RunningApp(): ReactElement {
  const services = useServices();
  useEffect(() => startServices(services), [services]);
  return <AppNavigator />;
}
