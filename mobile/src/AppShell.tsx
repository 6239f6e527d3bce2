import { QueryClientProvider } from '@tanstack/react-query';
import {
  type ComponentType,
  Fragment,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { StatusBar } from 'react-native';
import { type Metrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { createRuntime, RuntimeContext, useRuntime } from './api/runtime';
import { ToastProvider } from './components';
import { LanguageContext } from './i18n';
import type { Ports } from './ports';
import { CrashBoundary } from './screens/system/CrashBoundary';
import { LaunchScreen } from './screens/system/LaunchScreen';
import { useAppSelector } from './store';

export interface AppProps {
  ports: Ports;
  initialMetrics?: Metrics | null;
}

interface Contents {
  /** Stands around everything that is drawn. */
  Frame?: ComponentType<{ children: ReactNode }>;
  /** Shown once it is known who is signed in. */
  children: ReactNode;
}

function Shell({ Frame = Fragment, children }: Contents) {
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
      <Frame>
        <CrashBoundary
          crashes={runtime.ports.crashes}
          beforeRestart={runtime.forgetReads}
        >
          <ToastProvider>{started ? children : <LaunchScreen />}</ToastProvider>
        </CrashBoundary>
      </Frame>
    </LanguageContext>
  );
}

/** Everything that the screens stand on, on a phone or in a browser. */
export function AppShell({
  ports,
  initialMetrics,
  ...contents
}: AppProps & Contents) {
  const [runtime] = useState(() => createRuntime(ports));
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <QueryClientProvider client={runtime.queries}>
          <SafeAreaProvider initialMetrics={initialMetrics}>
            <Shell {...contents} />
          </SafeAreaProvider>
        </QueryClientProvider>
      </Provider>
    </RuntimeContext>
  );
}
