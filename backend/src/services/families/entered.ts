import type { Child } from '@hoopbell/domain';
import { sql, type Updateable } from 'kysely';
import type { Db } from '../../db/connect';
import { handOver } from '../../db/references';
import type { Tables } from '../../db/tables';
import { readdressNotices } from '../../notices/merged';
import { NO_NAME } from '../auth/records';

// Families and children that a desk has entered. The caller holds the locks of any that exist.

interface NewFamily {
  id: string;
  name: string;
  phone: string;
}

type ChildDetails = Omit<Child, 'parentId'>;

const recordsOf = (children: ChildDetails[]) => sql`
  json_to_recordset(${JSON.stringify(children, ['id', 'familyId', 'name', 'birthDate', 'gender', 'school', 'district', 'grade', 'schoolYear'])})
    as given(id uuid, "familyId" uuid, name text, "birthDate" date, gender text, school text, district text, grade int, "schoolYear" int)`;

/** `consentBy` is the manager who records that the guardians have consented. */
export const enterFamilies = (
  trx: Db,
  branchId: string,
  families: NewFamily[],
  now: Date,
  consentBy: string | null,
) =>
  sql`
    insert into families (id, contact_name, contact_phone, branch_id, created_at, consent_by, consent_at)
    select *, ${branchId}, ${now}, ${consentBy}, ${consentBy && now}
    from json_to_recordset(${JSON.stringify(families)}) as given(id uuid, name text, phone text)`.execute(
    trx,
  );

export const enterChildren = (
  trx: Db,
  branchId: string,
  children: ChildDetails[],
) =>
  sql`
    insert into children (id, family_id, name, birth_date, gender, school, district, grade, school_year, entered_by)
    select *, ${branchId} from ${recordsOf(children)}`.execute(trx);

/** Overwrites nothing. */
export const fillInChildren = (trx: Db, children: ChildDetails[]) =>
  sql`
    update children ch set
      birth_date = coalesce(ch.birth_date, "birthDate"),
      gender = coalesce(ch.gender, given.gender),
      school = coalesce(nullif(ch.school, ''), given.school),
      district = coalesce(nullif(ch.district, ''), given.district)
    from ${recordsOf(children)} where ch.id = given.id`.execute(trx);

export const updateFamily = (
  trx: Db,
  id: string,
  changes: Updateable<Tables['families']>,
) => trx.updateTable('families').set(changes).where('id', '=', id).execute();

export const updateChild = (
  trx: Db,
  id: string,
  changes: Updateable<Tables['children']>,
) => trx.updateTable('children').set(changes).where('id', '=', id).execute();

export const NO_CONTACT = { contactName: NO_NAME, contactPhone: null };

/** Moves a family's children, guardians and invitations into another. Its own row stays, to lead old links on. */
export async function mergeFamily(trx: Db, from: string, to: string) {
  await handOver(trx, 'families', { from, to });
  await trx.deleteFrom('guardians').where('familyId', '=', from).execute();
  await updateFamily(trx, from, {
    ...NO_CONTACT,
    firstGuardianId: null,
    branchId: null,
    mergedInto: to,
  });
  await readdressNotices(trx, from, to);
}

/** For an import that is undone, once its enrollments are gone. */
export async function removeImported(
  trx: Db,
  branchId: string,
  importId: string,
  made: { families: string[]; children: string[] },
) {
  await sql`delete from listed_children where branch_id = ${branchId} and import_id = ${importId}`.execute(
    trx,
  );
  await sql`delete from children where id = any(${made.children})`.execute(trx);
  await sql`delete from families where id = any(${made.families})`.execute(trx);
}
