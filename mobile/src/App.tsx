import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { type Metrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { createRuntime, RuntimeContext, useRuntime } from './api/runtime';
import { ToastProvider } from './components';
import { LanguageContext } from './i18n';
import { RootStack } from './navigation/RootStack';
import type { Ports } from './ports';
import { CrashBoundary } from './screens/system/CrashBoundary';
import { LaunchScreen } from './screens/system/LaunchScreen';
import { useAppSelector } from './store';

function Shell() {
  const runtime = useRuntime();
  const language =
    useAppSelector(state => state.device.language) ??
    runtime.ports.deviceLanguage;
  const [started, setStarted] = useState(false);

  useEffect(() => {
    const starting = runtime.start().then(() => setStarted(true));
    return () => {
      void starting.then(runtime.stop);
    };
  }, [runtime]);

  return (
    <LanguageContext value={language}>
      <StatusBar barStyle="dark-content" />
      <CrashBoundary crashes={runtime.ports.crashes}>
        <ToastProvider>
          {started ? <RootStack /> : <LaunchScreen />}
        </ToastProvider>
      </CrashBoundary>
    </LanguageContext>
  );
}

export function App({
  ports,
  initialMetrics,
}: {
  ports: Ports;
  initialMetrics?: Metrics | null;
}) {
  const [runtime] = useState(() => createRuntime(ports));
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <QueryClientProvider client={runtime.queries}>
          <SafeAreaProvider initialMetrics={initialMetrics}>
            <Shell />
          </SafeAreaProvider>
        </QueryClientProvider>
      </Provider>
    </RuntimeContext>
  );
}
