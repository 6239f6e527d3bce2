/** Puts messages straight into a room, oldest first, where no socket hears of them. */
export const addMessages = (academy, branch, author, bodies, overrides = {}) =>
  academy.db
    .insertInto('chatMessages')
    .values(
      bodies.map(body => ({
        branchId: branch.id,
        authorId: author.id,
        body,
        createdAt: academy.context.clock.now(),
        ...overrides,
      })),
    )
    .returningAll()
    .execute();

export const numbered = (word, count) =>
  Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);

/** A new branch with its coach and two parents. */
export async function addRoom(academy) {
  const branch = await academy.addBranch();
  return {
    branch,
    coach: await academy.addAdmin(branch),
    mina: await academy.addParent(branch, { name: 'Kim Mina' }),
    juno: await academy.addParent(branch, { name: 'Park Juno' }),
  };
}

/** Gives a parent an active enrollment at the branch, so that she is no visitor there. */
export async function enrolledAt(academy, branch, parent) {
  await academy.addEnrollment(
    await academy.addChild(parent),
    await academy.addClass(branch),
  );
  return parent;
}
