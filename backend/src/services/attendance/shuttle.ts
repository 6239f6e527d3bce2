import type { attendanceApi, Parsed } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { listSessions } from './desk';
import { loadRoster } from './roster';

export async function listRiders(
  context: CallerContext,
  day: Parsed<typeof attendanceApi.shuttle>,
) {
  const sessions = (await listSessions(context, day)).items.filter(
    session => session.status !== 'cancelled' && session.riders > 0,
  );
  const items = await Promise.all(
    sessions.map(async ({ id, title, startTime, durationMin }) => {
      const roster = await loadRoster(context.db, id);
      return {
        id,
        title,
        startTime,
        durationMin,
        riders: roster.items.filter(row => row.shuttle),
      };
    }),
  );
  return { items };
}
