import { classFields } from '../support/records';
import { guarded } from './world';

const ofBranch = (input = {}) =>
  guarded(({ branch }) => ({ id: branch.id, ...input }));
const seollal = {
  firstDay: '2027-02-06',
  lastDay: '2027-02-09',
  reason: 'Seollal',
};

export const managementAccess = {
  'GET /branches/:id/timetable': ofBranch(),
  'POST /branches/:id/classes': ofBranch(classFields()),
  'PUT /classes/:id': guarded(({ offer }) =>
    classFields({ id: offer.id, weekday: 5 }),
  ),
  'POST /classes/:id/retire': guarded(({ offer }) => ({
    id: offer.id,
    lastMonth: '2027-01',
  })),
  'POST /sessions/:id/cancel': guarded(({ session }) => ({
    id: session.id,
    reason: 'Snow',
  })),
  'POST /sessions/:id/restore': guarded(({ session }) => ({ id: session.id })),
  'GET /branches/:id/closures': ofBranch(),
  'POST /branches/:id/closures': ofBranch(seollal),
  'DELETE /closures/:id': guarded(async ({ branch, coach }) => ({
    id: (await coach.post(`/branches/${branch.id}/closures`, seollal)).body.id,
  })),
  'GET /branches/:id/families': ofBranch({ q: 'child', group: 'enrolled' }),
  'GET /branches/:id/families/:parentId': guarded(({ branch, parent }) => ({
    id: branch.id,
    parentId: parent.id,
  })),
  'GET /branches/:id/details': ofBranch(),
  'PUT /branches/:id/details': ofBranch({
    phone: '02-555-0134',
    address: '12 Teheran-ro',
    bankName: 'Shinhan Bank',
    bankAccount: '110-123-456789',
    bankHolder: 'HoopBell',
  }),
};
