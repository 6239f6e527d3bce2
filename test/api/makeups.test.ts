import { expect, test } from 'vitest';
import { addAbsences, approve, askMakeup, choice } from '../support/makeups';
import { numberedNames } from '../support/records';
import { mark, save, storedMarks } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

async function absent(names, hostClass?) {
  const roster = await academy.addRoster(names);
  const [a, b] = roster.children;
  return {
    ...roster,
    a,
    b,
    ...(await addAbsences(academy, roster, hostClass)),
  };
}

const refusal = async answer => (await answer).body.code;
const offered = async (child, missed) =>
  (
    await child.parent.get(
      `/makeup-slots?childId=${child.id}&missedSessionId=${missed.id}`,
    )
  ).body.items;

test('approval puts the child on the roster and the calendar, and tells the parent once', async () => {
  const { a, coach, branch, missed, slot } = await absent(['A']);
  const { status, body } = await askMakeup(a, missed, slot, ' Had a cold ');
  expect([status, body.status, body.note]).toEqual([
    201,
    'pending',
    'Had a cold',
  ]);
  expect(await storedMarks(coach, slot)).toEqual({});
  expect(await academy.sentTo(coach.id)).toEqual([
    'A: makeup requested\nBears · Sat 23 Jan 16:00',
  ]);
  const desk = await coach.get(`/branches/${branch.id}/desk`);
  expect(desk.body.pendingMakeups).toBe(1);

  const twice = await Promise.all([approve(coach, body), approve(coach, body)]);
  expect(twice.map(each => each.body.status)).toEqual(['approved', 'approved']);
  expect(await storedMarks(coach, slot)).toEqual({ A: 'unmarked' });
  const calendar = await a.parent.get(`/children/${a.id}/attendance`);
  expect(calendar.body.items.filter(entry => entry.makeup)).toMatchObject([
    { sessionId: slot.id, status: 'upcoming' },
  ]);
  expect((await academy.sentTo(a.parent.id)).slice(1)).toEqual([
    'A: makeup approved\nBears · Sat 23 Jan 16:00',
  ]);
});

test('only an absence earns a makeup, once, and a missed makeup earns none', async () => {
  const { a, coach, academyClass, host, missed, slot } = await absent(['A']);
  const earlier = await academy.sessionOf(academyClass, '2027-01-07');
  expect(await refusal(askMakeup(a, earlier, slot))).toBe('not_an_absence');
  await save(coach, earlier, [mark(a, 'excused')]);
  expect(await refusal(askMakeup(a, earlier, slot))).toBe('not_an_absence');

  const next = await academy.sessionOf(host, '2027-01-30');
  const answers = await Promise.all(
    [1, 2, 3].map(() => askMakeup(a, missed, slot)),
  );
  expect(answers.map(each => each.status).sort()).toEqual([201, 409, 409]);
  expect(await refusal(askMakeup(a, missed, next))).toBe('makeup_requested');

  await approve(coach, answers.find(each => each.status === 201).body);
  await academy.setClock('2027-01-23T18:00:00+09:00');
  await Promise.all([coach.signIn(), a.parent.signIn()]);
  await save(coach, slot, [mark(a, 'absent')]);
  expect(await refusal(askMakeup(a, slot, next))).toBe('missed_makeup');
});

test('day 30 counts until midnight in Seoul, and a request made in time can still be moved', async () => {
  const { a, b, host, missed } = await absent(['A', 'B']);
  const slot = await academy.sessionOf(host, '2027-02-20');
  await academy.setClock('2027-02-13T23:59:00+09:00');
  await Promise.all([a.parent.signIn(), b.parent.signIn()]);
  expect((await askMakeup(a, missed, slot)).status).toBe(201);
  await academy.setClock('2027-02-14T00:00:00+09:00');
  expect(await refusal(askMakeup(b, missed, slot))).toBe('makeup_too_late');

  const next = await academy.sessionOf(host, '2027-02-27');
  const moved = await a.parent.put('/makeups', choice(a, missed, next));
  expect(moved.body.targetSessionId).toBe(next.id);
});

