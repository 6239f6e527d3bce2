import type { Context } from '@hoopbell/backend/context';
import type { Db } from '@hoopbell/backend/db/connect';
import { idsOf } from '@hoopbell/backend/db/ids';
import {
  enterChildren,
  enterFamilies,
} from '@hoopbell/backend/services/families/entered';
import {
  listingKey,
  storeListings,
} from '@hoopbell/backend/services/families/listings';
import { markCommitted } from '@hoopbell/backend/services/imports/records';
import { hashOfCode } from '@hoopbell/backend/services/invitations/records';
import {
  after,
  DAY,
  found,
  INVITATION_LIFE_MS,
  schoolYearOf,
  seoulMonth,
} from '@hoopbell/domain';
import { randomUUID } from 'node:crypto';
import type { Cast } from './branch';

const LISTED = [
  {
    name: '노현주',
    phone: '010-0009-0001',
    child: '배시온',
    gender: 'M',
    grade: 3,
  },
  {
    name: '문정아',
    phone: '010-0009-0002',
    child: '류하린',
    gender: 'F',
    grade: 5,
  },
] as const;

/** Yesterday's import of two families, which have no account and no class yet. The first has been invited. */
export async function addImportedFamilies(
  context: Context,
  trx: Db,
  { branchId, staffId }: Cast,
) {
  const at = after(context.clock.now(), -DAY);
  const schoolYear = schoolYearOf(seoulMonth(at));
  const billFrom = seoulMonth(at);
  const importId = randomUUID();
  const families = LISTED.map(each => ({ ...each, id: randomUUID() }));
  const children = families.map(({ id, phone, child, gender, grade }) => ({
    id: randomUUID(),
    familyId: id,
    key: listingKey(context, phone, child),
    name: child,
    gender,
    grade,
    schoolYear,
    birthDate: `${schoolYear - 6 - grade}-09-02`,
    school: '대치초',
    district: '강남구',
  }));

  await trx
    .insertInto('imports')
    .values({
      id: importId,
      branchId,
      createdBy: staffId,
      createdAt: at,
      billFrom,
      classChoices: '[]',
    })
    .execute();
  await enterFamilies(trx, branchId, families, at, staffId);
  await enterChildren(trx, branchId, children);
  await storeListings(
    trx,
    branchId,
    children.map(child => ({ ...child, childId: child.id, vouchedFor: null })),
    importId,
  );
  const made = {
    families: idsOf(families),
    children: idsOf(children),
    enrollments: [],
  };
  await markCommitted(trx, { id: importId, billFrom }, made, [], at);

  const { id: familyId, phone } = found(families[0]);
  await trx
    .insertInto('invitations')
    .values({
      id: randomUUID(),
      // No code opens it: Resend gives one that does.
      codeHash: hashOfCode(context, randomUUID()),
      phone,
      branchId,
      familyId,
      access: 'full',
      invitedBy: staffId,
      expiresAt: after(at, INVITATION_LIFE_MS),
    })
    .execute();
}
