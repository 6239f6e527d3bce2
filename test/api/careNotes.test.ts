import { expect, test } from 'vitest';
import { addGuardian, CARE_NOTE, noticeTitles } from '../support/guardians';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

async function pupil() {
  const {
    branch,
    children: [child],
  } = await academy.addRoster(['Minjun']);
  return {
    branch,
    child,
    parent: child.parent,
    path: `/children/${child.id}/care-note`,
    attendant: await academy.addAdmin(branch, { duty: 'attendant' }),
    stored: () =>
      academy.sql`select * from care_notes where child_id = ${child.id}`,
  };
}

test('health details need their own consent, which goes with them', async () => {
  const { parent, path, stored } = await pupil();
  const refused = await parent.put(path, {
    ...CARE_NOTE,
    healthConsent: false,
  });
  expect(Object.keys(refused.body.fields)).toEqual(['healthConsent']);

  await parent.put(path, CARE_NOTE);
  expect(await stored()).toMatchObject([
    { healthConsentBy: parent.id, healthConsentAt: expect.any(String) },
  ]);
  await parent.put(path, {
    ...CARE_NOTE,
    allergies: ' ',
    conditions: '',
    healthConsent: false,
  });
  expect(await stored()).toMatchObject([
    { allergies: '', healthConsentAt: null, mustBeMet: true },
  ]);
});

test("a save does not overwrite another guardian's, who is told of it", async () => {
  const { parent, path } = await pupil();
  const father = await addGuardian(academy, parent, 'full');
  await parent.put(path, { ...CARE_NOTE, revision: 0 });
  expect(
    (await father.put(path, { ...CARE_NOTE, allergies: '', revision: 0 })).body
      .code,
  ).toBe('care_note_changed');
  expect(await noticeTitles(father)).toEqual([
    "Minjun's care note has changed",
  ]);
});

test("an attendant gets the day's notes, and each download and look is logged once", async () => {
  const { branch, child, parent, path, attendant } = await pupil();
  await parent.put(path, CARE_NOTE);
  const day = `/branches/${branch.id}/care-notes`;
  for (const read of [day, day, path, path]) await attendant.get(read);
  await parent.get(path);

  expect((await attendant.get(day)).body.items).toMatchObject([
    {
      childId: child.id,
      allergies: 'Peanuts',
      collectors: CARE_NOTE.collectors,
    },
  ]);
  expect((await attendant.get(`${day}?date=2027-01-22`)).body.items).toEqual(
    [],
  );
  expect(
    await academy.sql`select action, actor_id from audit_entries where branch_id = ${branch.id} order by id`,
  ).toEqual(
    ['careNotes.downloaded', 'careNote.opened'].map(action => ({
      action,
      actorId: attendant.id,
    })),
  );
});

test('a branch that the child has left reads no note, and deleting the child erases it', async () => {
  const { branch, child, parent, path, attendant, stored } = await pupil();
  await parent.put(path, CARE_NOTE);
  await academy.sql`update enrollments set status = 'ended', last_day = '2027-01-14' where child_id = ${child.id}`;
  expect((await attendant.get(path)).status).toBe(404);
  expect(
    (await attendant.get(`/branches/${branch.id}/care-notes?date=2027-01-14`))
      .body.items,
  ).toEqual([]);
  await parent.delete(`/children/${child.id}`);
  expect(await stored()).toEqual([]);
});
