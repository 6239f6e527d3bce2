import { addSampleBranch } from './imports';
import { sampleSheet } from './sheets';

/** A bank's CSV, from rows like '01-02 08:31:10,이지영,270000' and optionally a balance. The year is 2027 unless given. */
export const statementOf = (...rows) =>
  Buffer.from(
    [
      '거래일시,입금자명,입금액,잔액',
      ...rows.map(row => row.replace(/^\d\d-/, '2027-$&')),
    ].join('\n'),
  );

/** A manager's calls about one branch's statements. */
export function bankDeskOf(manager, branch) {
  const send = (file, query = '', headers = {}) =>
    manager.post(`/branches/${branch.id}/statements?${query}`, file, headers);
  const depositPath = ({ id, rows }, sender) =>
    `/statements/${id}/deposits/${rows.find(row => row.sender === sender).id}`;
  return {
    send,
    match: async (file, query?) => (await send(file, query)).body,
    reread: async ({ id }) => (await manager.get(`/statements/${id}`)).body,
    book: ({ id }, body?) => manager.post(`/statements/${id}/commit`, body),
    likely: async (statement, sender, q = '') =>
      (await manager.get(`${depositPath(statement, sender)}/families?q=${q}`))
        .body.items,
    decide: (statement, sender, decision, more = {}) =>
      manager.put(depositPath(statement, sender), { decision, ...more }),
  };
}

/** The branch of the sample files, with its children billed for January. */
export async function addSampleBooks(academy) {
  const sample = await addSampleBranch(academy);
  await sample.take(sampleSheet('children.csv'));
  return { ...sample, ...bankDeskOf(sample.manager, sample.branch) };
}

/** Like '이하윤 choose namesakes'. */
export const resultsOf = ({ rows }) =>
  rows.map(({ sender, result, doubt }) =>
    [sender, result, doubt].filter(Boolean).join(' '),
  );
