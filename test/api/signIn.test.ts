import { transaction } from '@hoopbell/backend/db/transaction';
import { MINUTE } from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { openAcademy } from '../support/academy';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy({ env: { TRUSTED_PROXIES: 'loopback' } });
const branch = await academy.addBranch();
const login = (identifier, password, address = '192.0.2.1') =>
  academy.anyone.post(
    '/auth/login',
    { identifier, password },
    { 'x-forwarded-for': address },
  );
const count = (answers, status) =>
  answers.filter(answer => answer.status === status).length;
const times = (length, make) =>
  Promise.all(Array.from({ length }, (_, index) => make(index)));

const owner = await academy.addParent(branch, {
  phone: '010-1234-5678',
  email: 'ji@example.com',
});

test.each([
  '010-1234-5678',
  '01012345678',
  '+82 10 1234 5678',
  '+82 (0)10-1234-5678',
  ' 010.1234.5678\n',
  '\u202a010‑1234‑5678\u202c',
  '０１０１２３４５６７８',
  ' JI@Example.COM ',
])('signs in as %j', async identifier => {
  const { status, body } = await login(identifier, owner.password);
  expect(status).toBe(200);
  expect(body.parent).toMatchObject({ id: owner.id, role: 'parent' });
  expect(JSON.stringify(body)).not.toContain('argon2');
});

test('passwords are argon2id at OWASP parameters, and never trimmed', async () => {
  expect(owner.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect((await login(owner.phone, `${owner.password} `)).status).toBe(401);
});

test('a wrong password gets the same answer for a known number, an unknown one and an unconfirmed e-mail', async () => {
  const unconfirmed = await academy.addParent(branch, {
    emailConfirmed: false,
  });
  const wrong = await login(owner.phone, 'not the password');
  expect(wrong.status).toBe(401);
  expect((await login('010-0000-0000', 'not the password')).body).toEqual(
    wrong.body,
  );
  expect((await login(unconfirmed.email, 'not the password')).body).toEqual(
    wrong.body,
  );
});

test('fifty guesses at once get ten tries, across a restart, and the owner still gets in by code', async () => {
  const victim = await academy.addParent(branch);
  const answers = await times(50, index =>
    login(
      index % 2 ? victim.phone : victim.email,
      `guess ${index}`,
      `198.51.100.${index}`,
    ),
  );
  expect([count(answers, 401), count(answers, 429)]).toEqual([10, 40]);

  await academy.restart();
  const refused = await login(victim.phone, victim.password);
  expect(refused.body.retryAfter).toBeGreaterThan(800);
  expect(refused.headers.get('retry-after')).toBe(
    String(refused.body.retryAfter),
  );

  await academy.anyone.post('/auth/code', { identifier: victim.phone });
  const code = await academy.codeFor(victim.phone);
  expect(
    (
      await academy.anyone.post('/auth/code/verify', {
        identifier: victim.phone,
        code,
      })
    ).status,
  ).toBe(200);

  await academy.advance(15 * MINUTE);
  expect((await login(victim.phone, victim.password)).status).toBe(200);
});

test('no fifteen minutes hold more than ten guesses, whether or not the account exists', async () => {
  await login('010-0000-0001', 'first');
  await academy.advance(14 * MINUTE);
  await times(9, () => login('010-0000-0001', 'more'));
  await academy.advance(2 * MINUTE);
  expect(
    count(await times(10, () => login('010-0000-0001', 'again')), 401),
  ).toBe(1);
});

test('sign-ins that wait on the database hold no hashing slot', async () => {
  const [stalled, other] = await times(2, () => academy.addParent(branch));
  await login(stalled.phone, 'a typo', '192.0.2.50');
  let waiting;
  await transaction(academy.db, async trx => {
    await trx.selectFrom('throttles').select('key').forUpdate().execute();
    waiting = times(2, () => login(stalled.phone, 'a typo', '192.0.2.50'));
    const waits = () => academy.sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(waits, { timeout: 10_000 }).not.toEqual([]);
    expect(
      (await login(other.phone, other.password, '192.0.2.51')).status,
    ).toBe(200);
  });
  expect(count(await waiting, 401)).toBe(2);
});

test('200 parents on one Wi-Fi all get in', async () => {
  const parents = await times(200, () => academy.addParent(branch));
  async function getIn(parent) {
    const began = Date.now();
    const answer = await login(parent.phone, parent.password, '203.0.113.7');
    // Only a slow machine makes anyone wait so long for a hash that she is told to retry.
    const waitedOut = answer.status === 503 && Date.now() - began > 10_000;
    return waitedOut ? getIn(parent) : answer;
  }
  expect(count(await Promise.all(parents.map(getIn)), 200)).toBe(200);
});

test('one address guessing at many accounts is stopped, and cannot name another address', async () => {
  const direct = await openAcademy();
  const guess = index =>
    direct.anyone.post(
      '/auth/login',
      { identifier: `010-0007-${1000 + index}`, password: 'spring2027' },
      { 'x-forwarded-for': `198.51.100.${index % 250}` },
    );
  // In waves, of which the last crosses the limit: a slow machine would tell some of a longer queue to retry.
  const answers = [];
  while (answers.length < 305)
    answers.push(...(await times(61, index => guess(answers.length + index))));
  await direct.close();
  expect([count(answers, 401), count(answers, 429)]).toEqual([300, 5]);
});
