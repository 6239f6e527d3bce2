import { admit } from '@hoopbell/backend/services/auth/tokens';
import { afterAll, expect, test } from 'vitest';
import { openAcademy } from '../support/academy';
import { clientFor } from '../support/http';

const academy = await openAcademy({ seed: true });
afterAll(academy.close);

async function signedIn(rows) {
  for (const row of rows) {
    const { accessToken } = await admit(
      academy.context,
      academy.db,
      row.account,
      'Phone',
    );
    Object.assign(row, clientFor(academy.url, accessToken));
  }
  return rows;
}

const parents = await signedIn(
  await academy.sql`
  select distinct on (g.parent_id) g.parent_id as account, e.child_id as id
  from guardians g join children ch using (family_id) join enrollments e on e.child_id = ch.id
  where g.access = 'full' and e.id in (select enrollment_id from invoices where status = 'unpaid') limit 20`,
);
const managers = await signedIn(
  await academy.sql`
  select distinct on (c.id) staff.parent_id as account, s.id
  from sessions s join classes c on c.id = s.class_id join staff using (branch_id)
  where duty = 'manager' and s.status = 'done' limit 20`,
);

test.each([
  ['/home', parents],
  ['/invoices', parents],
  ['/invoices?status=owed', parents],
  ['/payments', parents],
  ['/children/:id/attendance', parents],
  ['/sessions/:id/roster', managers],
])(
  'a crowd that reads %s together each get what they get alone',
  async (path, crowd) => {
    const read = async caller =>
      (await caller.get(path.replace(':id', caller.id))).body;
    const alone = [];
    for (const caller of crowd) alone.push(await read(caller));
    expect(
      new Set(alone.map(body => JSON.stringify(body))).size,
    ).toBeGreaterThan(3);
    expect(await Promise.all([...crowd, ...crowd].map(read))).toEqual([
      ...alone,
      ...alone,
    ]);
  },
);
