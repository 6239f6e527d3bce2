import {
  type deskApi,
  found,
  guardianOf,
  isSeated,
  LANGUAGES,
  type Parsed,
  Problem,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import { eraseFamilyFromAudit } from '../../audit/forget';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { forgetNoticesAbout } from '../../notices/prune';
import { once } from '../../repeats/once';
import { NO_NAME } from '../../services/auth/records';
import {
  changeChild,
  childrenOf,
  inCurrentGrade,
} from '../../services/families/children';
import {
  NO_CONTACT,
  updateChild,
  updateFamily,
} from '../../services/families/entered';
import { guardiansIn } from '../../services/families/guardians';
import { eraseChildNames } from '../../services/families/records';
import { revokeInvitations } from '../../services/invitations/records';
import { balances, creditOf } from '../../services/tuition/balances';
import { eraseReasons } from '../../services/tuition/erasure';
import { entriesOfChild } from '../accounts/deletionQuote';
import { retireChild } from '../accounts/erasure';
import { dropGuardian } from '../guardians/departure';
import { uniteFamilies } from './unite';

// What the desk may put right of what it entered.

const familyRow = (db: Db, id: string) =>
  db
    .selectFrom('families')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Problem('not_found'));

export async function correctContact(
  context: CallerContext,
  {
    id,
    name,
    phone,
    consent,
    sameFamily,
    shownPhone,
  }: Parsed<typeof deskApi.correctContact>,
) {
  const { caller, scope, clock, language } = context;
  return once(context, async trx => {
    const branchId = found(
      (await familyRow(trx, id)).branchId ?? scope.branchId,
    );
    await lock(trx, { branches: branchId });
    const other = await trx
      .selectFrom('families')
      .select(['id', 'contactName'])
      .where(eb => eb.and({ branchId, contactPhone: phone }))
      .where('firstGuardianId', 'is', null)
      .where('id', '<>', id)
      .executeTakeFirst();
    await lock(trx, { families: other ? [id, other.id] : id });
    const family = await familyRow(trx, id);
    if (family.firstGuardianId) throw new Problem('contact_is_theirs');
    const child = found(await childrenOf(trx, [id]).executeTakeFirst());
    if (shownPhone && shownPhone !== family.contactPhone)
      throw new Problem('contact_corrected');
    if (
      other &&
      (!sameFamily || (await familyRow(trx, other.id)).firstGuardianId)
    )
      throw new Problem('number_of_other_family', {
        values: { name: other.contactName ?? '' },
      });

    const renumbered = phone !== family.contactPhone;
    if (renumbered) {
      await revokeInvitations(trx, { familyId: id });
      // Whoever was let in to view through the wrong number goes with it.
      for (const viewer of await guardiansIn(trx, id))
        await dropGuardian(context, trx, id, viewer);
    }
    await audit(context, trx, {
      action: 'family.edited',
      branchId,
      familyId: id,
      ...(renumbered && {
        before: { phone: family.contactPhone },
        after: { phone },
      }),
    });
    if (other) {
      await uniteFamilies(context, trx, id, other.id);
      return other.id;
    }
    await updateFamily(trx, id, {
      contactName: name ?? guardianOf(child.name, language),
      contactPhone: phone,
      ...(consent &&
        !family.consentAt && { consentAt: clock.now(), consentBy: caller.id }),
      ...(consent === false && { consentAt: null, consentBy: null }),
    });
    return id;
  });
}

/** Locks a child, and says whether the details are still the ones that this desk entered. */
async function lockedChild({ scope }: CallerContext, trx: Db, id: string) {
  await lock(trx, { families: scope.familyId, children: id });
  const child = await childrenOf(trx, [found(scope.familyId)])
    .select('enteredBy')
    .where('id', '=', id)
    .executeTakeFirst();
  return { child: found(child), own: child?.enteredBy === scope.branchId };
}

/** A family that is called after a child does not keep a name that was corrected or erased. */
async function renameAfterChild(
  trx: Db,
  familyId: string,
  was: string,
  now: string,
) {
  const { contactName } = await familyRow(trx, familyId);
  const language = LANGUAGES.find(
    each => guardianOf(was, each) === contactName,
  );
  if (language)
    await updateFamily(trx, familyId, {
      contactName: guardianOf(now, language),
    });
}

export const correctChild = (
  context: CallerContext,
  { id, school, district, ...rest }: Parsed<typeof deskApi.correctChild>,
) =>
  transaction(context.db, async trx => {
    const changes = {
      ...rest,
      school: school === null ? '' : school,
      district: district === null ? '' : district,
    };
    const { child, own } = await lockedChild(context, trx, id);
    const stored: Record<string, unknown> = inCurrentGrade(
      child,
      context.clock.now(),
    );
    const overwrites = Object.entries(changes).some(
      ([key, value]) =>
        value !== undefined && stored[key] && stored[key] !== value,
    );
    if (overwrites && !own) throw new Problem('details_are_theirs');
    await audit(context, trx, {
      action: 'family.edited',
      branchId: context.scope.branchId,
      childId: id,
    });
    if (rest.name)
      await renameAfterChild(trx, child.familyId, child.name, rest.name);
    return changeChild(context, trx, id, changes);
  });

export const removeChild = (context: CallerContext, { id }: { id: string }) =>
  transaction(context.db, async trx => {
    const { child, own } = await lockedChild(context, trx, id);
    const { familyId, parentId: joined } = child;
    if (!own) throw new Problem('details_are_theirs');
    await lock(trx, { enrollments: idsOf(await entriesOfChild(trx, id)) });
    const seats = (await entriesOfChild(trx, id)).filter(isSeated);
    if (seats.length > 0)
      throw new Problem('child_enrolled', {
        values: { classes: seats.map(seat => seat.classTitle).join(', ') },
      });
    const invoices = await balances(trx).where('e.childId', '=', id).execute();
    if (invoices.some(invoice => invoice.owed + invoice.owedBack > 0))
      throw new Problem('child_has_open_money');
    if (joined && invoices.some(invoice => invoice.kept > 0))
      throw new Problem('child_has_history');

    await audit(context, trx, {
      action: 'child.removed',
      branchId: context.scope.branchId,
      childId: id,
    });
    await retireChild(context, trx, id);
    await updateChild(trx, id, { name: NO_NAME });
    await forgetNoticesAbout(trx, [id]);
    const sibling = await childrenOf(trx, [familyId]).executeTakeFirst();
    if (sibling)
      await renameAfterChild(trx, familyId, child.name, sibling.name);
    if (joined || sibling) return;
    const { credit } = await trx
      .selectNoFrom(
        creditOf(familyId, found(context.scope.branchId)).as('credit'),
      )
      .executeTakeFirstOrThrow();
    if (credit > 0) throw new Problem('child_has_open_money');
    // With no account of its own, this is how such a family is erased.
    await revokeInvitations(trx, { familyId });
    for (const viewer of await guardiansIn(trx, familyId))
      await dropGuardian(context, trx, familyId, viewer);
    await updateFamily(trx, familyId, NO_CONTACT);
    await eraseChildNames(trx, familyId, sql`true`);
    await eraseReasons(trx, familyId);
    await eraseFamilyFromAudit(trx, familyId);
  });
