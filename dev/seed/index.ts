import type { Context } from '@hoopbell/backend/context';
import { hashPassword } from '@hoopbell/backend/services/auth/passwords';
import { scheduleSessions } from '@hoopbell/backend/services/classes/schedule';
import { found } from '@hoopbell/domain';
import { sql } from 'kysely';
import { PASSWORD } from '../logins';
import { addAttendance } from './attendance';
import { addExtrasAndCredit, addStatement } from './books';
import { addBranch } from './branch';
import { addAbsenceAndClassNotice } from './families';
import { addEarlierMonths, addReasonsToCall } from './history';
import { addImportedFamilies } from './imported';
import { addNotices } from './notices';
import { FULL_BRANCH, PLACES } from './places';
import { collectRows } from './rows';
import { addShuttle } from './shuttle';
import { addStaffRecords } from './staff';
import { addTermChanges } from './term';
import { addTuition } from './tuition';

/** Fills a database that has no branch yet with a living academy, dated from today. */
export const seedOnce = (context: Context) =>
  context.db.transaction().execute(async trx => {
    const { clock } = context;
    await sql`select pg_advisory_xact_lock(hashtext('seed'))`.execute(trx);
    if (await trx.selectFrom('branches').select('id').executeTakeFirst())
      return;

    const now = clock.now();
    const passwordHash = await hashPassword(PASSWORD);
    const rows = collectRows();
    const branches = PLACES.map((place, index) => ({
      place,
      cast: addBranch(rows, place, index, now, passwordHash),
    }));
    await rows.insert(trx);
    await scheduleSessions({ db: trx, clock });
    await sql`analyze classes, sessions, enrollments, children, parents`.execute(
      trx,
    );
    for (const { place, cast } of branches)
      await addAttendance(trx, cast, now, place.makeupNote);
    for (const { place, cast } of branches)
      await addShuttle(trx, place, cast, now);
    await addTuition(trx, now);
    await addTermChanges(trx, now);
    await addEarlierMonths(trx, now);
    await addReasonsToCall(trx, now);
    const { cast } = found(
      branches.find(({ place }) => place.name === FULL_BRANCH),
    );
    await addExtrasAndCredit(trx, cast, now);
    await addStatement(context, trx, cast);
    await addImportedFamilies(context, trx, cast);
    await addAbsenceAndClassNotice(trx, cast, now);
    await addStaffRecords(trx);
    await addNotices(trx, now);
    // Without statistics, the first minutes would run on poor plans.
    await sql`analyze attendance, sessions, enrollments, invoices, payments, families, guardians`.execute(
      trx,
    );
  });
