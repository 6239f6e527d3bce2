export const HEADER = '이름,생년월일,성별,학년,보호자,연락처,반';

export const csvOf = (...lines) => Buffer.from([HEADER, ...lines].join('\n'));

/** A manager's calls about one branch's children. */
export function deskOf(manager, branch) {
  const upload = (file, query = 'billFrom=2027-01', headers = {}) =>
    manager.post(`/branches/${branch.id}/imports?${query}`, file, headers);
  const preview = async (file, query?) => (await upload(file, query)).body;
  const commit = ({ id }, body?, headers?) =>
    manager.post(`/imports/${id}/commit`, body, headers);
  return {
    upload,
    preview,
    commit,
    /** Previews a file and commits it. */
    async take(file, query?) {
      const { id, rows } = await preview(file, query);
      return { id, rows, made: (await commit({ id })).body };
    },
    async choose({ id }, choice) {
      await manager.patch(`/imports/${id}`, choice);
      return (await manager.get(`/imports/${id}`)).body;
    },
    children: async (query = '') =>
      (await manager.get(`/branches/${branch.id}/children?${query}`)).body
        .items,
    enter: family => manager.post(`/branches/${branch.id}/families`, family),
    inviteFamily: async (familyId, phone) =>
      (
        await manager.post(`/families/${familyId}/invitations`, {
          phone,
          access: 'full',
        })
      ).body,
  };
}

/** A new branch with its manager, and the two classes that the sample files name. */
export async function addSampleBranch(academy, overrides = {}) {
  const branch = await academy.addBranch();
  const manager = await academy.addAdmin(branch);
  return {
    branch,
    manager,
    wednesday: await academy.addClass(branch, {
      title: '수요반',
      weekday: 3,
      monthlyFee: 150_000,
      ...overrides,
    }),
    saturday: await academy.addClass(branch, {
      title: '토요반',
      weekday: 6,
      monthlyFee: 120_000,
    }),
    ...deskOf(manager, branch),
  };
}

/** Each row's result, or the codes of its problems. */
export const outcomes = ({ rows }) =>
  rows.map(
    row => row.problems.map(problem => problem.code).join(' ') || row.result,
  );

export const counts = (families, children, enrollments) => ({
  families,
  children,
  enrollments,
});
