import { transaction } from '@hoopbell/backend/db/transaction';
import { withdrawMakeupsOf } from '@hoopbell/backend/services/makeups/release';
import { expect, test } from 'vitest';
import { addAbsences, approve, askMakeup, choice } from '../support/makeups';
import { classFields, numberedNames } from '../support/records';
import { mark, ride, save, storedMarks } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

/** A child's request for the one seat of Saturday's class. */
async function requested(status) {
  const roster = await academy.addRoster(['A', 'B']);
  const {
    coach,
    children: [a, b],
  } = roster;
  const absence = await addAbsences(academy, roster, { capacity: 1 });
  const request = (await askMakeup(a, absence.missed, absence.slot, 'Flu'))
    .body;
  if (status === 'approved') await approve(coach, request);
  return {
    ...roster,
    ...absence,
    a,
    b,
    request,
    latest: async () => (await a.parent.get('/makeups')).body.items[0],
    correct: () => save(coach, absence.missed, [mark(a, 'present', 'absent')]),
    async travelTo(time) {
      await academy.setClock(`2027-01-23T${time}:00+09:00`);
      await Promise.all([coach.signIn(), a.parent.signIn()]);
    },
  };
}

const cancel = (coach, session) =>
  coach.post(`/sessions/${session.id}/cancel`, { reason: 'Snow' });

const mishaps = {
  slot_cancelled: ({ coach, slot }) => cancel(coach, slot),
  slot_passed: ({ travelTo }) => travelTo('16:00'),
  slot_full: ({ b, host }) => academy.addEnrollment(b, host),
  slot_joined: ({ a, host }) => academy.addEnrollment(a, host),
};

test.each([
  ['pending', 'slot_cancelled'],
  ['pending', 'slot_passed'],
  ['pending', 'slot_full'],
  ['approved', 'slot_cancelled'],
  ['approved', 'slot_joined'],
  ['approved', 'slot_full'],
])(
  '%s and %s: the parent is told once and picks again on the same request',
  async (status, slotLost) => {
    const story = await requested(status);
    const { a, branch, coach, missed, request, latest } = story;
    await mishaps[slotLost](story);
    await Promise.all([academy.runJobs(), academy.runJobs()]);

    expect(await latest()).toMatchObject({
      status: 'pending',
      target: null,
      slotLost,
    });
    const told = await academy.sentTo(a.parent.id);
    expect(told.filter(text => text.includes('pick another'))).toHaveLength(1);
    expect((await approve(coach, request)).body.code).toBe(slotLost);

    const sunday = await academy.addClass(branch, { weekday: 0 });
    const other = await academy.sessionOf(sunday, '2027-01-24');
    await a.parent.put('/makeups', choice(a, missed, other));
    expect((await approve(coach, request)).body).toMatchObject({
      status: 'approved',
      targetSessionId: other.id,
      slotLost: null,
    });
  },
);

test.each(['pending', 'approved'])(
  "a makeup that is %s is handed back when the child's own class moves onto it",
  async status => {
    const { coach, academyClass, latest } = await requested(status);
    await coach.put(
      `/classes/${academyClass.id}`,
      classFields({ weekday: 6, startTime: '16:30' }),
    );
    await academy.runJobs();
    expect(await latest()).toMatchObject({
      status: 'pending',
      slotLost: 'slot_joined',
    });
  },
);

test('approval checks the seat again, without waiting for the sweep', async () => {
  const story = await requested('pending');
  await mishaps.slot_full(story);
  expect((await approve(story.coach, story.request)).status).toBe(409);
  expect((await story.latest()).slotLost).toBe('slot_full');
});

test('an approved makeup keeps its place once its class has begun, however full that gets', async () => {
  const story = await requested('approved');
  for (const mishap of [mishaps.slot_passed, mishaps.slot_full]) {
    await mishap(story);
    await academy.runJobs();
    expect((await story.latest()).status).toBe('approved');
  }
});

