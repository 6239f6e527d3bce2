/** A branch with one child in a class, and someone of every duty. */
export async function addStaffedBranch(academy) {
  const {
    coach: manager,
    children,
    ...roster
  } = await academy.addRoster(['Minjun']);
  const { branch } = roster;
  const hire = (duty, name) => academy.addAdmin(branch, { duty, name });
  const at = `/branches/${branch.id}`;
  return {
    ...roster,
    at,
    child: children[0],
    parent: children[0].parent,
    attendant: await hire('attendant', 'Oh Soonhee'),
    coach: await hire('coach', 'Kang Taeho'),
    manager,
    owner: await hire('owner', 'Baek Seungho'),
    /** The branch's audit log, newest first. */
    log: async (query = '') =>
      (await manager.get(`${at}/audit?${query}`)).body.items,
  };
}
