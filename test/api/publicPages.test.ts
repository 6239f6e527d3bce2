import { LEGAL_TEXT } from '@hoopbell/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openAcademy } from '../support/academy';

let academy, owner;
beforeAll(async () => {
  academy = await openAcademy({ adjust: ({ billing, ...ports }) => ports });
  owner = await academy.addAdmin(await academy.addBranch(), { duty: 'owner' });
});
afterAll(() => academy.close());

async function page(path, language = 'ko-KR,ko;q=0.9,en;q=0.8') {
  const answer = await fetch(academy.url + path, {
    headers: { 'accept-language': language },
  });
  expect(answer.headers.get('content-type')).toContain('text/html');
  expect(answer.headers.get('content-security-policy')).toMatch(
    /^default-src 'none'(?!.*script-src)/,
  );
  return answer.text();
}

test("the pages hold the app's text in the reader's language, and speak of no cards where none are taken", async () => {
  expect(await page('/privacy')).toContain(LEGAL_TEXT.storedText[1]);
  expect(await page('/privacy', 'en-US')).toContain(LEGAL_TEXT.storedText[0]);
  expect(await page('/delete-account')).toContain(LEGAL_TEXT.retentionText[1]);
  const terms = await page('/terms?lang=en');
  expect(terms).toContain(LEGAL_TEXT.makeupsText[0]);
  expect(terms).not.toContain(LEGAL_TEXT.tuitionWithCards[0]);
});

test("each page gives the owner's legal details, as text", async () => {
  const saved = await owner.put('/academy', {
    businessName: '<script>훕벨</script> & Co',
    registrationNumber: ' １２３ 45 67890',
    phone: '025550134',
  });
  expect(saved.body).toMatchObject({ phone: '02-555-0134', email: null });
  for (const path of ['/privacy', '/terms', '/delete-account']) {
    const text = await page(path);
    expect(text).toMatch(/훕벨.*123-45-67890.*02-555-0134/s);
    expect(text).not.toContain('<script');
  }
});

test('a short registration number, or an edit of older details, changes nothing', async () => {
  const { revision } = (await academy.anyone.get('/academy')).body;
  const short = await owner.put('/academy', { registrationNumber: '123-45' });
  expect(short.body.fields.registrationNumber).toContain('ten digits');
  await owner.put('/academy', { businessName: 'First', revision });
  const late = await owner.put('/academy', { businessName: 'Late', revision });
  expect(late.body.code).toBe('edited_meanwhile');
  expect((await owner.get('/academy')).body.businessName).toBe('First');
});
