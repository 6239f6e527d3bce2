import { newChild, newParent } from '../support/signUp';
import { only, open, own } from './world';

export const familiesAccess = {
  'POST /auth/signup': open(({ branch }) => ({
    parent: newParent,
    children: [newChild],
    branchId: branch.id,
  })),
  'GET /branches': open(() => ({ q: 'gang' })),
  'GET /children': own(),
  'GET /branches/:id/classes': own(({ branch }) => ({ id: branch.id })),
  'POST /enrollments': only(
    'full manager',
    async ({ academy, branch, child }) => ({
      childId: child.id,
      classId: (await academy.addClass(branch, { weekday: 0 })).id,
      startMonth: '2027-01',
    }),
  ),
  'PUT /me/branch': own(({ branch }) => ({ branchId: branch.id })),
  'GET /districts': open(),
  'GET /classes/:id/offer': own(({ academyClass }) => ({
    id: academyClass.id,
  })),
  'GET /enrollments': own(({ child }) => ({ childId: child.id })),
  'GET /enrollments/:id': only('full manager', ({ enrollment }) => ({
    id: enrollment.id,
  })),
  'PUT /enrollments/:id/end-month': only('full manager', ({ enrollment }) => ({
    id: enrollment.id,
    endMonth: '2027-02',
  })),
  'POST /enrollments/:id/cancel': only('full manager', ({ enrollment }) => ({
    id: enrollment.id,
  })),
  'POST /children': own(() => newChild),
  'PUT /children/:id': only('full', ({ child }) => ({
    ...newChild,
    id: child.id,
  })),
  'DELETE /children/:id': only('full', ({ child }) => ({ id: child.id })),
  'GET /children/:id/deletion': only('full', ({ child }) => ({ id: child.id })),
  'GET /me/deletion': own(),
  'GET /branches/:id/unpaid-seats': only('manager', ({ branch }) => ({
    id: branch.id,
  })),
  'POST /branches/:id/unpaid-seats/release': only(
    'manager',
    ({ branch, pendingEnrollment }) => ({
      id: branch.id,
      seats: [{ id: pendingEnrollment.id }],
    }),
  ),
  'GET /home': own(),
  'PUT /me': own(({ parent }) => ({
    name: 'Sora',
    phone: '010-0008-0002',
    email: 'sora@example.com',
    birthDate: '1985-03-12',
    password: parent.password,
  })),
  // The right password would end the caller's sign-in.
  'POST /me/deletion': own(() => ({ password: 'not the password' })),
};
