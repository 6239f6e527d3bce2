import { DAY } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { tablesHolding } from '../support/erasure';
import { addFamily } from '../support/family';
import {
  addGuardian,
  CARE_NOTE,
  childNames,
  invite,
  noticeTitles,
  signUpThrough,
  unusedNumber,
} from '../support/guardians';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

const preview = ({ code }) =>
  academy.anyone.post('/invitations/preview', { code });

test('a father signs up through an invitation, with no child of his own, and sees the family', async () => {
  const { parent, branch } = await addFamily(academy);
  const invitation = await invite(parent, 'full');
  expect(invitation.url).toBe(`/app/invitation#code=${invitation.code}`);
  expect(await tablesHolding(academy, invitation.code)).toEqual([]);
  expect((await preview(invitation)).body).toEqual({
    access: 'full',
    duty: null,
    branchName: 'Gangnam',
    invitedBy: 'Lee Jiyoung',
    expiresAt: invitation.expiresAt,
  });

  const father = await signUpThrough(academy, invitation);
  expect(father.body.parent).toMatchObject({
    currentBranchId: branch.id,
    families: [{ id: parent.id, access: 'full' }],
  });
  expect(await childNames(father)).toEqual(['Minjun']);
  expect(await noticeTitles(parent)).toEqual([
    'Kim Sora has joined your family',
  ]);
  expect((await preview(invitation)).body.code).toBe('invitation_unknown');
});

test.each([
  ['parent.birthDate', { birthDate: '2008-01-21' }],
  ['parent.phone', { phone: '010-0007-8888' }],
  ['parent.guardianConsent', { guardianConsent: false }],
])(
  'a sign-up refused for its %s leaves the invitation good',
  async (path, fault) => {
    const invitation = await invite((await addFamily(academy)).parent, 'full');
    const { body } = await signUpThrough(academy, invitation, fault);
    expect(Object.keys(body.fields)).toEqual([path]);
    expect(JSON.stringify(body)).not.toContain(invitation.phone);
    expect((await signUpThrough(academy, invitation)).status).toBe(201);
  },
);

test('an invitation ends when it is revoked, sent again or 14 days old', async () => {
  const { parent } = await addFamily(academy);
  const revoked = await invite(parent, 'view');
  await parent.delete(`/invitations/${revoked.id}`);
  const replaced = await invite(parent, 'view');
  const latest = await invite(parent, 'full', replaced.phone);
  for (const dead of [revoked, replaced])
    expect((await signUpThrough(academy, dead)).body.code).toBe(
      'invitation_unknown',
    );
  expect(
    (await parent.get('/me/families')).body.items[0].invitations,
  ).toMatchObject([{ id: latest.id }]);

  await academy.advance(14 * DAY + 1000);
  expect((await signUpThrough(academy, latest)).body.code).toBe(
    'invitation_unknown',
  );
  await academy.runJobs();
  expect(await tablesHolding(academy, latest.phone)).toEqual([]);
});

test('copies of one request, even at once, are told the same code', async () => {
  const { parent } = await addFamily(academy);
  const request = { phone: unusedNumber(), access: 'view' };
  const send = () =>
    parent.post(`/families/${parent.id}/invitations`, request, {
      'idempotency-key': 'once',
    });
  const [one, other] = await Promise.all([send(), send()]);
  expect(one.body).toEqual(other.body);
  expect((await preview(one.body)).status).toBe(200);
});

test('only the invited number accepts, and its number cannot be found by trying', async () => {
  const { parent, branch } = await addFamily(academy);
  const stranger = await academy.addParent(branch);
  const { code } = await invite(parent, 'full');
  const refusals = [];
  for (let tries = 0; tries < 11; tries++)
    refusals.push(
      (await stranger.post('/invitations/accept', { code })).body.code,
    );
  expect(refusals).toEqual([
    ...Array(10).fill('invitation_other_number'),
    'throttled',
  ]);
  expect(await childNames(stranger)).toEqual([]);
});

test('accepting twice at once joins once, and a repeat of the same request succeeds', async () => {
  const { parent, branch } = await addFamily(academy);
  const father = await academy.addParent(branch);
  const { code } = await invite(parent, 'full', father.phone);
  const accept = key =>
    father.post('/invitations/accept', { code }, { 'idempotency-key': key });
  const answers = await Promise.all(['a', 'b'].map(accept));
  expect(answers.map(each => each.status).sort()).toEqual([200, 422]);
  expect((await accept(answers[0].status === 200 ? 'a' : 'b')).status).toBe(
    200,
  );
  expect(await noticeTitles(parent)).toHaveLength(1);
});

