import { bankDeskOf, statementOf } from '../support/deposits';
import { only, own, perWorld } from './world';

const file = statementOf(
  '01-20 09:00:00,Privatechild,160000',
  '01-20 09:30:00,Someone,5000',
);

const uploaded = perWorld(({ coach, branch }) =>
  bankDeskOf(coach, branch).match(file),
);

const ofBranch = (input = {}) =>
  only('manager', ({ branch }) => ({ id: branch.id, ...input }));
const ofStatement = (input = {}) =>
  only('manager', async world => ({
    id: (await uploaded(world)).id,
    ...input,
  }));
const ofDeposit = input =>
  only('manager', async world => {
    const { id, rows } = await uploaded(world);
    return { id, depositId: rows[1].id, ...input(world) };
  });

export const depositsAccess = {
  'POST /branches/:id/statements': ofBranch({
    file: file.toString('base64'),
    columns: 'date:0,sender:1,amount:2',
  }),
  'GET /branches/:id/statements': ofBranch(),
  'GET /statements/:id': ofStatement(),
  'GET /statements/:id/deposits/:depositId/families': ofDeposit(() => ({
    q: 'Private',
  })),
  'PUT /statements/:id/deposits/:depositId': ofDeposit(({ parent }) => ({
    decision: 'chosen',
    familyId: parent.id,
  })),
  'POST /statements/:id/commit': ofStatement(),
  'POST /statements/:id/undo': ofStatement({ reason: 'Wrong file' }),
  'DELETE /statements/:id': ofStatement(),

  'GET /enrollments/:id/refund-quote': only(
    'full manager',
    ({ enrollment }) => ({ id: enrollment.id, lastDay: '2027-01-14' }),
  ),
  'GET /year-statements': own(),
  'GET /families/:id/year-statements/:childId': only(
    'full manager',
    ({ parent, child }) => ({ id: parent.id, childId: child.id, year: '2027' }),
  ),
  'GET /branches/:id/cash-book': ofBranch({ month: '2027-01' }),
  'GET /branches/:id/cash-book/file': ofBranch({ period: '2027-01' }),
};
