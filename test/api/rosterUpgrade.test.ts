import { rosters } from '@hoopbell/backend/db/migrations/010-rosters';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();

test('of the scans that 1.0.0 stored, those after the end that no coach changed become late', async () => {
  const { coach, session, children } = await academy.addRoster(['A', 'B', 'C']);
  await academy.sql`alter table attendance drop late_scan, drop status_revision, drop shuttle_revision, add unique (id)`;
  const scans = [
    ['16:59', 'qr'],
    ['23:50', 'qr'],
    ['23:50', 'manual'],
  ];
  for (const [index, [time, method]] of scans.entries())
    await academy.insert('attendance', {
      sessionId: session.id,
      childId: children[index].id,
      status: 'present',
      method,
      scannedAt: `2027-01-21T${time}:00+09:00`,
    });

  await sql.raw(rosters).execute(academy.db);
  expect(
    (await coach.get(`/sessions/${session.id}/roster`)).body.items.map(
      row => row.lateScanAt,
    ),
  ).toEqual([null, '2027-01-21T14:50:00.000Z', null]);
});
