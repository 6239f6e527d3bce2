import { monthOf, seoulDay, shiftDay } from '@hoopbell/domain';
import { expect, onTestFinished, test } from 'vitest';
import { LOGINS, PASSWORD } from '../../dev/logins';
import { seedOnce } from '../../dev/seed';
import { openAcademy } from '../support/academy';
import { clientFor } from '../support/http';
import { approve } from '../support/makeups';

test.each([
  '2027-03-01T00:05:00+09:00',
  '2027-12-31T23:50:00+09:00',
  '2028-02-29T12:00:00+09:00',
])('an academy seeded at %s obeys its own rules', async now => {
  const academy = await openAcademy();
  onTestFinished(academy.close);
  await academy.setClock(now);
  await seedOnce(academy.context);
  const [parent, coach] = await Promise.all(
    LOGINS.slice(0, 2).map(async ({ phone }) => {
      const { body } = await academy.anyone.post('/auth/login', {
        identifier: phone,
        password: PASSWORD,
      });
      return { ...body.parent, ...clientFor(academy.url, body.accessToken) };
    }),
  );
  const list = async (caller, path) => (await caller.get(path)).body.items;
  const branch = `/branches/${coach.adminBranchId}`;

  await academy.runJobs();
  expect(await list(academy.anyone, '/dev/outbox')).toEqual([]);
  expect(await list(coach, `${branch}/sessions`)).toHaveLength(4);
  expect(await list(parent, '/invoices?status=owed')).toHaveLength(1);

  const missedOn = shiftDay(seoulDay(now), -3);
  const [son] = await list(parent, '/children');
  const missed = (
    await list(
      parent,
      `/children/${son.id}/attendance?month=${monthOf(missedOn)}`,
    )
  ).find(entry => entry.status === 'absent');
  expect(
    await list(
      parent,
      `/makeup-slots?childId=${son.id}&missedSessionId=${missed.sessionId}`,
    ),
  ).not.toEqual([]);

  const decisions = [];
  for (const request of await list(coach, `${branch}/makeups`))
    decisions.push((await approve(coach, request)).body.status);
  expect(decisions).toEqual(['approved', 'approved', 'approved']);

  const lastWeek = shiftDay(seoulDay(now), -7);
  const [youngest] = await list(coach, `${branch}/sessions?date=${lastWeek}`);
  const roster = await list(coach, `/sessions/${youngest.id}/roster`);
  expect(roster).toHaveLength(10);
  expect(roster.filter(row => row.grade < 1)).toEqual([]);
});
