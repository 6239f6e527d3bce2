import { expect, test } from 'vitest';
import {
  mark,
  ride,
  save,
  scan,
  showCode,
  storedMarks,
} from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

test("the first scan gives present and keeps the shuttle; the next never undoes the coach's correction", async () => {
  const {
    coach,
    session,
    children: [a],
  } = await academy.addRoster(['A']);
  await save(coach, session, [ride(a)]);
  const code = await showCode(coach, session);
  expect(code).toMatch(/^[0-9a-f]{32}$/);

  const scans = await Promise.all(
    Array.from({ length: 5 }, () => scan(a, code)),
  );
  expect(scans.filter(({ body }) => body.result === 'checked_in')).toHaveLength(
    1,
  );
  expect(await storedMarks(coach, session)).toEqual({ A: 'present+shuttle' });

  await save(coach, session, [mark(a, 'absent', 'present')]);
  expect((await scan(a, code)).body).toMatchObject({
    result: 'already_checked_in',
    children: [{ state: 'changed_by_coach', status: 'absent' }],
  });
  expect(await storedMarks(coach, session)).toEqual({ A: 'absent+shuttle' });
  expect(
    JSON.stringify([
      scans[0].body,
      (await a.parent.get(`/children/${a.id}/attendance`)).body,
    ]),
  ).not.toContain(code);
});

test("a code works for its own session, on Seoul's date, while the method is QR", async () => {
  const {
    coach,
    academyClass,
    session,
    children: [a],
  } = await academy.addRoster(['A']);
  const other = await academy.addRoster([]);
  const code = await showCode(coach, session);
  expect((await scan(a, 'https://example.com')).body.code).toBe('qr_unknown');
  expect(
    (await scan(a, await showCode(other.coach, other.session))).body.code,
  ).toBe('not_on_roster');
  expect(
    (
      await scan(
        a,
        await showCode(
          coach,
          await academy.sessionOf(academyClass, '2027-01-28'),
        ),
      )
    ).body.code,
  ).toBe('qr_expired');
  await coach.put(`/sessions/${session.id}/method`, { method: 'manual' });
  expect((await scan(a, code)).body.code).toBe('qr_expired');

  await showCode(coach, session);
  await academy.setClock('2027-01-22T00:00:00+09:00');
  await a.parent.signIn();
  expect((await scan(a, code)).body.code).toBe('qr_expired');
});

test("a late arrival's scan overrules absent only until the session ends", async () => {
  const {
    coach,
    session,
    children: [a, b, c],
  } = await academy.addRoster(['A', 'B', 'C']);
  const code = await showCode(coach, session);
  await save(coach, session, [mark(a, 'absent'), mark(b, 'absent')]);
  await scan(a, code);

  await academy.setClock('2027-01-21T17:00:00+09:00');
  for (const account of [coach, b.parent, c.parent]) await account.signIn();
  expect((await scan(b, code)).body.code).toBe('session_over');
  await scan(c, code);
  expect(await storedMarks(coach, session)).toEqual({
    A: 'present',
    B: 'absent',
    C: 'present',
  });
});

test('a parent with two children on the roster is asked which', async () => {
  const {
    coach,
    academyClass,
    session,
    children: [a],
  } = await academy.addRoster(['A']);
  await academy.addEnrollment(
    await academy.addChild(a.parent, { name: 'Twin' }),
    academyClass,
  );
  const { body } = await a.parent.post('/check-ins', {
    qrToken: await showCode(coach, session),
  });
  expect(body).toMatchObject({
    result: 'choose_child',
    children: [{ name: 'A' }, { name: 'Twin' }],
  });
  expect(await storedMarks(coach, session)).toEqual({
    A: 'unmarked',
    Twin: 'unmarked',
  });
});

test('siblings who have both scanned are not asked for again, and each shows the mark that stands', async () => {
  const {
    coach,
    academyClass,
    session,
    children: [a],
  } = await academy.addRoster(['A']);
  const twin = {
    ...(await academy.addChild(a.parent, { name: 'Twin' })),
    parent: a.parent,
  };
  await academy.addEnrollment(twin, academyClass);
  const qrToken = await showCode(coach, session);
  const scanAgain = async () =>
    (await a.parent.post('/check-ins', { qrToken })).body;
  await scan(a, qrToken);
  expect(await scanAgain()).toMatchObject({
    result: 'choose_child',
    children: [{ state: 'present' }, { state: 'expected' }],
  });

  await scan(twin, qrToken);
  expect(await scanAgain()).toMatchObject({
    result: 'already_checked_in',
    children: [{ state: 'present' }, { state: 'present' }],
  });

  await save(coach, session, [mark(twin, null, 'present')]);
  expect((await scanAgain()).children).toMatchObject([
    { state: 'present' },
    { state: 'changed_by_coach', status: null },
  ]);
});

test('a scan after the end is shown as late, with its time, until the coach confirms or changes the mark', async () => {
  const {
    branch,
    coach,
    session,
    children: [a, b, c],
  } = await academy.addRoster(['A', 'B', 'C']);
  const code = await showCode(coach, session);
  await scan(a, code);
  await academy.setClock('2027-01-21T23:50:00+09:00');
  for (const account of [coach, b.parent, c.parent]) await account.signIn();
  const at = expect.stringMatching(/^2027-01-21T14:50:.*Z$/);
  expect((await scan(b, code)).body).toMatchObject({
    result: 'checked_in',
    children: [{ lateScanAt: at }],
  });
  await scan(c, code);
  await save(coach, session, [ride(b)]);

  const read = async path => (await coach.get(path)).body;
  const called = [
    {
      lateScans: [
        { name: 'B', at },
        { name: 'C', at },
      ],
    },
  ];
  expect((await read(`/sessions/${session.id}/roster`)).items).toMatchObject([
    { lateScanAt: null },
    { lateScanAt: at, status: 'present' },
    { lateScanAt: at },
  ]);
  expect((await read(`/branches/${branch.id}/sessions`)).items).toMatchObject(
    called,
  );
  expect((await read(`/branches/${branch.id}/desk`)).lateScanned).toMatchObject(
    called,
  );

  await save(coach, session, [
    mark(b, 'present', 'present'),
    mark(c, 'absent', 'present'),
  ]);
  expect((await read(`/branches/${branch.id}/desk`)).lateScanned).toEqual([]);
  expect(await storedMarks(coach, session)).toEqual({
    A: 'present',
    B: 'present+shuttle',
    C: 'absent',
  });
});
