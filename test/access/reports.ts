import { only } from './world';

const atBranch = more =>
  only('manager', world => ({ id: world.branch.id, ...more }));

export const reportsAccess = {
  'GET /branches/:id/children/search': atBranch({ q: '0009' }),
  'GET /branches/:id/report': atBranch({ month: '2027-01' }),
  'GET /branches/:id/report/rows': atBranch({
    month: '2027-01',
    list: 'children',
  }),
  'GET /branches/:id/report/xlsx': atBranch({}),
};
