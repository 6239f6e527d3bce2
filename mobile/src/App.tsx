import { useEffect } from 'react';
import { AppShell, type AppProps } from './AppShell';
import { AccountStack } from './navigation/AccountStack';
import { RootStack } from './navigation/RootStack';
import { warmScreens } from './screens/system/onDemand';

export function App(props: AppProps) {
  useEffect(() => {
    void warmScreens();
  }, []);
  return (
    <AppShell {...props}>
      <RootStack AccountStack={AccountStack} />
    </AppShell>
  );
}
