import { newChild, newParent } from '../support/signUp';
import { guarded, open, own } from './world';

export const familyAccess = {
  'POST /auth/signup': open(({ branch }) => ({
    parent: newParent,
    children: [newChild],
    branchId: branch.id,
  })),
  'GET /branches': open(() => ({ q: 'gang' })),
  'GET /children': own(),
  'GET /branches/:id/classes': own(({ branch }) => ({ id: branch.id })),
  'POST /enrollments': guarded(async ({ academy, branch, child }) => ({
    childId: child.id,
    classId: (await academy.addClass(branch)).id,
    startMonth: '2027-01',
  })),
  'PUT /me/branch': own(({ branch }) => ({ branchId: branch.id })),
  'GET /districts': open(),
  'GET /classes/:id/offer': own(({ offer }) => ({ id: offer.id })),
  'GET /enrollments': own(({ child }) => ({ childId: child.id })),
  'GET /enrollments/:id': guarded(({ enrollment }) => ({ id: enrollment.id })),
  'PUT /enrollments/:id/end-month': guarded(({ enrollment }) => ({
    id: enrollment.id,
    endMonth: '2027-02',
  })),
  'POST /enrollments/:id/cancel': guarded(({ enrollment }) => ({
    id: enrollment.id,
  })),
  'POST /children': own(() => newChild),
  'PUT /children/:id': guarded(({ child }) => ({ ...newChild, id: child.id })),
  'DELETE /children/:id': guarded(({ child }) => ({ id: child.id })),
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
