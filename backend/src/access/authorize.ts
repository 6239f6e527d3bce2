import {
  type Action,
  found,
  type Guarded,
  isForStaff,
  may,
  Problem,
  type Standing,
} from '@hoopbell/domain';
import type { Caller, Context, Scope } from '../context';
import { LOOKUPS, ownersOf } from './owners';

const allowing = (standings: Record<string, Standing>, action: Action) =>
  Object.keys(standings).filter(id => may(standings[id], action));

/** The branches at which the caller may do this. */
export const branchesFor = (caller: Caller, action: Action) =>
  allowing(caller.duties, action);

/** The families for which the caller may do this. */
export const familiesFor = (caller: Caller, action: Action) =>
  allowing(caller.families, action);

/** Refuses someone who could do this nowhere, before their input is looked at. */
export function assertMayTry(caller: Caller, action: Action) {
  if (isForStaff(action) && branchesFor(caller, action).length === 0)
    throw new Problem('forbidden');
}

/** The one place that decides whether a caller may do an action to a record. */
export async function authorize(
  context: Context,
  caller: Caller,
  { action, on }: Guarded,
  input: unknown,
): Promise<Scope> {
  if (may('signed_in', action))
    return { familyIds: Object.keys(caller.families), asStaff: false };
  assertMayTry(caller, action);
  const familyIds = familiesFor(caller, action);
  if (!on) return { familyIds, familyId: familyIds[0], asStaff: false };

  const [kind, idField] = on;
  const id = String((input as Record<string, unknown>)[idField]);
  const owners = found(await ownersOf(context.db, kind, id));
  const allowed = (
    owners.branchId ? [owners.branchId] : (owners.branchIds ?? [])
  ).filter(each => may(caller.duties[each], action));
  const branchId =
    allowed.find(each => each === caller.adminBranchId) ?? allowed[0];
  if (branchId) return { familyIds, asStaff: true, ...owners, branchId };

  const access = caller.families[owners.familyId ?? ''];
  // A card stops being usable for a family with the right to pay for it.
  const pays = may('payer', action) && may(access, 'tuition.pay');
  if (may(access, action) || (pays && owners.payerId === caller.id))
    return {
      familyIds,
      asStaff: false,
      ...owners,
      branchId: owners.branchId ?? undefined,
    };

  // Her own family's record is no secret to a guardian.
  if (access && !isForStaff(action))
    throw new Problem(pays ? 'not_your_card' : 'view_only');
  throw new Problem(LOOKUPS[kind].secret ? 'not_found' : 'forbidden');
}
