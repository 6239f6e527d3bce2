import { attendanceApi } from '@hoopbell/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { sees, stage, standIn, tap } from './app';

async function atTheDoor() {
  const { academy, launch, as, parent, coach, tigers } = await stage();
  const admin = await as(coach);
  await launch(parent);
  await tap('Scan to check in');
  return {
    camera: await standIn('camera'),
    checkIns: () =>
      academy.requests.filter(endpoint => endpoint === attendanceApi.checkIn),
    async codeOf(date) {
      const { id } = academy.sessionOf(tigers, date);
      return (await admin(attendanceApi.setMethod, { id, method: 'qr' }))
        .qrToken;
    },
  };
}

test('thirty scanner callbacks make one request', async () => {
  const { camera, checkIns, codeOf } = await atTheDoor();
  const code = await codeOf('2027-01-21');
  const { onCode } = camera.props;
  // In bursts, so that some come before the screen has redrawn and some after.
  for (let burst = 0; burst < 3; burst++)
    await act(async () => Array(10).fill(code).forEach(onCode));
  await sees('Minjun is checked in');
  expect(checkIns()).toHaveLength(1);
});

test.each([
  ['refused', 'The camera is turned off', 1],
  ['missing', 'No camera is available', 0],
])(
  'a %s camera says so, and can be tried again',
  async (fault, title, settingsButtons) => {
    fireEvent((await atTheDoor()).camera, 'fault', fault);
    await sees(title);
    expect(
      screen.queryAllByRole('button', { name: 'Open Settings' }),
    ).toHaveLength(settingsButtons);
    await tap('Retry');
    await standIn('camera');
  },
);

test('a foreign code is named as such, and never leaves the phone', async () => {
  const { camera, checkIns } = await atTheDoor();
  fireEvent(camera, 'code', 'WIFI:S:Gym;P:secret;;');
  await sees(/^This is not a HoopBell check-in code/);
  expect(checkIns()).toEqual([]);
});

test("last week's code is refused, and today's then works", async () => {
  const { camera, codeOf } = await atTheDoor();
  fireEvent(camera, 'code', await codeOf('2027-01-14'));
  await sees(/^This code is not valid now/);
  await tap('Scan again');
  fireEvent(await standIn('camera'), 'code', await codeOf('2027-01-21'));
  await sees('Minjun is checked in');
});
