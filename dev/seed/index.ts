import type { Context } from '@hoopbell/backend/context';
import { scheduleSessions } from '@hoopbell/backend/services/attendance/schedule';
import { hashPassword } from '@hoopbell/backend/services/auth/passwords';
import { sql } from 'kysely';
import { PASSWORD } from '../logins';
import { addAttendance } from './attendance';
import { addBranch } from './branch';
import { addNotices } from './notices';
import { PLACES } from './places';
import { collectRows } from './rows';
import { addTuition } from './tuition';

/** Fills a database that has no branch yet with a living academy, dated from today. */
export const seedOnce = ({ db, clock }: Context) =>
  db.transaction().execute(async trx => {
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
    await addTuition(trx, now);
    await addNotices(trx, now);
  });
