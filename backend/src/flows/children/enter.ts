import {
  childBirthFault,
  type deskApi,
  found,
  guardianOf,
  householdOf,
  type Parsed,
  type Plan,
  planRows,
  Problem,
  seoulDay,
  seoulMonth,
} from '@hoopbell/domain';
import { randomUUID } from 'node:crypto';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { once } from '../../repeats/once';
import {
  childrenOf,
  inCurrentGrade,
  schoolYearFor,
} from '../../services/families/children';
import {
  enterChildren,
  enterFamilies,
  fillInChildren,
} from '../../services/families/entered';
import {
  listingKey,
  storeListings,
  vouchingKey,
} from '../../services/families/listings';
import { inSlices, mapInSlices } from '../../slices';
import { asToldToDesk, familyRecords } from './familyRecords';

/** Stores a plan's families and children. The caller holds the branch's lock, and those of any that exist. */
export async function enterPlanned(
  context: CallerContext,
  trx: Db,
  branchId: string,
  { families, children }: Plan,
  { consent, importId }: { consent?: boolean; importId?: string },
) {
  const { caller, clock, language } = context;
  await enterFamilies(
    trx,
    branchId,
    families.map(({ id, phone, guardian, childName }) => ({
      id,
      phone,
      name: guardian || guardianOf(childName, language),
    })),
    clock.now(),
    consent ? caller.id : null,
  );
  await enterChildren(
    trx,
    branchId,
    children.filter(each => each.isNew).map(each => each.child),
  );
  await fillInChildren(
    trx,
    children
      .filter(each => !each.isNew && each.changed)
      .map(each => each.child),
  );
  await storeListings(
    trx,
    branchId,
    await mapInSlices(children, ({ child, values, phone, vouched }) => ({
      childId: child.id,
      key: listingKey(context, phone, values.name),
      birthDate: values.birthDate,
      vouchedFor: vouched ? vouchingKey(context, phone) : null,
    })),
    importId,
  );
}

export async function readNumberHolder(
  context: CallerContext,
  { id, phone }: Parsed<typeof deskApi.numberHolder>,
) {
  const { family, account, shared } = householdOf(
    await familyRecords(context, context.db, id, [{ phone, name: '' }]),
    phone,
    undefined,
  );
  if (shared) return { account: asToldToDesk(shared) };
  return family
    ? { family: asToldToDesk(family) }
    : { account: account && asToldToDesk(account) };
}

type NewFamily = Parsed<typeof deskApi.addFamily>;

/** The desk's form is a short list, and is judged by the same rules as a long one. */
async function planFamily(
  context: CallerContext,
  db: Db,
  { id, name, phone, children, sameFamily, familyId }: NewFamily,
) {
  const now = context.clock.now();
  const schoolYear = schoolYearFor({}, now);
  const rows = children.map((child, at) => {
    const fault =
      child.birthDate && childBirthFault(child.birthDate, seoulDay(now));
    if (fault) throw Problem.at(`children.${at}.birthDate`, fault);
    const { gender = null, school, district } = child;
    const chosenIn = schoolYearFor(child, now, `children.${at}.grade`);
    const values = {
      ...child,
      phone,
      guardian: name ?? '',
      gender,
      school: school ?? '',
      district: district ?? '',
    };
    return {
      values,
      schoolYear: chosenIn,
      classIds: [],
      faults: [],
      asNew: true,
    };
  });
  const records = await familyRecords(context, db, id, [{ phone, name: '' }]);
  const families = records
    .familiesOf(phone)
    .filter(family => family.id === (familyId ?? family.id));
  if (familyId && families.length === 0) throw new Problem('contact_corrected');
  const known = { ...records, familiesOf: () => families };
  // Without her word an unconfirmed account is kept apart, but a shared family is asked about.
  const unsaid =
    sameFamily === undefined && householdOf(known, phone, undefined).shared;
  // What she types is the child's name now, so the names that earlier lists had do not count.
  const plan = await inSlices(
    planRows(
      rows,
      { ...known, listingsOf: () => [], classes: [], lookalikes: [] },
      {
        month: seoulMonth(now),
        schoolYear,
        sameFamily: unsaid ? {} : { [phone]: sameFamily ?? false },
        newId: randomUUID,
      },
    ),
  );
  plan.verdicts.forEach(({ faults: [fault], childId }, at) => {
    if (fault)
      throw Problem.at(
        fault.field === 'phone' ? 'phone' : `children.${at}.${fault.field}`,
        fault.code,
        fault.values,
      );
    if (plan.verdicts.findIndex(other => other.childId === childId) < at)
      throw Problem.at(`children.${at}.name`, 'child_exists');
  });
  return { plan, rows: records.rows };
}

export async function addFamily(context: CallerContext, input: NewFamily) {
  const { db, clock } = context;
  const { id } = await once(context, async trx => {
    await lock(trx, { branches: input.id });
    await lock(trx, (await planFamily(context, trx, input)).rows);
    const { plan } = await planFamily(context, trx, input);
    await enterPlanned(context, trx, input.id, plan, input);
    const { familyId } = found(plan.children[0]).child;
    const count = plan.children.filter(each => each.isNew).length;
    if (count > 0)
      await audit(context, trx, {
        action: 'family.added',
        branchId: input.id,
        familyId,
        after: { phone: input.phone, count },
      });
    return familyId;
  });
  // Planned once more, every child is known, which also holds for a repeat of the request.
  const named = (await planFamily(context, db, input)).plan.children.map(
    ({ child }) => child,
  );
  const stored = await childrenOf(
    db,
    named.map(child => child.familyId),
  ).execute();
  return {
    id,
    children: named
      .flatMap(child => stored.filter(each => each.id === child.id))
      .map(child => inCurrentGrade(child, clock.now())),
  };
}
