import { linkTo } from '@hoopbell/backend/links';
import { readSettings } from '@hoopbell/backend/settings';
import { addressOf } from '@hoopbell/domain';
import { expect, test } from 'vitest';

const id = '3f9c1b7e-5a2d-4046-8c1e-0123456789ab';

test('an address holds ids, months and fixed choices, and nothing personal', () => {
  expect(
    addressOf('ClassLedger', {
      classId: id,
      month: '2027-03',
      tab: 'open',
      title: 'tigers',
      identifier: '01012345678',
      authId: '01012345678',
      birthDate: '2017-03-02',
      code: 'ABCD2345',
      refundable: 120_000,
      listed: { id },
    }),
  ).toBe(`/app/class-ledger?classId=${id}&month=2027-03&tab=open`);
});

test('a link keeps its code in the fragment, and is a path without the setting', () => {
  const params = { code: 'ABCD-2345' };
  expect(
    linkTo({ publicUrl: 'https://hoopbell.example' }, 'Invitation', params),
  ).toBe('https://hoopbell.example/app/invitation#code=ABCD-2345');
  expect(linkTo({}, 'Invitation', params)).toBe(
    '/app/invitation#code=ABCD-2345',
  );
});

test('PUBLIC_URL is optional, and is an origin', () => {
  const read = PUBLIC_URL =>
    readSettings({
      DATABASE_URL: 'postgres://localhost/hoopbell',
      JWT_SECRET: id,
      PUBLIC_URL,
    }).PUBLIC_URL;
  expect(read('')).toBeUndefined();
  expect(read('https://HoopBell.example/')).toBe('https://hoopbell.example');
  for (const wrong of ['hoopbell.example', 'https://hoopbell.example/app'])
    expect(() => read(wrong)).toThrow(/^PUBLIC_URL must be the address/);
});