test.each(['pending', 'approved'])(
  'correcting the absence withdraws a makeup that is %s, and changing it back restores it',
  async status => {
    const { a, coach, missed, slot, request, latest, correct } =
      await requested(status);
    await save(coach, slot, [ride(a)]);
    await correct();
    expect((await latest()).status).toBe('withdrawn');
    expect(await storedMarks(coach, slot)).toEqual({});
    expect(await academy.sentTo(a.parent.id)).toContain(
      'A: makeup withdrawn\nTigers on Thu 14 Jan no longer counts as an absence.',
    );

    await save(coach, missed, [mark(a, 'absent', 'present')]);
    expect(await latest()).toMatchObject({
      id: request.id,
      status,
      targetSessionId: slot.id,
    });
    expect((await academy.sentTo(a.parent.id)).join()).toMatch(
      /(back on|open again)\nBears/,
    );
    // Only an approved guest was on the roster to be ticked, and that family still expects the van.
    await approve(coach, request);
    expect(await storedMarks(coach, slot)).toEqual({
      A: status === 'approved' ? 'unmarked+shuttle' : 'unmarked',
    });
  },
);

test.each([
  ['taken', mishaps.slot_full, 'slot_full'],
  [
    'moved',
    ({ coach, host }) =>
      coach.put(`/classes/${host.id}`, classFields({ weekday: 0 })),
    'slot_cancelled',
  ],
])(
  'a withdrawn makeup whose slot was %s comes back for its parent to pick another',
  async (_, mishap, slotLost) => {
    const story = await requested('approved');
    const { a, coach, missed, slot, latest, correct } = story;
    await correct();
    await mishap(story);
    await save(coach, missed, [mark(a, 'absent', 'present')]);
    expect(await latest()).toMatchObject({
      status: 'pending',
      target: null,
      slotLost,
    });
    expect(await storedMarks(coach, slot)).not.toHaveProperty('A');
  },
);

test.each([
  ['checked in at the door', '15:55', 'present'],
  ['whose class has begun', '16:05', null],
])('a makeup %s outlasts a correction', async (_, time, marked) => {
  const { a, coach, slot, latest, correct, travelTo } =
    await requested('approved');
  await travelTo(time);
  await save(coach, slot, [mark(a, marked)]);
  await correct();
  expect((await latest()).status).toBe('approved');
});

test('cancelling the missed session withdraws its makeup', async () => {
  const { coach, missed, latest } = await requested('approved');
  await cancel(coach, missed);
  expect((await latest()).status).toBe('withdrawn');
});

test('a correction that races approvals leaves no makeup standing', async () => {
  const roster = await academy.addRoster(numberedNames(3));
  const { coach, children } = roster;
  const { missed, slot } = await addAbsences(academy, roster);
  const requests = await Promise.all(
    children.map(child => askMakeup(child, missed, slot)),
  );
  const answers = await Promise.all([
    ...requests.map(({ body }) => approve(coach, body)),
    save(
      coach,
      missed,
      children.map(child => mark(child, 'present', 'absent')),
    ),
  ]);
  expect(answers.map(each => each.status)).not.toContain(500);
  expect(await storedMarks(coach, slot)).toEqual({});
});

test("a guest reopens today's finished roster, and their withdrawal closes it", async () => {
  const { b, coach, host, slot, request, correct, travelTo } =
    await requested('pending');
  await academy.sql`update classes set capacity = 2 where id = ${host.id}`;
  await academy.addEnrollment(b, host);
  await travelTo('15:00');
  await save(coach, slot, [mark(b, 'excused')]);
  const progress = async () =>
    (await academy.sessionOf(host, slot.date)).status;

  await approve(coach, request);
  expect(await progress()).toBe('scheduled');
  await correct();
  expect(await progress()).toBe('done');
});

test('deleting a child frees the seat and erases the note', async () => {
  const { a, coach, slot, latest } = await requested('approved');
  await transaction(academy.db, trx =>
    withdrawMakeupsOf(academy.context, trx, a.id),
  );
  expect(await latest()).toMatchObject({ status: 'withdrawn', note: '' });
  expect(await storedMarks(coach, slot)).toEqual({});
});