test('a session that is not offered is refused, with the reason', async () => {
  const { a, b, branch, academyClass, host, missed, slot } = await absent([
    'A',
    'B',
  ]);
  const saturday = async (traits, at = branch) =>
    academy.sessionOf(
      await academy.addClass(at, { weekday: 6, ...traits }),
      '2027-01-23',
    );
  const [full, cancelled, nextDoor, forAnyChild] = [
    await saturday({ capacity: 1 }),
    await saturday({}),
    await saturday({ type: 'team', gender: 'M', district: 'Seocho-gu' }),
    await saturday({ type: 'private', capacity: 4, gradeMin: 5, gender: 'F' }),
  ];
  await academy.addEnrollment(
    b,
    { id: full.classId },
    { lastDay: '2027-01-31' },
  );
  await academy.sql`update sessions set status = 'cancelled' where id = ${cancelled.id}`;
  const barred = [
    [full, 'slot_full'],
    [cancelled, 'slot_cancelled'],
    [await saturday({ gender: 'F' }), 'slot_unsuited'],
    [await saturday({ gradeMin: 5 }), 'slot_unsuited'],
    [await saturday({}, await academy.addBranch()), 'slot_elsewhere'],
    [await academy.sessionOf(host, '2027-01-16'), 'slot_passed'],
    [await academy.sessionOf(academyClass, '2027-01-28'), 'slot_joined'],
  ];

  const ids = (await offered(a, missed)).map(each => each.id);
  const vacated = await academy.sessionOf({ id: full.classId }, '2027-02-06');
  expect(ids).toEqual(
    expect.arrayContaining([slot.id, nextDoor.id, forAnyChild.id, vacated.id]),
  );
  for (const [session, code] of barred) {
    expect(ids).not.toContain(session.id);
    expect(await refusal(askMakeup(a, missed, session))).toBe(code);
  }
});

test('two absences of one child cannot share a slot', async () => {
  const { a, coach, academyClass, missed, slot } = await absent(['A']);
  const earlier = await academy.sessionOf(academyClass, '2027-01-07');
  await save(coach, earlier, [mark(a, 'absent')]);
  const codes = await Promise.all(
    [missed, earlier].map(each => refusal(askMakeup(a, each, slot))),
  );
  expect(codes.sort()).toEqual(['slot_joined', undefined]);
});

test('approvals racing for one seat admit one, and the other parents pick again', async () => {
  const { children, coach, missed, slot } = await absent(numberedNames(5), {
    capacity: 1,
  });
  const requests = await Promise.all(
    children.map(child => askMakeup(child, missed, slot)),
  );
  const answers = await Promise.all(
    requests.map(({ body }) => approve(coach, body)),
  );

  expect(answers.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'approved',
    ...Array(4).fill('slot_full'),
  ]);
  expect(Object.keys(await storedMarks(coach, slot))).toHaveLength(1);
  const loser = children[answers.findIndex(each => each.status === 409)];
  expect((await loser.parent.get('/makeups')).body.items).toMatchObject([
    { status: 'pending', targetSessionId: null, slotLost: 'slot_full' },
  ]);
  expect((await offered(loser, missed))[0].date).toBe('2027-01-30');
});

test('a decision is for the slot that the administrator saw', async () => {
  const { a, coach, host, missed, slot } = await absent(['A']);
  const { body } = await askMakeup(a, missed, slot);
  const next = await academy.sessionOf(host, '2027-01-30');
  await a.parent.put('/makeups', choice(a, missed, next));
  expect(
    await refusal(approve(coach, body, { targetSessionId: slot.id })),
  ).toBe('makeup_moved');
  const stale = { reason: 'Match day', targetSessionId: slot.id };
  expect(await refusal(coach.post(`/makeups/${body.id}/decline`, stale))).toBe(
    'makeup_moved',
  );
  expect(await academy.sentTo(coach.id)).toContain(
    'A: makeup slot changed\nBears · Sat 30 Jan 16:00',
  );
});

test("a notice's request is found in either view, by its family and branch alone", async () => {
  const { a, b, branch, coach, missed, slot } = await absent(['A', 'B']);
  const { body } = await askMakeup(a, missed, slot);
  await askMakeup(b, missed, slot);
  await approve(coach, body);
  const elsewhere = await academy.addRoster([]);
  const listed = async (reader, path) =>
    (await reader.get(`${path}/makeups?only=${body.id}`)).body.items.map(
      item => item.id,
    );

  expect(await listed(a.parent, '')).toEqual([body.id]);
  expect(await listed(coach, `/branches/${branch.id}`)).toEqual([body.id]);
  expect(await listed(b.parent, '')).toEqual([]);
  expect(
    await listed(elsewhere.coach, `/branches/${elsewhere.branch.id}`),
  ).toEqual([]);
});

