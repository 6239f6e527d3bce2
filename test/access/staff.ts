import { unusedNumber } from '../support/guardians';
import { only, open } from './world';

const reason = 'Showed her ID';
const ofBranch = (input = {}) =>
  only('manager', ({ branch }) => ({ id: branch.id, ...input }));
const ofColleague = (input = {}) =>
  only('manager', async ({ academy, branch }) => ({
    id: branch.id,
    parentId: (await academy.addAdmin(branch, { duty: 'coach' })).id,
    shownDuty: 'coach',
    ...input,
  }));
const unconfirmed = ({ academy, branch }) =>
  academy.addParent(branch, { phoneConfirmed: false });
const naming = () => ({
  name: `Branch ${unusedNumber()}`,
  district: 'Mapo-gu',
});

export const staffAccess = {
  'GET /branches/:id/staff': ofBranch(),
  'PUT /branches/:id/staff/:parentId': ofColleague({ duty: 'attendant' }),
  'DELETE /branches/:id/staff/:parentId': ofColleague(),
  'PUT /me/workplace': only('attendant', ({ branch }) => ({
    branchId: branch.id,
  })),
  'POST /branches': only('owner', naming),
  'PUT /branches/:id/name': only('owner', ({ branch }) => ({
    id: branch.id,
    ...naming(),
  })),
  'DELETE /branches/:id': only('owner', async ({ academy }) => ({
    id: (await academy.addBranch()).id,
  })),
  'GET /branches/:id/audit': ofBranch({
    topic: 'enrollments',
    q: 'child',
    lastDay: '2027-01-21',
  }),

  'GET /branches/:id/accounts': ofBranch({ q: 'child' }),
  'POST /branches/:id/recoveries': only('manager', ({ branch, parent }) => ({
    id: branch.id,
    parentId: parent.id,
    reason,
  })),
  'PUT /branches/:id/accounts/:parentId/phone': only(
    'manager',
    async world => ({
      id: world.branch.id,
      parentId: (await unconfirmed(world)).id,
      phone: unusedNumber(),
      reason,
    }),
  ),
  'POST /branches/:id/freed-numbers': only('manager', async world => ({
    id: world.branch.id,
    phone: (await unconfirmed(world)).phone,
    reason,
  })),
  'POST /auth/number-claim': open(() => ({ phone: unusedNumber() })),
  'POST /auth/number-claim/verify': open(() => ({
    phone: unusedNumber(),
    code: '000000',
  })),
};
