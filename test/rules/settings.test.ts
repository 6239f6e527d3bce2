import { readSettings } from '@hoopbell/backend/settings';
import express from 'express';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { ROOT } from '../support/serverProcess';

const example = parseEnv(readFileSync(`${ROOT}/.env.example`, 'utf8'));
const filled = {
  ...example,
  DATABASE_URL: 'postgres://db.example/hoopbell',
  JWT_SECRET: '9f2b7c41d8e06a53bb17c4e2a90d6f38',
  PUBLIC_URL: 'https://hoopbell.example',
  SMTP_URL: 'smtps://user:p%23ss@smtp.example:465',
  MAIL_FROM: 'HoopBell <hello@example.com>',
};

test('.env.example lists every setting, and has no secret to fall back on', () => {
  expect(Object.keys(readSettings(filled)).sort()).toEqual(
    Object.keys(example).sort(),
  );
  expect(() => readSettings(example)).toThrow('JWT_SECRET is missing');
});

test.each([
  ['JWT_SECRET', 'secret'.repeat(8)],
  ['DATABASE_URL', 'mysql://db.example/hoopbell'],
  ['PORT', '70000'],
  ['DATABASE_POOL_SIZE', '1'],
  ['SMTP_URL', 'smtps://user:p#ss@smtp.example:465'],
  ['MAIL_FROM', ''],
  ['MAIL_FROM', 'HoopBell'],
  ['TRUSTED_PROXIES', '1'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', 'loopback,0.0.0.0/0'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...filled, [name]: value })).toThrow(
    new RegExp(`^${name} (must|is needed) .*\\.$`),
  );
});

test('Express takes the proxies that the settings take', () => {
  const { TRUSTED_PROXIES } = readSettings({
    ...filled,
    TRUSTED_PROXIES: 'loopback, 10.0.0.0/24,fd00::1',
  });
  const trusts = express()
    .set('trust proxy', TRUSTED_PROXIES)
    .get('trust proxy fn');
  expect(['10.0.0.9', 'fd00::1', '10.0.1.9'].map(trusts)).toEqual([
    true,
    true,
    false,
  ]);
});
