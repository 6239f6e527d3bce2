import { clientFor } from './http';
import { newParent } from './signUp';

let serial = 0;
export const unusedNumber = () =>
  `010-0007-${String(++serial).padStart(4, '0')}`;

export const CARE_NOTE = {
  allergies: 'Peanuts',
  conditions: 'Asthma',
  healthConsent: true,
  mustBeMet: true,
  collectors: [
    { name: 'Park Soonja', relation: 'Grandmother', phone: '02-555-0188' },
  ],
};

export const MUST_BE_MET = {
  allergies: '',
  conditions: '',
  mustBeMet: true,
  collectors: [{ name: 'Kim Soonja', relation: 'grandmother' }],
};

export const invite = async (
  parent,
  access,
  phone = unusedNumber(),
  familyId = parent.id,
) =>
  (await parent.post(`/families/${familyId}/invitations`, { phone, access }))
    .body;

/** A new account that has accepted an invitation into the family that `parent` founded. */
export async function addGuardian(academy, parent, access, overrides = {}) {
  const { currentBranchId: id } = (await parent.get('/me')).body;
  const guardian = await academy.addParent(
    { id },
    { name: access === 'full' ? 'Kim Dongwook' : 'Park Soonja', ...overrides },
  );
  const { code } = await invite(parent, access, guardian.phone);
  await guardian.post('/invitations/accept', { code });
  return guardian;
}

/** The answer, which on success is also a client signed in as the new account. */
export async function signUpThrough(academy, { code, phone }, overrides = {}) {
  const answer = await academy.anyone.post('/auth/signup', {
    parent: { ...newParent, phone, ...overrides },
    children: [],
    invitation: code,
  });
  return { ...answer, ...clientFor(academy.url, answer.body.accessToken) };
}

export const childNames = async account =>
  (await account.get('/children')).body.items.map(child => child.name);

export const noticeTitles = async account =>
  (await account.get('/notices')).body.items.map(notice => notice.title);