test('a father who had typed in the same child ends with one, and its care note', async () => {
  const { parent, branch, child } = await addFamily(academy);
  const father = await academy.addParent(branch);
  const copy = await academy.addChild(father);
  await father.put(`/children/${copy.id}/care-note`, CARE_NOTE);
  const { body } = await father.post(
    '/invitations/accept',
    await invite(parent, 'full', father.phone),
  );
  expect(body.families).toEqual([{ id: parent.id, access: 'full' }]);
  expect(await childNames(father)).toEqual(['Minjun']);
  expect(
    (await parent.get(`/children/${child.id}/care-note`)).body.allergies,
  ).toBe('Peanuts');
});

test('a family has eight guardians at most, and none twice', async () => {
  const { parent } = await addFamily(academy);
  const father = await addGuardian(academy, parent, 'full');
  expect((await invite(parent, 'view', father.phone)).code).toBe(
    'already_guardian',
  );
  for (let count = 2; count < 8; count++) await invite(parent, 'view');
  expect((await invite(parent, 'view')).code).toBe('too_many_guardians');
});

test('a duty is given by someone above it, and adds to those held elsewhere', async () => {
  const [branch, elsewhere] = [
    await academy.addBranch(),
    await academy.addBranch(),
  ];
  const manager = await academy.addAdmin(branch);
  const owner = await academy.addAdmin(branch, { duty: 'owner' });
  const send = async (by, duty, phone = unusedNumber()) =>
    (await by.post(`/branches/${branch.id}/staff-invitations`, { phone, duty }))
      .body;

  const owners = await send(owner, 'manager');
  expect((await send(manager, 'manager')).code).toBe('duty_above_inviter');
  expect((await send(manager, 'coach', owners.phone)).code).toBe(
    'duty_above_inviter',
  );
  expect((await manager.delete(`/invitations/${owners.id}`)).status).toBe(403);

  const attendant = await signUpThrough(
    academy,
    await send(manager, 'attendant'),
    { guardianConsent: undefined },
  );
  expect(attendant.body.parent).toMatchObject({
    role: 'admin',
    duty: 'attendant',
    adminBranchId: branch.id,
    families: [],
  });

  const coach = await academy.addAdmin(elsewhere, { duty: 'coach' });
  await coach.post(
    '/invitations/accept',
    await send(manager, 'coach', coach.phone),
  );
  for (const { id } of [branch, elsewhere])
    expect((await coach.get(`/branches/${id}/sessions`)).status).toBe(200);
});

test('a family with no guardian is on the roster, pays at the desk, and joins by its own number', async () => {
  const {
    branch,
    coach: manager,
    academyClass,
    session,
  } = await academy.addRoster([]);
  const contact = { contactName: 'Choi Mina', contactPhone: unusedNumber() };
  const family = await academy.insert('families', {
    ...contact,
    branchId: branch.id,
    createdAt: new Date(),
  });
  await academy.addEnrollment(await academy.addChild(family), academyClass);
  await academy.runJobs();
  const row = async () =>
    (await manager.get(`/sessions/${session.id}/roster`)).body.items[0];
  expect(await row()).toMatchObject({
    parentName: 'Choi Mina',
    parentPhone: contact.contactPhone,
  });

  const record = (
    await manager.get(`/branches/${branch.id}/families/${family.id}`)
  ).body;
  expect(record).toMatchObject({
    parentId: null,
    deleted: false,
    guardians: [],
  });
  const paid = await manager.post(
    `/invoices/${record.owed[0].id}/manual-payment`,
    { method: 'cash' },
  );
  expect(paid.body.payment).toMatchObject({
    status: 'succeeded',
    parentId: null,
  });

  const send = phone => invite(manager, 'full', phone, family.id);
  expect((await send(manager.phone)).code).toBe('invite_own_number');
  const mother = await signUpThrough(academy, await send(contact.contactPhone));
  expect((await mother.get('/payments')).body.items).toMatchObject([
    { method: 'cash' },
  ]);
  expect((await row()).parentName).toBe('Kim Sora');
  expect((await send(manager.phone)).code).toBe('family_has_joined');

  await manager.delete(
    `/families/${family.id}/guardians/${mother.body.parent.id}`,
  );
  expect(await childNames(mother)).toEqual([]);
  expect((await row()).parentName).toBe('Choi Mina');
});
