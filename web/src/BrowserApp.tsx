import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { AppShell } from '../../mobile/src/AppShell';
import { RootStack } from '../../mobile/src/navigation/RootStack';
import type { Ports } from '../../mobile/src/ports';
import { LaunchScreen } from '../../mobile/src/screens/system/LaunchScreen';
import { NotDownloaded } from '../../mobile/src/screens/system/NotDownloaded';
import {
  loadScreens,
  warmScreens,
} from '../../mobile/src/screens/system/onDemand';
import { fonts } from '../../mobile/src/theme';
import { BrowserHelp } from './BrowserHelp';
import { signInMark } from './signInMark';
import { loadLaptopIfWide, WindowFrame } from './WindowFrame';

const isStored = Boolean(navigator.serviceWorker?.controller);

/** The screens behind sign-in are a download of their own, which signing in does not wait for. */
let AccountStack: ComponentType | undefined;
async function loadAccountStack() {
  const stack = await import('../../mobile/src/navigation/AccountStack');
  // Until the app is stored, every screen is fetched first, so that none is lost with the connection.
  await Promise.all([isStored || loadScreens(), loadLaptopIfWide()]);
  ({ AccountStack } = stack);
}

// Suspense would hold its fallback for 300 ms, even when the download is in the cache.
function LateAccountStack() {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!AccountStack)
      void Promise.allSettled([loadAccountStack()]).then(() =>
        setSettled(true),
      );
  }, []);

  if (AccountStack) return <AccountStack />;
  if (!settled) return <LaunchScreen />;
  return (
    <View style={styles.centred}>
      <NotDownloaded />
    </View>
  );
}

function WhenDrawn({ then }: { then(): void }) {
  useEffect(() => {
    const frame = requestAnimationFrame(() => document.fonts.ready.then(then));
    return () => cancelAnimationFrame(frame);
  }, [then]);
  return null;
}

/** The first screen's fonts download while it is being drawn, and so take nothing from the scripts. */
function fetchFonts({ deviceLanguage }: Ports) {
  for (const family of [fonts.en.bold, ...Object.values(fonts[deviceLanguage])])
    document.fonts.load(`1em ${family}`, 'A').catch(() => undefined);
}

/** Draws the app under `banner`. Resolves when the first screen is drawn and the rest have been fetched. */
export async function showApp(ports: Ports, banner?: ReactNode) {
  queueMicrotask(() => fetchFonts(ports));
  if (signInMark()) loadAccountStack().catch(() => undefined);
  // Forms exist for password managers; the app sends what is typed itself.
  window.addEventListener('submit', event => event.preventDefault());

  await new Promise<void>(drawn =>
    createRoot(document.getElementById('root') as HTMLElement).render(
      <AppShell ports={ports} Frame={WindowFrame}>
        {banner}
        <BrowserHelp />
        <RootStack AccountStack={LateAccountStack} />
        <WhenDrawn then={drawn} />
      </AppShell>,
    ),
  );
  await Promise.allSettled([loadAccountStack()]);
  void warmScreens();
}

const styles = StyleSheet.create({
  centred: { flex: 1, justifyContent: 'center' },
});
