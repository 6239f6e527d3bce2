import { setImmediate as settled } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { filePicker } from '../../mobile/src/native/filePicker';
import { iconBadge } from '../../mobile/src/native/iconBadge';
import { displayKeeper } from '../../mobile/src/native/keepAwake';
import { keychainTokens } from '../../mobile/src/native/keychain';
import { networkWatcher } from '../../mobile/src/native/network';
import { shareSheet } from '../../mobile/src/native/shareSheet';
import { memoryDisk } from '../support/memoryDisk';
import {
  filesLibrary,
  keepAwakeLibrary,
  keychainLibrary,
  netInfoLibrary,
  notifeeLibrary,
  pickerLibrary,
  shareLibrary,
} from '../support/phoneLibraries';

describe('the Keychain', () => {
  async function signedIn() {
    const keychain = keychainLibrary();
    const { storage } = memoryDisk();
    await keychainTokens(keychain, storage).write('tokens');
    return { keychain, storage };
  }

  async function storageWith(parent) {
    const { storage } = memoryDisk();
    await storage.setItem(
      'persist:state',
      JSON.stringify({ session: JSON.stringify({ parent }) }),
    );
    return storage;
  }

  test('keeps tokens on this device across launches, until they are cleared', async () => {
    const { keychain, storage } = await signedIn();
    expect([...keychain.entries.values()]).toMatchObject([
      { accessible: 'this device only', storage: 'no biometrics' },
    ]);
    const tokens = keychainTokens(keychain, storage);
    expect(await tokens.read()).toBe('tokens');
    await tokens.clear();
    expect(await tokens.read()).toBeNull();
  });

  test.each([
    ['is empty', async () => memoryDisk().storage],
    ['already holds the first saved state', () => storageWith(null)],
  ])('is emptied by a new install whose storage %s', async (_, newStorage) => {
    const { keychain } = await signedIn();
    expect(
      await keychainTokens(keychain, await newStorage()).read(),
    ).toBeNull();
    expect(keychain.entries.size).toBe(0);
  });

  test('keeps the sign-in of an upgrade from 1.0.0', async () => {
    const { keychain } = await signedIn();
    const storage = await storageWith({ id: 'mina' });
    expect(await keychainTokens(keychain, storage).read()).toBe('tokens');
    await storage.removeItem('persist:state');
    expect(await keychainTokens(keychain, storage).read()).toBe('tokens');
  });

  test('works while storage is broken', async () => {
    const broken = () => Promise.reject(new Error('SQLITE_IOERR'));
    const tokens = keychainTokens(keychainLibrary(), {
      getItem: broken,
      setItem: broken,
    });
    await tokens.write('tokens');
    expect(await tokens.read()).toBe('tokens');
  });
});

describe('the share sheet', () => {
  const csv = {
    name: '강남/서초 #1 100%.csv',
    type: 'text/csv; charset=utf-8',
    base64: btoa('a,b'),
  };

  test('offers text, and a file under its own name, and closing it is no error', async () => {
    const files = filesLibrary();
    const share = shareLibrary(files);
    const sharing = shareSheet(share, files);
    await sharing.shareText('Minjun');
    await sharing.shareFile(csv);
    expect(share.offered).toEqual([
      'Minjun',
      {
        path: '/cache/shared/강남-서초 #1 100%.csv',
        type: 'text/csv',
        content: 'a,b',
      },
    ]);
  });

  test("forgets every file, an earlier launch's too, and can share again", async () => {
    const files = filesLibrary();
    const launch = () => shareSheet(shareLibrary(files), files);
    await launch().forgetFiles();
    await launch().shareFile(csv);
    await launch().shareFile({ ...csv, name: 'receipt.pdf' });
    await launch().forgetFiles();
    expect(files.paths.size).toBe(0);
    await launch().shareFile(csv);
    expect([...files.paths.values()]).toContain('a,b');
  });
});

test.each([
  ['ios', 'allow', { prompts: 1, badge: 3 }],
  ['ios', 'refuse', { prompts: 1, badge: 0 }],
  ['android', 'allow', { prompts: 0, badge: 0 }],
])(
  'the icon badge on %s, for a user who would %s it',
  async (system, answer, outcome) => {
    const notifee = notifeeLibrary(answer);
    const { setIconBadge, askForIconBadge } = iconBadge(notifee, system);
    await Promise.allSettled([setIconBadge(3)]);
    expect(notifee.system).toEqual({ prompts: 0, badge: 0 });
    askForIconBadge?.();
    await settled();
    expect(notifee.system).toEqual(outcome);
  },
);

test('the display stays awake until its last holder lets go', () => {
  const library = keepAwakeLibrary();
  const keepAwake = displayKeeper(library);
  const [first, second] = [keepAwake(), keepAwake()];
  first();
  expect(library.awake).toBe(true);
  second();
  expect(library.awake).toBe(false);
});

test('only a network known to be lost counts as lost, and Google is never polled', () => {
  const netInfo = netInfoLibrary();
  const heard = [];
  const stop = networkWatcher(
    netInfo,
    'https://academy.example',
  )(connected => heard.push(connected));
  netInfo.become('none');
  netInfo.become('wifi');
  stop();
  netInfo.become('none');
  expect(heard).toEqual([true, false, true]);
  expect(netInfo.configuration.reachabilityShouldRun()).toBe(false);
  expect(netInfo.configuration.reachabilityUrl).toMatch(
    /^https:\/\/academy\.example\//,
  );
});

test.each([
  ['ios', 3, { name: 'list.csv', base64: btoa('a,b') }, false],
  ['ios', 2, 'too_large', false],
  ['android', 3, { name: 'list.csv', base64: btoa('a,b') }, true],
])(
  "the file picker on %s reads up to %i bytes, and removes only the system's copy",
  async (system, maxBytes, picked, remains) => {
    const files = filesLibrary();
    files.paths.set('picked', 'a,b');
    const picker = pickerLibrary({ uri: 'picked', name: 'list.csv', size: 3 });

    expect(await filePicker(picker, files, system)(maxBytes)).toEqual(picked);
    expect(files.paths.has('picked')).toBe(remains);
    expect(await filePicker(pickerLibrary(), files, system)(3)).toBeUndefined();
  },
);
