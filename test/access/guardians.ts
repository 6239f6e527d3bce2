import { addGuardian, CARE_NOTE, invite } from '../support/guardians';
import { only, open, own } from './world';

const phone = '010-0007-9000';

const ofNewGuardian =
  (input = {}) =>
  async ({ academy, parent }) => ({
    id: parent.id,
    parentId: (await addGuardian(academy, parent, 'view')).id,
    ...input,
  });
const withCode = async ({ parent }) => ({
  code: (await invite(parent, 'view', phone)).code,
});

export const guardiansAccess = {
  'POST /families/:id/invitations': only('full manager', ({ parent }) => ({
    id: parent.id,
    phone,
    access: 'view',
  })),
  'POST /branches/:id/staff-invitations': only('manager', ({ branch }) => ({
    id: branch.id,
    phone,
    duty: 'coach',
  })),
  'DELETE /invitations/:id': only('full manager', async ({ parent }) => ({
    id: (await invite(parent, 'view', phone)).id,
  })),
  'POST /invitations/preview': open(withCode),
  'POST /invitations/accept': own(withCode),

  'GET /me/families': own(),
  'DELETE /me/families/:id': only('view', ({ parent }) => ({ id: parent.id })),
  'GET /me/schedule': own(),
  'GET /families/:id/guardians/:parentId/removal': only(
    'full manager',
    ({ parent }) => ({ id: parent.id, parentId: parent.id }),
  ),
  'DELETE /families/:id/guardians/:parentId': only(
    'full manager',
    ofNewGuardian(),
  ),
  'PUT /families/:id/guardians/:parentId': only('full', ({ parent }) => ({
    id: parent.id,
    parentId: parent.id,
    access: 'full',
  })),

  'GET /children/:id/care-note': only('view attendant', ({ child }) => ({
    id: child.id,
  })),
  'PUT /children/:id/care-note': only('full manager', ({ child }) => ({
    id: child.id,
    ...CARE_NOTE,
  })),
  'GET /branches/:id/care-notes': only('attendant', ({ branch }) => ({
    id: branch.id,
    date: '2027-01-21',
  })),
};
