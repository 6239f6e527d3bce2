import { APP_PATH, HOUR } from '@hoopbell/domain';
import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '../../mobile/src/api/runtime';
import { Button, Row, Text } from '../../mobile/src/components';
import { useAppState } from '../../mobile/src/hooks/useAppState';
import { useText } from '../../mobile/src/i18n';
import { useAppSelector } from '../../mobile/src/store';
import { Banner } from './Banner';
import { browserText } from './text';
import { hasUnsavedForm } from './unsaved';

const LOOK_EVERY_MS = 300;
const FIRST_RETRY_MS = 1000;
/** While old and new servers both answer, a reload may bring the old version back. So a tab tries only once. */
const TRIED = 'hoopbell.triedVersion';

const running = document
  .querySelector('meta[name=version]')
  ?.getAttribute('content');

/** The address at which she last tapped or typed. */
let touched: string | undefined;
for (const event of ['pointerdown', 'keydown'])
  window.addEventListener(event, () => (touched = location.href), true);

const nothingToLose = () =>
  touched !== location.href &&
  [...document.querySelectorAll<HTMLInputElement>('input, textarea')].every(
    field => !field.value || field.closest('[data-unopened=true]'),
  );

/** A reload opens the stored app, so the new one must have taken its place first. */
async function storeNewVersion() {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const worker = registration?.installing ?? registration?.waiting;
  if (!worker) return;
  await new Promise<void>((stored, failed) =>
    worker.addEventListener('statechange', () => {
      if (worker.state === 'activated') stored();
      if (worker.state === 'redundant') failed(new Error('Not stored'));
    }),
  );
}

async function versionOnReload() {
  const answer = await fetch(`${APP_PATH}/version.json`);
  if (!answer.ok) throw new Error('No version');
  const { version = running } = (await answer.json()) as { version?: string };
  if (version !== running) await storeNewVersion();
  return version;
}

/**
 * An upgrade restarts the server, so the socket coming back is the surest time to ask.
 * It is also the likeliest to fail, so a failed check is repeated, ever more slowly.
 */
function useNewVersion() {
  const connection = useAppSelector(state => state.connection);
  const shown = useAppState();
  const [served, setServed] = useState(running);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    let current = true;
    async function ask(retryMs = FIRST_RETRY_MS) {
      const failed = await versionOnReload().then(setServed, () => true);
      if (!current) return;
      timer = failed
        ? setTimeout(() => ask(Math.min(retryMs * 2, HOUR)), retryMs)
        : setTimeout(() => ask(), HOUR);
    }
    void ask();
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [connection, shown]);
  return served === running ? undefined : served;
}

/** Moves an open tab to the server's new version: by itself on an untouched screen, or else on request. */
export function Upgrade() {
  const t = useText(browserText);
  const { persistor, queries } = useRuntime();
  const version = useNewVersion();
  const [offered, setOffered] = useState(false);
  const reload = useCallback(
    () => persistor.flush().then(() => location.reload()),
    [persistor],
  );

  useEffect(() => {
    if (!version) return;
    const timer = setInterval(() => {
      setOffered(!hasUnsavedForm());
      if (hasUnsavedForm() || queries.isMutating() || !nothingToLose()) return;
      if (sessionStorage.getItem(TRIED) === version) return;
      sessionStorage.setItem(TRIED, version);
      void reload();
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [version, queries, reload]);

  if (!version || !offered) return null;
  return (
    <Banner>
      <Row spread>
        <Text bold>{t('newVersion')}</Text>
        <Button small label={t('update')} onPress={reload} />
      </Row>
    </Banner>
  );
}
