import { expect, test } from 'vitest';
import { managedBranch, NEEDS_A_SLOT } from '../support/classes';
import { noticeTitles } from '../support/guardians';
import { addAbsences, approve, askMakeup, choice } from '../support/makeups';
import { mark, save, storedMarks } from '../support/roster';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

/** Aram has the one seat of a Saturday class as an approved makeup. Bora was absent too. */
async function approved() {
  const it = await managedBranch(academy);
  const absences = await addAbsences(academy, it, { capacity: 1 });
  const { body: request } = await askMakeup(
    it.aram,
    absences.missed,
    absences.slot,
  );
  await approve(it.coach, request);
  return { ...it, ...absences, path: `/makeups/${request.id}` };
}

test('withdrawing frees the seat, tells the coach once, and leaves the absence open', async () => {
  const { aram, bora, coach, host, missed, slot, path } = await approved();
  const answers = await Promise.all(
    [1, 2].map(() => aram.parent.post(`${path}/withdraw`)),
  );
  for (const { body } of answers)
    expect(body).toMatchObject({
      status: 'withdrawn',
      withdrawnByFamily: true,
    });
  expect(await storedMarks(coach, slot)).toEqual({});
  expect(
    (await noticeTitles(coach)).filter(title => /withdrew/.test(title)),
  ).toHaveLength(1);
  expect((await askMakeup(bora, missed, slot)).status).toBe(201);

  // Correcting the mark back and forth must not revive what the family gave up.
  await save(coach, missed, [mark(aram, 'present', 'absent')]);
  await save(coach, missed, [mark(aram, 'absent', 'present')]);
  expect(
    (await askMakeup(aram, missed, await academy.sessionOf(host, '2027-01-30')))
      .status,
  ).toBe(201);
});

test('a makeup that has begun cannot be withdrawn for a second one', async () => {
  const { aram, path, travelTo } = await approved();
  await travelTo('2027-01-23T16:00');
  expect((await aram.parent.post(`${path}/withdraw`)).body.code).toBe(
    'makeup_taken',
  );
});

test('staff can ask for another slot, and the parent picks any but that one', async () => {
  const { aram, coach, host, missed, slot, path, told } = await approved();
  const asked = await coach.post(`${path}/another-slot`, {
    reason: 'A match is on',
  });
  expect(asked.body).toMatchObject({
    ...NEEDS_A_SLOT,
    turnedDownReason: 'A match is on',
  });
  expect(await storedMarks(coach, slot)).toEqual({});
  expect(await told(aram, 'makeup_slot_turned_down')).toEqual([
    'A match is on (Bears · Sat 23 Jan 16:00)',
  ]);

  const offered = await aram.parent.get(
    `/makeup-slots?childId=${aram.id}&missedSessionId=${missed.id}`,
  );
  expect(offered.body.items[0].date).toBe('2027-01-30');
  const pick = async session =>
    (await aram.parent.put('/makeups', choice(aram, missed, session))).body;
  expect((await pick(slot)).code).toBe('slot_turned_down');
  expect(await pick(await academy.sessionOf(host, '2027-01-30'))).toMatchObject(
    { status: 'pending', turnedDownReason: null },
  );
  expect((await coach.delete(`${path}/another-slot`)).body.code).toBe(
    'makeup_moved',
  );
});

test('asking for another slot can be taken back while the seat is free', async () => {
  const { bora, coach, missed, slot, path } = await approved();
  const ask = () =>
    coach.post(`${path}/another-slot`, { reason: 'A match is on' });
  await ask();
  expect((await coach.delete(`${path}/another-slot`)).body).toMatchObject({
    status: 'pending',
    targetSessionId: slot.id,
  });

  await ask();
  await approve(coach, (await askMakeup(bora, missed, slot)).body);
  expect((await coach.delete(`${path}/another-slot`)).body.code).toBe(
    'slot_full',
  );
});