test('a decline needs a reason, passes it on, and is final', async () => {
  const { a, coach, missed, slot } = await absent(['A']);
  const { body } = await askMakeup(a, missed, slot);
  const decline = reason =>
    coach.post(`/makeups/${body.id}/decline`, { reason });
  expect((await decline(' \n')).body.fields).toEqual({
    reason: 'This is required.',
  });
  expect((await decline('Match day')).body).toMatchObject({
    status: 'declined',
    declineReason: 'Match day',
  });
  expect(await academy.sentTo(a.parent.id)).toContain(
    'A: makeup declined\nMatch day',
  );
  expect(await refusal(approve(coach, body))).toBe('makeup_settled');
  expect(await refusal(askMakeup(a, missed, slot))).toBe('makeup_settled');
});

test("a branch's waiting requests come oldest first, a page at a time", async () => {
  const { children, branch, coach, missed, slot } = await absent(
    numberedNames(32),
  );
  for (const child of children) await askMakeup(child, missed, slot);
  const list = async query =>
    (await coach.get(`/branches/${branch.id}/makeups?${query}`)).body;
  const first = await list('');
  await approve(coach, first.items.at(-1));
  const second = await list(`cursor=${first.nextCursor}`);

  expect([...first.items, ...second.items].map(each => each.childName)).toEqual(
    numberedNames(32),
  );
  expect((await list('view=history')).items).toMatchObject([
    { childName: 'Child 30' },
  ]);
});

test('a slot is not offered while the child is due at another class, at any branch', async () => {
  const roster = await academy.addRoster(['A']);
  const {
    branch,
    coach,
    academyClass,
    children: [a],
  } = roster;
  const { missed, slot } = await addAbsences(academy, roster);
  const saturday = async (at, startTime) => {
    const added = await academy.addClass(at, { weekday: 6, startTime });
    return { added, session: await academy.sessionOf(added, slot.date) };
  };
  const own = await saturday(await academy.addBranch(), '10:00');
  await academy.addEnrollment(a, own.added);
  const clashing = await saturday(branch, '10:59');
  for (const time of ['09:00', '09:01', '11:00', '16:30'])
    await saturday(branch, time);
  const earlier = await academy.sessionOf(academyClass, '2027-01-07');
  await save(coach, earlier, [mark(a, 'absent')]);
  await askMakeup(a, earlier, slot);
  const times = async () =>
    (await offered(a, missed))
      .filter(each => each.date === slot.date)
      .map(each => each.startTime);

  expect(await times()).toEqual(['09:00', '11:00']);
  expect((await askMakeup(a, missed, clashing.session)).body.code).toBe(
    'slot_joined',
  );
  await academy.sql`update sessions set status = 'cancelled' where id = ${own.session.id}`;
  expect(await times()).toEqual(['09:00', '09:01', '10:59', '11:00']);
});

test('a big timetable offers its slots a hundred at a time, soonest first, and loses none', async () => {
  const { a, branch, missed } = await absent(['A']);
  for (let added = 0; added < 18; added++)
    await academy.addClass(branch, {
      title: added % 3 ? 'Owls' : 'Girls',
      gender: added % 3 ? 'mixed' : 'F',
      weekday: 1,
    });
  const path = `/makeup-slots?childId=${a.id}&missedSessionId=${missed.id}`;
  const first = (await a.parent.get(path)).body;
  const rest = (await a.parent.get(`${path}&cursor=${first.nextCursor}`)).body;

  expect([first.items.length, rest.nextCursor]).toEqual([100, undefined]);
  expect([...first.items, ...rest.items]).toMatchObject(
    await academy.sql`
      select s.id from sessions s join classes c on c.id = s.class_id
      where c.branch_id = ${branch.id} and c.title in ('Owls', 'Bears') and s.date > '2027-01-21' order by s.date, s.id`,
  );
});

test('an absence is offered until it is requested, or its thirty days are over', async () => {
  const { a, b, missed, slot } = await absent(['A', 'B']);
  const unrequested = async ({ parent }) =>
    (await (await parent.signIn()).get('/makeup-absences')).body.items;
  await askMakeup(a, missed, slot);
  expect(await unrequested(a)).toEqual([]);
  await academy.setClock('2027-02-13T23:00:00+09:00');
  expect(await unrequested(b)).toMatchObject([
    { childName: 'B', missedSessionId: missed.id },
  ]);
  await academy.setClock('2027-02-14T00:00:00+09:00');
  expect(await unrequested(b)).toEqual([]);
});
