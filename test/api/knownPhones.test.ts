import { CODE_LIFE_MS, DAY, MINUTE } from '@hoopbell/domain';
import { expect, onTestFinished, test } from 'vitest';
import { orSkip, spend } from '../../backend/src/limits/throttle';
import {
  CODES_ASKED_FROM_ADDRESS,
  WRONG_CODES_FROM_ADDRESS,
  WRONG_PASSWORDS_FROM_ADDRESS,
} from '../../backend/src/services/auth/limits';
import { hashPassword } from '../../backend/src/services/auth/passwords';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const branch = await academy.addBranch();
const otherThan = code => (code === '111111' ? '222222' : '111111');

/** A signed-out phone. Each call gives the refusal's code, or 'ok'. */
function phoneWith(...deviceKeys) {
  const post = async (path, body) =>
    (await academy.anyone.post(path, { ...body, deviceKeys })).body.code ??
    'ok';
  return {
    login: (identifier, password) =>
      post('/auth/login', { identifier, password }),
    ask: identifier => post('/auth/code', { identifier }),
    enter: (identifier, code) =>
      post('/auth/code/verify', { identifier, code }),
  };
}
const stranger = phoneWith();

async function keyFrom({ phone: identifier, password }) {
  const { body } = await academy.anyone.post('/auth/login', {
    identifier,
    password,
  });
  await academy.anyone.post('/auth/logout', {
    refreshToken: body.refreshToken,
  });
  return body.deviceKey;
}

async function repeat(times, attempt) {
  const answers = [];
  while (answers.length < times) answers.push(await attempt());
  return answers;
}

/** Two codes, each guessed at until it is spent. */
async function exhaustCodes(phone, identifier) {
  const answers = await repeat(2, async () => {
    await academy.advance(MINUTE);
    const asked = await repeat(2, () => phone.ask(identifier));
    const wrong = otherThan(await academy.codeFor(identifier));
    return [
      ...asked,
      ...(await repeat(6, () => phone.enter(identifier, wrong))),
    ];
  });
  return answers.flat();
}

test('guesses cost nothing while no code is live', async () => {
  const { phone } = await academy.addParent(branch);
  await repeat(20, () => stranger.enter(phone, '123456'));
  await stranger.ask(phone);
  await academy.advance(CODE_LIFE_MS);
  await repeat(20, () => stranger.enter(phone, '123456'));
  await stranger.ask(phone);
  expect(await stranger.enter(phone, await academy.codeFor(phone))).toBe('ok');
});

test('a spent code says so, and retrying it locks nothing', async () => {
  const { phone } = await academy.addParent(branch);
  await stranger.ask(phone);
  const code = await academy.codeFor(phone);
  await repeat(5, () => stranger.enter(phone, otherThan(code)));
  expect(await repeat(20, () => stranger.enter(phone, code))).toEqual(
    Array(20).fill('code_spent'),
  );
  await academy.advance(MINUTE);
  await stranger.ask(phone);
  expect(await stranger.enter(phone, await academy.codeFor(phone))).toBe('ok');
  // The code just used must not count as one just sent.
  expect(await stranger.ask(phone)).toBe('ok');
});

test('no code is sent while none would be accepted, and the password still works', async () => {
  const { phone, password } = await academy.addParent(branch);
  await exhaustCodes(stranger, phone);
  await academy.advance(MINUTE);
  expect(await stranger.ask(phone)).toBe('codes_locked');
  expect(await academy.sentTo(phone)).toHaveLength(2);
  expect(await stranger.login(phone, password)).toBe('ok');
  await academy.advance(DAY);
  expect(await stranger.ask(phone)).toBe('ok');
});

test('every answer about a code is the same with an account, with one unconfirmed, and with none', async () => {
  const [byPhone, byEmail, unconfirmed, halfConfirmed] = [
    await academy.addParent(branch),
    await academy.addParent(branch),
    await academy.addParent(branch, {
      phoneConfirmed: false,
      emailConfirmed: false,
    }),
    await academy.addParent(branch, { emailConfirmed: false }),
  ];
  const expected = await exhaustCodes(stranger, byPhone.phone);
  expect(new Set(expected)).toEqual(
    new Set([
      'ok',
      'code_just_sent',
      'wrong_code',
      'code_spent',
      'codes_locked',
    ]),
  );
  for (const identifier of [
    byEmail.email,
    unconfirmed.phone,
    halfConfirmed.email,
    '010-0000-0000',
    'nobody@example.com',
  ])
    expect(await exhaustCodes(stranger, identifier), identifier).toEqual(
      expected,
    );
});

