import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { notify, payersOf } from '../../notices/notify';
import { ofFamilies } from '../families/children';
import { namedEnrollments } from './invoices';

export const runningSubscriptions = (db: Db) =>
  namedEnrollments(db)
    .innerJoin('subscriptions as s', 's.enrollmentId', 'e.id')
    .select([
      's.id',
      's.enrollmentId',
      's.parentId',
      'e.childId',
      'ch.familyId',
      'c.branchId',
    ])
    .where('s.status', '<>', 'cancelled');

/** The auto-pay of these families that is on one guardian's cards. */
export const subscriptionsPaidBy = (
  db: Db,
  parentId: string,
  familyIds: string[],
) =>
  runningSubscriptions(db)
    .where(ofFamilies(familyIds))
    .where('s.parentId', '=', parentId)
    .orderBy('ch.name')
    .orderBy('c.title')
    .execute();

/** Tells the guardians who now have to pay some other way. */
export const announceStopped = (
  context: Context,
  trx: Db,
  stopped: Awaited<ReturnType<typeof subscriptionsPaidBy>>,
  except: string,
) =>
  notify(
    context,
    trx,
    stopped.map(({ familyId, childId, childName, classTitle }) => ({
      to: { ...payersOf(familyId), except },
      kind: 'autopay_stopped',
      data: { childId, childName, classTitle },
    })),
  );
