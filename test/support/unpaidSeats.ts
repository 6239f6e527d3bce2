/** A new branch where each named parent holds an unpaid seat for each of their named children. */
export async function addSeatHolders(academy, families) {
  const branch = await academy.addBranch({
    bankName: 'Shinhan',
    bankAccount: '110-123-456789',
    bankHolder: 'HoopBell',
  });
  const coach = await academy.addAdmin(branch);
  const academyClass = await academy.addClass(branch);
  const holders = {};
  for (const [name, childNames] of Object.entries(families)) {
    const parent = await academy.addParent(branch, { name });
    const seats = [];
    for (const childName of childNames) {
      const child = await academy.addChild(parent, { name: childName });
      const { body } = await parent.post('/enrollments', {
        childId: child.id,
        classId: academyClass.id,
        startMonth: '2027-01',
      });
      seats.push({ child, ...body });
    }
    holders[name] = { ...parent, seats };
  }
  return { branch, coach, academyClass, holders };
}
