import { act, screen } from '@testing-library/react-native';
import { PASSWORD } from '../../dev/logins';
import { fill, sees, stage, tap } from './app';

const WELCOME = "Your child's basketball, in one place";

test('a cold start never shows Welcome, however slow the token store', async () => {
  const { launch, disk, parent } = await stage();
  await launch();
  await sees(WELCOME);
  await tap('Sign in');
  await fill('Mobile number or e-mail', parent.phone);
  await fill('Password', PASSWORD);
  await tap('Sign in');
  await sees(/^Hello/);
  await screen.unmountAsync();

  let unlock;
  const unlocked = new Promise(resolve => (unlock = resolve));
  const frames = [];
  let watching = false;
  await launch(undefined, {
    tokens: { ...disk.tokens, read: () => unlocked.then(disk.tokens.read) },
    onFrame: () =>
      watching && frames.push(Boolean(screen.queryByText(WELCOME))),
  });
  watching = true;
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByRole('img', { name: 'HoopBell' })).toBeOnTheScreen();
  unlock();
  await sees(/^Hello/);
  expect(new Set(frames)).toEqual(new Set([false]));
});

test('an expired token is renewed unseen, and an expired sign-in returns to Welcome', async () => {
  const { academy, launch, parent } = await stage();
  await launch(parent);
  await sees('Today, 16:00');
  academy.setClock('2027-01-21T18:00:00+09:00');
  await tap('Classes', 'tab');
  await sees('No team needed: children of any district play together.');

  academy.setClock('2027-03-01T09:00:00+09:00');
  await tap('Attendance', 'tab');
  await sees(/^You were signed out/);
});

test('a crash shows the recovery screen, is reported, and signs nobody out', async () => {
  // React logs every error that a boundary catches.
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { launch, parent } = await stage();
  const fault = new Error('The camera broke');
  const reported = [];
  await launch(parent, {
    crashes: { report: error => reported.push(error), failedCall() {} },
    Scanner() {
      throw fault;
    },
  });
  await tap('Scan to check in');
  await sees('Something went wrong');
  expect(reported).toEqual([fault]);
  log.mockRestore();
  await tap('Start again');
  await sees('Today, 16:00');
});

test('starting again forgets the answer that caused the crash', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { academy, launch, parent } = await stage();
  const { response } = academy.ports.http.interceptors;
  const spoiling = response.use(answer =>
    answer.config.url === '/home' ? { ...answer, data: {} } : answer,
  );
  await launch(parent);
  await sees('Something went wrong');
  response.eject(spoiling);
  log.mockRestore();
  await tap('Start again');
  await sees('Today, 16:00');
});
