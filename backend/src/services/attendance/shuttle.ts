import { type attendanceApi, may, type Parsed } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { loadRoster } from './roster';
import { listSessions } from './summaries';

export async function listRiders(
  context: CallerContext,
  day: Parsed<typeof attendanceApi.shuttle>,
) {
  const sessions = (await listSessions(context, day)).items.filter(
    session =>
      session.status !== 'cancelled' && session.riders + session.idleRiders > 0,
  );
  const seesTuition = may(context.caller.duties[day.id], 'tuition.see');
  const items = await Promise.all(
    sessions.map(async ({ id, title, startTime, durationMin }) => {
      const roster = await loadRoster(context.db, id);
      return {
        id,
        title,
        startTime,
        durationMin,
        riders: roster.items
          .filter(row => row.shuttle)
          .map(row => (seesTuition ? row : { ...row, unpaid: undefined })),
      };
    }),
  );
  return { items };
}
