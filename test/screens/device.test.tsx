import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Linking } from 'react-native';
import { displayKeeper } from '../../mobile/src/native/keepAwake';
import { iconBadge } from '../../mobile/src/native/iconBadge';
import { networkWatcher } from '../../mobile/src/native/network';
import { shareSheet } from '../../mobile/src/native/shareSheet';
import {
  filesLibrary,
  keepAwakeLibrary,
  netInfoLibrary,
  notifeeLibrary,
  shareLibrary,
} from '../support/phoneLibraries';
import { control, fill, sees, stage, tap } from './app';
import { playAppState } from './appState';

const become = playAppState();
const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

test('the display stays awake only while the check-in code shows', async () => {
  const { launch, coach } = await stage();
  const display = keepAwakeLibrary();
  await launch(coach, { keepAwake: displayKeeper(display) });
  await tap('Take attendance');
  expect(display.awake).toBe(false);
  await tap(/QR/, 'radio');
  await control('img', /code/);
  expect(display.awake).toBe(true);
  await tap('Back');
  expect(display.awake).toBe(false);
});

test('with no push service, opening Notices asks for the icon badge', async () => {
  const { launch, parent } = await stage();
  const notifee = notifeeLibrary('allow');
  await launch(parent, iconBadge(notifee, 'ios'));
  await sees(/^Hello/);
  expect(notifee.system.prompts).toBe(0);
  await tap('Notices');
  expect(notifee.system.prompts).toBe(1);
});

test('shared files leave the phone at sign-out', async () => {
  const { launch, parent } = await stage();
  const files = filesLibrary();
  const sharing = shareSheet(shareLibrary(files), files);
  await sharing.shareFile({
    name: 'receipt.pdf',
    type: 'application/pdf',
    base64: '',
  });
  await launch(parent, { sharing });
  await tap('My page', 'tab');
  await tap('Sign out');
  await control('button', 'Not now');
  expect(files.paths.has('/cache/shared/receipt.pdf')).toBe(true);
  await fireEventAsync.press(
    screen.getAllByRole('button', { name: 'Sign out' }).at(-1),
  );
  await control('button', 'Sign in');
  expect(files.paths.size).toBe(0);
});

test('the dialler gets bare digits, and a device without one shows the number', async () => {
  const { launch, parent, coach } = await stage();
  const opened = [];
  Linking.openURL = async url => {
    opened.push(url);
    throw new Error(`Unable to open URL: ${url}`);
  };
  await launch(coach);
  await tap('Take attendance');
  await tap(/^Minjun/);
  await tap(/^Call /);
  expect(opened).toEqual([`tel:${parent.phone.replaceAll('-', '')}`]);
  await sees(`This device cannot make calls. The number is ${parent.phone}.`);
});

test('a lost network shows the banner, and its return takes it down', async () => {
  const { launch, parent } = await stage();
  const netInfo = netInfoLibrary();
  await launch(parent, {
    watchNetwork: networkWatcher(netInfo, 'https://academy.example'),
  });
  await sees('Today, 16:00');
  await act(async () => netInfo.become('none'));
  await sees(/offline/i);
  await act(async () => netInfo.become('cellular'));
  await pass(100);
  expect(screen.queryByText(/offline/i)).toBeNull();
});

test.each([
  [15_000, /taking too long/],
  [50, /offline/i],
])(
  "Android's network error after %i ms reads as %s",
  async (after, message) => {
    const { launch, parent } = await stage();
    const failure = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    await launch(undefined, {
      http: {
        request: () =>
          new Promise((_, reject) => setTimeout(reject, after, failure)),
      },
    });
    await tap('Sign in');
    await fill('Mobile number or e-mail', parent.phone);
    await fill('Password', 'full court press');
    await tap('Sign in');
    await pass(after);
    await sees(message);
  },
);

test('coming back from the background reads the screen again', async () => {
  const { academy, launch, parent } = await stage();
  await launch(parent);
  await sees('Today, 16:00');
  await become('background');
  academy.setClock('2027-01-27T09:00:00+09:00');
  await become('active');
  await sees('Tomorrow, 16:00');
});

test("a roster's draft outlasts a killed app", async () => {
  const { launch, disk, coach } = await stage();
  let alive = true;
  const setItem = async (key, value) =>
    alive && disk.storage.setItem(key, value);
  await launch(coach, { storage: { ...disk.storage, setItem } });
  await tap('Take attendance');
  await tap('Minjun: Present', 'radio');
  await tap('Minjun: Shuttle', 'checkbox');
  await pass(100);
  alive = false;
  await screen.unmountAsync();

  await launch();
  await tap(/attendance/);
  await tap('Save 2 changes');
  await sees('All saved');
});
