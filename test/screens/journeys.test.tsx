import {
  attendanceApi,
  enrollmentApi,
  makeupsApi,
  tuitionApi,
} from '@hoopbell/domain';
import { act, fireEvent } from '@testing-library/react-native';
import { sees, stage, standIn, tap } from './app';

test('a parent enrolls, is declined, and pays with another card', async () => {
  const { launch, as, parent } = await stage();
  await launch(parent);
  await tap('Classes', 'tab');
  await tap('Open', 'tab');
  await tap('Enroll in Bears');
  await tap('Enroll and pay');
  for (const [card, outcome] of [
    ['test_decline', /declined/],
    ['test_ok', 'Payment complete'],
  ]) {
    await tap('Pay once');
    fireEvent(await standIn('card sheet'), 'token', card);
    await sees(outcome);
  }
  const { items } = await (await as(parent))(enrollmentApi.enrollments);
  expect(items[0]).toMatchObject({ classTitle: 'Bears', status: 'active' });
});

test('a renewal that fails on the 1st stands on Home', async () => {
  const { academy, launch, as, parent } = await stage();
  academy.runJobs();
  const call = await as(parent);
  const [{ id }] = (await call(enrollmentApi.enrollments)).items;
  await call(tuitionApi.startAutopay, {
    id,
    cardToken: 'test_decline_renewal',
  });
  academy.setClock('2027-02-01T12:00:00+09:00');
  academy.runJobs();
  await launch(parent);
  await sees('Auto-pay failed');
});

test('a coach saves a mark and a rider together', async () => {
  const { launch, as, coach, session } = await stage();
  await launch(coach);
  await tap('Take attendance');
  await tap('Minjun: Present', 'radio');
  await tap('Minjun: Shuttle', 'checkbox');
  await tap('Save 2 changes');
  await sees('All saved');
  const { items } = await (
    await as(coach)
  )(attendanceApi.roster, { id: session.id });
  expect(items).toMatchObject([{ status: 'present', shuttle: true }]);
});

test('an absence on the calendar leads to a pending makeup', async () => {
  const { academy, launch, as, parent, coach, child, tigers } = await stage();
  await (
    await as(coach)
  )(attendanceApi.saveRoster, {
    id: academy.sessionOf(tigers, '2027-01-14').id,
    changes: [{ childId: child.id, status: { from: null, to: 'absent' } }],
  });
  await launch(parent);
  await tap('Attendance', 'tab');
  await tap('Thu 14 Jan: Absent');
  await tap('Request a makeup');
  await tap(/23 Jan/, 'radio');
  await tap('Send request');
  await sees('Pending');
  const { items } = await (await as(parent))(makeupsApi.list);
  expect(items).toMatchObject([
    { target: { title: 'Bears', date: '2027-01-23' } },
  ]);
});

test('a save blocked offline says so only until the network is back', async () => {
  const { launch, coach } = await stage();
  let setConnected;
  await launch(coach, {
    watchNetwork(listener) {
      setConnected = listener;
      return () => {};
    },
  });
  await tap('Take attendance');
  await tap('Minjun: Present', 'radio');
  await act(async () => setConnected(false));
  await tap('Save 1 change');
  await sees(/Reconnect and try again/);
  await act(async () => setConnected(true));
  await sees(/The connection is back/);
  await tap('Retry');
  await sees('All saved');
});
