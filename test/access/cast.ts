import { addGuardian } from '../support/guardians';

/** Whom each word in a line of this folder lets in. It is written out, so that it does not lean on the table that it checks. */
const LETS_IN = {
  owner: ['owner'],
  manager: ['manager', 'owner'],
  coach: ['coach', 'manager', 'owner'],
  attendant: [
    'attendant',
    'attendant who manages elsewhere',
    'coach',
    'manager',
    'owner',
  ],
  /** The world's parent alone, whose card or phone it is. */
  payer: ['mother'],
  full: ['mother', 'father'],
  view: ['mother', 'father', 'grandmother'],
  neighbour: ['neighbour'],
};

export const admittedBy = who => who.split(' ').flatMap(word => LETS_IN[word]);

/** These have no family of their own, and may hear nothing about money. */
export const WITHOUT_MONEY = ['attendant', 'grandmother'];

/** Every kind of caller, by name. Those who were removed still hold the tokens that they had. */
export async function castFor(world) {
  const { academy, branch, parent, otherFamily, otherAdmin } = world;
  const elsewhere = { id: otherAdmin.adminBranchId };
  const cast = {
    mother: parent,
    father: await addGuardian(academy, parent, 'full'),
    grandmother: await addGuardian(academy, parent, 'view'),
    neighbour: await academy.addParent(branch),
    "another branch's parent": otherFamily,
    owner: await academy.addAdmin(branch, { duty: 'owner' }),
  };
  await academy.addEnrollment(
    await academy.addChild(cast.neighbour, { name: 'Classmate' }),
    world.academyClass,
  );

  // Anyone who has chosen a branch may visit its room, so staff choose the other one.
  const hire = (at, duty) =>
    academy.addAdmin(at, { duty, currentBranchId: elsewhere.id });
  for (const duty of ['attendant', 'coach', 'manager']) {
    cast[duty] = await hire(branch, duty);
    cast[`another branch's ${duty}`] = await hire(elsewhere, duty);
  }
  await academy.sql`delete from guardians where parent_id = ${cast.attendant.id}`;
  const moonlighter = await hire(elsewhere, 'manager');
  await academy.insert('staff', {
    branchId: branch.id,
    parentId: moonlighter.id,
    duty: 'attendant',
  });
  cast['attendant who manages elsewhere'] = moonlighter;

  for (const duty of ['attendant', 'coach', 'manager', 'owner']) {
    const removed = (cast[`removed ${duty}`] = await hire(branch, duty));
    await cast.owner.delete(`/branches/${branch.id}/staff/${removed.id}`);
  }
  for (const access of ['full', 'view']) {
    const removed = await addGuardian(academy, parent, access);
    await parent.delete(`/families/${parent.id}/guardians/${removed.id}`);
    await removed.put('/me/branch', { branchId: elsewhere.id });
    cast[`removed ${access} guardian`] = removed;
  }
  return cast;
}
