import { randomUUID } from 'node:crypto';
import { addSampleBooks } from './deposits';
import { clientFor } from './http';
import { addSampleBranch } from './imports';
import { sampleSheet } from './sheets';
import { addShuttleClass, fact, started } from './shuttle';

/** An import, a booking of deposits and a run's events, each ready to be sent to a server, and sent again. */
export async function prepareLongWrites(academy) {
  const school = await addSampleBranch(academy);
  const list = await school.preview(sampleSheet('children.csv'));
  const bank = await addSampleBooks(academy);
  const statement = await bank.match(sampleSheet('statement-b-cp949.csv'));
  const van = await addShuttleClass(academy, ['Aram', 'Bora']);
  for (const child of van.children) await van.giveRide(child);
  const events = [
    started('15:40'),
    ...van.children.map(child => fact('15:45', 'boarded', child)),
  ];

  const headers = { 'idempotency-key': randomUUID() };
  return [
    [
      school.manager,
      `/imports/${list.id}/commit`,
      { shown: list.digest },
      headers,
    ],
    [
      bank.manager,
      `/statements/${statement.id}/commit`,
      { shown: statement.digest },
      headers,
    ],
    [van.coach, `/runs/${(await van.run('to_class')).id}/events`, { events }],
  ].map(
    ([{ accessToken }, ...request]) =>
      url =>
        clientFor(url, accessToken).post(...request),
  );
}

/** These follow the number of tries and sweeps, and not what was done. */
const BOOKKEEPING = ['throttles'];

async function totals(academy) {
  await academy.runJobs();
  const rows = await academy.sql`
    select tablename as name, (xpath('//count/text()',
      query_to_xml(format('select count(*) from %I', tablename), false, false, '')))[1]::text::bigint as total
    from pg_tables where schemaname = 'public' and tablename <> all(${BOOKKEEPING})
    union all select 'won billed', coalesce(sum(amount), 0) from invoices
    union all select 'won paid', coalesce(sum(amount), 0) from payments`;
  return Object.fromEntries(rows.map(({ name, total }) => [name, total]));
}

/** By how much `work` grows each table, and the money in them. */
export async function growthFrom(academy, work) {
  const before = await totals(academy);
  await work();
  return Object.fromEntries(
    Object.entries(await totals(academy))
      .map(([name, total]) => [name, total - before[name]])
      .filter(([, growth]) => growth !== 0),
  );
}
