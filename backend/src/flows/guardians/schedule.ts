import { SEATED } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { ofFamilies } from '../../services/families/children';
import { namedEnrollments } from '../../services/tuition/invoices';

export const readSchedule = async ({ db, scope }: CallerContext) => ({
  items: await namedEnrollments(db)
    .select(['e.childId', 'e.classId', 'e.firstDay', 'e.lastDay'])
    .select(['c.title', 'c.weekday', 'c.startTime', 'c.durationMin'])
    .where(ofFamilies(scope.familyIds))
    .where('e.status', 'in', SEATED)
    .orderBy(sql`(c.weekday + 6) % 7, c.start_time`)
    .execute(),
});