test.each([
  ['number', 'phone', {}],
  ['unconfirmed e-mail', 'email', { emailConfirmed: false }],
])(
  "a stranger's guesses at her %s do not lock out a phone that has signed in",
  async (_, key, overrides) => {
    const parent = await academy.addParent(branch, overrides);
    const { [key]: identifier, password } = parent;
    const hers = phoneWith(await keyFrom(parent));
    await hers.ask(identifier);
    const code = await academy.codeFor(parent.phone);

    await exhaustCodes(stranger, identifier);
    await repeat(10, () => stranger.login(identifier, 'a guess'));
    expect(await stranger.login(identifier, password)).toBe('throttled');
    expect(await stranger.enter(identifier, code)).toBe('codes_locked');

    expect(await hers.login(identifier, 'a typo')).toBe('wrong_credentials');
    expect(await hers.login(identifier, password)).toBe('ok');
    expect(await hers.enter(identifier, otherThan(code))).toBe('wrong_code');
    expect(await hers.enter(identifier, code)).toBe('ok');
    expect(await hers.ask(identifier)).toBe('ok');

    expect((await parent.post('/me/channels/email/code')).status).toBe(200);
    const change = {
      currentPassword: password,
      password: 'a fresh long phrase',
    };
    expect((await parent.put('/me/password', change)).status).toBe(204);
  },
);

test('a known phone takes a code that was asked for elsewhere', async () => {
  const parent = await academy.addParent(branch);
  const hers = phoneWith(await keyFrom(parent));
  await stranger.ask(parent.phone);
  expect(
    await hers.enter(parent.phone, await academy.codeFor(parent.phone)),
  ).toBe('ok');
});

test('a known phone gets ten guesses too, and uses up only its own', async () => {
  const parent = await academy.addParent(branch);
  const { phone, password } = parent;
  const [lost, kept] = [
    phoneWith(await keyFrom(parent)),
    phoneWith(await keyFrom(parent)),
  ];
  const answers = await Promise.all(
    Array.from({ length: 30 }, () => lost.login(phone, 'a guess')),
  );
  expect(answers.filter(each => each === 'wrong_credentials')).toHaveLength(10);
  expect(await lost.login(phone, password)).toBe('throttled');
  expect((await exhaustCodes(lost, phone)).at(-1)).toBe('codes_locked');
  expect([await kept.login(phone, password), await kept.ask(phone)]).toEqual([
    'ok',
    'ok',
  ]);
});

test("an altered key, or another account's, earns no guesses", async () => {
  const parent = await academy.addParent(branch);
  const parts = (await keyFrom(parent)).split('.');
  const altered = parts.map((part, index) =>
    parts.with(index, `${part}0`).join('.'),
  );
  const foreign = await keyFrom(await academy.addParent(branch));
  await repeat(10, () => stranger.login(parent.phone, 'a guess'));
  expect(
    await phoneWith(foreign, ...altered).login(parent.phone, parent.password),
  ).toBe('throttled');
});

test('keys collected under an old password share one allowance', async () => {
  const parent = await academy.addParent(branch);
  const [first, second] = await repeat(2, async () =>
    phoneWith(await keyFrom(parent)),
  );
  const password = 'a fresh long phrase';
  await parent.put('/me/password', {
    currentPassword: parent.password,
    password,
  });
  const hers = phoneWith(await keyFrom({ ...parent, password }));
  await repeat(10, () => stranger.login(parent.phone, 'a guess'));
  expect(await first.login(parent.phone, password)).toBe('ok');

  await repeat(10, () => first.login(parent.phone, 'a guess'));
  expect(await second.login(parent.phone, password)).toBe('throttled');
  expect(await hers.login(parent.phone, password)).toBe('ok');
});

test('a key ends its own sign-in, and an altered one ends none', async () => {
  const parent = await academy.addParent(branch);
  const { anyone } = academy;
  const { deviceKey } = (
    await anyone.post('/auth/refresh', { refreshToken: parent.refreshToken })
  ).body;
  await anyone.post('/auth/logout/late', { deviceKey: `${deviceKey}0` });
  expect((await parent.get('/me')).status).toBe(200);
  await anyone.post('/auth/logout/late', { deviceKey });
  expect((await parent.get('/me')).status).toBe(401);
});

test("strangers on a known phone's own network do not lock it out, and it reaches no other account", async () => {
  const other = await academy.addParent(branch, {
    passwordHash: await hashPassword('the other phrase'),
  });
  const owner = await academy.addParent(branch, {
    email: other.email,
    emailConfirmed: false,
  });
  const known = phoneWith(await keyFrom(owner));
  onTestFinished(() => academy.sql`delete from throttles`);
  for (const rule of [
    WRONG_PASSWORDS_FROM_ADDRESS,
    WRONG_CODES_FROM_ADDRESS,
    CODES_ASKED_FROM_ADDRESS,
  ])
    await repeat(rule.limit, () =>
      orSkip(spend(academy.context, rule, '127.0.0.1')),
    );

  expect(await stranger.login(owner.phone, owner.password)).toBe('throttled');
  expect(await stranger.ask(owner.phone)).toBe('throttled');
  expect(await known.login(owner.phone, owner.password)).toBe('ok');
  expect(await known.ask(owner.phone)).toBe('ok');
  expect(
    await known.enter(owner.phone, await academy.codeFor(owner.phone)),
  ).toBe('ok');
  expect(await known.login(other.email, 'the other phrase')).toBe(
    'wrong_credentials',
  );
});
