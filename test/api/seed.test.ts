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

  const retiring = await coach.get(
    `/classes/${youngest.classId}/retire-impact`,
  );
  expect(
    retiring.body.refundsDue.filter(
      ({ month }) => month < monthOf(seoulDay(now)),
    ),
  ).toEqual([]);
});

test('the first logins see the shuttle, another branch uses every feature, and a third none', async () => {
  const academy = await openAcademy({ seed: true });
  onTestFinished(academy.close);
  const uses = await academy.sql`
    with seats as (
      select e.id as enrollment_id, e.child_id, e.class_id, ch.family_id, c.branch_id
      from enrollments e join classes c on c.id = e.class_id join children ch on ch.id = e.child_id)
    select b.name, array_remove(array_agg(distinct feature), null) as features from branches b left join (
      select branch_id, 'runs' as feature from runs join vans on vans.id = van_id
      union select branch_id, 'care notes' from care_notes join seats using (child_id)
      union select branch_id, 'duties' from staff where duty in ('coach', 'attendant')
      union select branch_id, 'prices' from branch_pricing
      union select branch_id, 'extras' from standing_lines join seats using (enrollment_id)
      union select branch_id, 'credit' from credit_moves join invoices i on i.id = invoice_id join seats using (enrollment_id)
      union select branch_id, 'deposits' from deposits
      union select branch_id, 'waitlist' from waitlist join seats using (class_id)
      union select branch_id, 'leaves' from leaves join seats using (enrollment_id)
      union select branch_id, 'class changes' from change_requests join seats using (enrollment_id)
      union select branch_id, 'class notices' from class_notices join seats using (class_id)
      union select branch_id, 'absences' from absence_notices join seats using (child_id)
      union select branch_id, 'guardians' from guardians join seats using (family_id) where parent_id <> family_id
      union select branch_id, 'imports' from imports
      union select branch_id, 'invitations' from invitations
      union select branch_id, 'desk families' from families) used on used.branch_id = b.id
    group by b.name`;

  expect(LOGINS.slice(0, 2)).toMatchObject([
    { branch: 'Songdo', role: 'parent' },
    { branch: 'Songdo', duty: 'manager', phone: '010-0000-9001' },
  ]);
  expect(
    Object.fromEntries(uses.map(each => [each.name, each.features])),
  ).toEqual({
    Songdo: ['care notes', 'duties', 'runs'],
    강남: [
      'absences',
      'care notes',
      'class changes',
      'class notices',
      'credit',
      'deposits',
      'desk families',
      'duties',
      'extras',
      'guardians',
      'imports',
      'invitations',
      'leaves',
      'prices',
      'runs',
      'waitlist',
    ],
    분당: [],
  });
});
