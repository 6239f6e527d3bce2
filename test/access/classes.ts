import { classFields } from '../support/records';
import { only, open } from './world';

const ofBranch = (input = {}) =>
  only('manager', ({ branch }) => ({ id: branch.id, ...input }));
const seollal = {
  firstDay: '2027-02-06',
  lastDay: '2027-02-09',
  reason: 'Seollal',
};

export const classesAccess = {
  'GET /branches/:id/timetable': ofBranch(),
  'POST /branches/:id/classes': ofBranch(classFields()),
  'GET /classes/:id/edit-impact': only('manager', ({ academyClass }) => ({
    id: academyClass.id,
    weekday: 5,
    startTime: '16:00',
    durationMin: 60,
    capacity: 40,
    monthlyFee: 150_000,
  })),
  'GET /classes/:id/retire-impact': only('manager', ({ academyClass }) => ({
    id: academyClass.id,
    lastMonth: '2027-01',
  })),
  'GET /sessions/:id/cancel-impact': only('manager', ({ session }) => ({
    id: session.id,
  })),
  'GET /branches/:id/closure-impact': ofBranch({
    firstDay: seollal.firstDay,
    lastDay: seollal.lastDay,
  }),
  'PUT /classes/:id': only('manager', ({ academyClass }) =>
    classFields({ id: academyClass.id, weekday: 5 }),
  ),
  'POST /classes/:id/retire': only('manager', ({ academyClass }) => ({
    id: academyClass.id,
    lastMonth: '2027-01',
  })),
  'POST /sessions/:id/cancel': only('manager', ({ session }) => ({
    id: session.id,
    reason: 'Snow',
  })),
  'POST /sessions/:id/restore': only('manager', ({ session }) => ({
    id: session.id,
  })),
  'GET /sessions/:id/restore-impact': only('manager', ({ session }) => ({
    id: session.id,
  })),
  'GET /closures/:id/reopen-impact': only(
    'manager',
    async ({ branch, coach }) => ({
      id: (
        await coach.post(`/branches/${branch.id}/closures`, {
          firstDay: '2027-03-10',
          lastDay: '2027-03-11',
          reason: 'Repairs',
        })
      ).body.id,
    }),
  ),
  'GET /branches/:id/holidays': ofBranch(),
  'GET /branches/:id/holiday-impact': ofBranch({
    firstDays: '2027-03-01,2027-05-05',
    credit: true,
  }),
  'POST /branches/:id/holiday-closures': ofBranch({
    firstDays: ['2027-03-01'],
    credit: true,
  }),
  'GET /branches/:id/closures': ofBranch(),
  'POST /branches/:id/closures': ofBranch(seollal),
  'DELETE /closures/:id': only('manager', async ({ branch, coach }) => ({
    id: (await coach.post(`/branches/${branch.id}/closures`, seollal)).body.id,
  })),
  'GET /branches/:id/families': ofBranch({ q: 'child', group: 'enrolled' }),
  'GET /branches/:id/families/:parentId': only(
    'manager',
    ({ branch, parent }) => ({
      id: branch.id,
      parentId: parent.id,
    }),
  ),
  'GET /academy': open(),
  'PUT /academy': only('owner', () => ({
    businessName: 'HoopBell',
    registrationNumber: '123-45-67890',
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
