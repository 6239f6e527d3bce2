import { attendanceApi } from '@hoopbell/domain';
import { act, screen } from '@testing-library/react-native';
import { PASSWORD } from '../../dev/logins';
import { control, fill, sees, stage, tap } from './app';

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** A network on which the server acts at once, but the answer to one request can be held back. */
function slowNetwork(academy) {
  const http = academy.ports.http.create();
  let held;
  http.interceptors.response.use(async response => {
    const { method, url } = response.config;
    if (held?.request.test(`${method} ${url}`)) {
      const { arrival } = held;
      held = undefined;
      await arrival;
    }
    return response;
  });
  return {
    http,
    /** Gives the way to let the answer through. */
    holdNext(request) {
      let arrive;
      held = { request, arrival: new Promise(resolve => (arrive = resolve)) };
      return () => {
        arrive();
        return settle();
      };
    },
  };
}

test('a save answered after Back leaves the parent where they are', async () => {
  const { academy, launch, parent } = await stage();
  const { http, holdNext } = slowNetwork(academy);
  await launch(parent, { http });
  await tap('Classes', 'tab');
  await tap('Open', 'tab');
  await tap('Enroll in Bears');
  const answer = holdNext(/^post .*enrollments$/);
  await tap('Enroll and pay');
  await tap('Back');
  await answer();
  await tap('Home', 'tab');
  await sees('Minjun · Bears · January');
});

test('a sign-in answered late does not displace the one made meanwhile', async () => {
  const { academy, launch, parent, coach } = await stage();
  const { http, holdNext } = slowNetwork(academy);
  async function signIn({ phone }) {
    await tap('Sign in');
    await fill('Mobile number or e-mail', phone);
    await fill('Password', PASSWORD);
    await tap('Sign in');
  }
  await launch(undefined, { http });
  const answer = holdNext(/^post/);
  await signIn(coach);
  await tap('Back');
  await signIn(parent);
  await sees(/^Hello/);
  await answer();
  expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
});

test('a rider ticked while the shuttle list is on its way is on the list', async () => {
  const { academy, launch, as, coach, child, session } = await stage();
  const colleague = await as(coach);
  const { http, holdNext } = slowNetwork(academy);
  let socket;
  async function save(change) {
    await colleague(attendanceApi.saveRoster, {
      id: session.id,
      changes: [{ childId: child.id, ...change }],
    });
    socket.onEvent({ type: 'roster', sessionId: session.id });
    await settle();
  }
  await launch(coach, {
    http,
    openSocket: listener => academy.ports.openSocket((socket = listener)),
  });
  await control('button', 'Take attendance');
  await settle();

  const answer = holdNext(/shuttle/);
  await save({ status: { from: null, to: 'present' } });
  await save({ shuttle: { from: false, to: true } });
  await answer();
  await tap('1 rider');
  await sees('Daechi · Grade 4');
});
