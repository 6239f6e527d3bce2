import { migrations } from '@hoopbell/backend/db/migrations/index';
import { monthOf, weekdayOf } from '@hoopbell/domain';
import { readFileSync } from 'node:fs';
import { afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { LOGINS, PASSWORD } from '../../dev/logins';
import { runStatement } from '../../dev/server/database';
import { TODAY } from '../support/academy';
import { clientFor } from '../support/http';
import { classFields } from '../support/records';
import { openSite } from '../support/production';
import { rebuildIfStale } from '../support/productionBuild';
import { ROOT } from '../support/serverProcess';
import { closeSpareAcademy } from '../support/sharedAcademy';

let site;
beforeAll(async () => {
  await rebuildIfStale('backend');
  await closeSpareAcademy();
});
beforeEach(async () => {
  site = await openSite();
});
afterEach(() => site.close());

async function ok(request) {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

const family = (branchId, email = 'sujin@example.org') => ({
  branchId,
  parent: {
    name: '박수진',
    phone: '010-0002-3456',
    email,
    birthDate: '1985-03-12',
    password: 'first lay-up',
    termsConsent: true,
    guardianConsent: true,
  },
  children: [
    {
      name: '김민준',
      birthDate: '2016-05-14',
      gender: 'M',
      school: '대치초',
      district: '강남구',
      grade: 4,
    },
  ],
});

test('an academy goes live from an empty database, with only e-mail', async () => {
  const setUp = email =>
    site.operator(
      `set-up --branch 대치점 --district 강남구 --name 정대현 --phone 01000012345 --email ${email}`,
    );
  await setUp('mistyped@example.org');
  expect(await setUp('coach@example.org')).toEqual({
    code: 0,
    output:
      '대치점 is ready, with 정대현 as its owner; the code went to coach@example.org.\n',
  });

  const server = await site.startServer();
  const anyone = clientFor(server.url);
  const enter = async (path, body) =>
    clientFor(server.url, (await ok(anyone.post(path, body))).accessToken);
  const setPassword = async login =>
    enter('/auth/reset/verify', {
      ...login,
      code: await site.codeFor(login.identifier),
    });
  expect(await ok(anyone.get('/capabilities'))).toMatchObject({
    email: true,
    sms: false,
    cards: false,
  });

  const coach = {
    identifier: 'coach@example.org',
    password: 'full court press',
  };
  await setPassword(coach);
  const admin = await enter('/auth/login', coach);
  const [branch] = (await ok(anyone.get('/branches?q=ㄷㅊ'))).items;
  expect((await ok(admin.get('/me'))).workplaces).toMatchObject([
    { id: branch.id, duty: 'owner' },
  ]);
  expect((await ok(admin.get('/notices'))).items).toEqual([]);
  const firstSteps = async () =>
    (await ok(admin.get(`/branches/${branch.id}/desk`))).firstSteps;
  const none = {
    bank: false,
    legal: false,
    classes: false,
    children: false,
    invitations: false,
  };
  expect(await firstSteps()).toEqual(none);
  const month = monthOf(TODAY);
  const { id: classId } = await ok(
    admin.post(
      `/branches/${branch.id}/classes`,
      classFields({ weekday: weekdayOf(TODAY) }),
    ),
  );
  await ok(
    admin.put(`/branches/${branch.id}/details`, {
      phone: '02-555-0100',
      address: '서울 강남구 삼성로 1',
      bankName: '국민은행',
      bankAccount: '123456-01-234567',
      bankHolder: '훕벨',
    }),
  );

  expect(await firstSteps()).toEqual({ ...none, bank: true, classes: true });

  const parent = await enter('/auth/signup', family(branch.id));
  const [{ id: childId }] = (await ok(parent.get('/children'))).items;
  const { invoice } = await ok(
    parent.post('/enrollments', { childId, classId, startMonth: month }),
  );
  expect(await firstSteps()).toBeUndefined();
  const invoicePath = `/invoices/${invoice.id}`;
  const card = await parent.post(`${invoicePath}/pay`, {
    cardToken: 'test_ok',
  });
  expect(card.body.code).toBe('cards_unavailable');
  expect(await ok(parent.get(invoicePath))).toMatchObject({
    status: 'unpaid',
    amount: 160_000,
    bank: { name: '국민은행', account: '123456-01-234567', holder: '훕벨' },
  });

  await ok(
    admin.post(`${invoicePath}/manual-payment`, { method: 'bank_transfer' }),
  );
  const sessions = await ok(admin.get(`/branches/${branch.id}/sessions`));
  const session = `/sessions/${sessions.items[0].id}`;
  await ok(admin.put(`${session}/method`, { method: 'manual' }));
  const mark = {
    childId,
    status: { from: null, to: 'present' },
    shuttle: { from: false, to: true },
  };
  await ok(admin.patch(`${session}/roster`, { changes: [mark] }));

  const seen = async path => (await ok(parent.get(path))).items;
  expect(await seen('/enrollments')).toMatchObject([{ status: 'active' }]);
  const [payment] = await seen('/payments');
  expect(payment).toMatchObject({ method: 'bank_transfer', amount: 160_000 });
  const receipt = await ok(parent.get(`/payments/${payment.id}/pdf`));
  expect(atob(receipt.base64)).toMatch(/^%PDF-/);
  expect(
    await seen(`/children/${childId}/attendance?month=${month}`),
  ).toContainEqual(
    expect.objectContaining({ date: TODAY, status: 'present', shuttle: true }),
  );

  const identifier = 'sujin@example.org';
  await ok(parent.post('/me/channels/email/code'));
  const code = await site.codeFor(identifier);
  await ok(parent.post('/me/channels/email/confirm', { code }));
  await ok(anyone.post('/auth/reset', { identifier }));
  await setPassword({ identifier, password: 'second lay-up' });
  await enter('/auth/login', { identifier, password: 'second lay-up' });
  expect((await parent.get('/me')).status).toBe(401);

  for (const path of ['logins', 'clock', 'jobs', 'outbox', 'charges']) {
    for (const send of [admin.get, admin.put, admin.post])
      expect((await send(`/dev/${path}`)).status).toBe(404);
  }
  for (const { phone } of LOGINS) {
    const login = { identifier: phone, password: PASSWORD };
    expect((await anyone.post('/auth/login', login)).status).toBe(401);
  }
  const stopped = await server.kill('SIGTERM');
  expect(stopped.code).toBe(0);
  expect(stopped.output).not.toMatch(/"level":[56]0/);
});

test('the build holds nothing from dev/ or test/', () => {
  for (const entry of ['main', 'operator']) {
    const map = readFileSync(`${ROOT}/backend/dist/${entry}.js.map`, 'utf8');
    const { sources } = JSON.parse(map);
    expect(sources).toContain('../src/settings.ts');
    expect(sources.join()).not.toMatch(/\.\.\/(dev|test)\//);
  }
});

test('faults are logged without the personal data that they quote', async () => {
  await site.operator('add-branch --name Daechi --district Gangnam-gu');
  const server = await site.startServer();
  const anyone = clientFor(server.url);
  const [branch] = (await ok(anyone.get('/branches'))).items;
  const form = family(branch.id, 'nobody@example.org');
  const { accessToken } = await ok(anyone.post('/auth/signup', form));
  await ok(clientFor(server.url, accessToken).post('/me/channels/email/code'));
  await server.printed(/"code":"EMESSAGE".*job failed/);

  await runStatement(
    site.settings.DATABASE_URL,
    'alter table parents add constraint broken check (false) not valid',
  );
  form.parent.phone = '010-0002-7890';
  expect((await anyone.post('/auth/signup', form)).status).toBe(500);
  await server.printed(/"constraint":"broken".*"route":"\/auth\/signup"/);
  expect(server.output()).not.toMatch(
    /[가-힣]|010-0002|example\.org|1985-03|lay-up|argon2id/,
  );
});

test('servers that start together migrate once, and an outdated one refuses to start', async () => {
  const servers = await Promise.all([1, 2, 3].map(() => site.startServer()));
  for (const { url } of servers) await ok(clientFor(url).get('/health'));
  const logs = servers.map(server => server.output()).join('');
  expect(logs.match(/(?<="migration":")[^"]+/g)).toEqual(
    Object.keys(migrations),
  );

  await runStatement(
    site.settings.DATABASE_URL,
    "insert into kysely_migration values ('999-later', '2099-01-01')",
  );
  expect(await site.runServer().exited).toEqual({
    code: 1,
    output: expect.stringMatching(/^A newer HoopBell .*\n$/),
  });
});

test('both programs refuse in one line, and help needs no settings', async () => {
  const refusals = [
    [site.runServer({ JWT_SECRET: '' }).exited, /^JWT_SECRET is missing/],
    [site.runServer({ JWT_SECRET: 'changeme' }).exited, /^JWT_SECRET must be/],
    [site.operator('list', { DATABASE_URL: '' }), /^DATABASE_URL is missing/],
    [site.operator('constructor'), /^There is no command "constructor"/],
  ];
  for (const [exited, sentence] of refusals) {
    const { code, output } = await exited;
    expect([code, output.trim().split('\n')]).toEqual([
      1,
      [expect.stringMatching(sentence)],
    ]);
  }
  const help = await site.operator('invite-admin --help', { DATABASE_URL: '' });
  expect(help).toEqual({ code: 0, output: expect.stringMatching(/--phone/) });
});
