import { inviteAdmin, setUp } from '@hoopbell/backend/operator/inviting';
import { expect, test } from '../support/browser';

const LABELS = {
  en: ['Six-digit code', 'New password', 'Save and sign in', 'Admin'],
  ko: ['인증번호 6자리', '새 비밀번호', '저장하고 로그인', '관리'],
};

for (const [language, labels] of Object.entries(LABELS)) {
  test(`the steps in an invitation lead to the Admin tab (${language})`, async ({
    academy,
    open,
  }) => {
    const [code, password, save, adminTab] = labels;
    const email = 'mira@example.com';
    await academy.addBranch();
    const options = `--branch Gangnam --name Mira --phone 01000030001 --email ${email} --language ${language}`;
    const invite = inviteAdmin.parse(options.split(' '));
    await invite({ ...academy.context, command: 'invite-admin' });
    const [letter] = await academy.sentTo(email);
    const [signIn, forgot, haveCode] = [...letter.matchAll(/"(.+?)"/g)].map(
      quoted => quoted[1],
    );

    const phone = await open(undefined, { language });
    await phone.tap(signIn);
    await phone.tap(forgot);
    await phone.button(haveCode).waitFor();
    await phone.field(/./).fill(email);
    await phone.tap(haveCode);
    await phone.fill(code, await academy.codeFor(email));
    await phone.fill(password, 'full court press');
    await phone.tap(save);
    await expect(
      phone.page.getByRole('tab', { name: adminTab, selected: true }),
    ).toBeVisible();
  });
}

test("an owner's link sets her password, and her empty academy leads her on", async ({
  academy,
  open,
}) => {
  const email = 'mira@example.com';
  const options = `--branch Daechi --district Gangnam-gu --name Mira --phone 01000030001 --email ${email} --language en`;
  await setUp.parse(options.split(' '))({
    ...academy.context,
    publicUrl: 'https://hoopbell.example.com',
    command: 'set-up',
  });
  const [letter] = await academy.sentTo(email);

  const phone = await open(undefined, { path: letter.match(/\/app\/\S+/)[0] });
  await phone.fill('Mobile number or e-mail', email);
  await phone.fill('New password', 'full court press');
  await phone.tap('Save and sign in');
  await expect(phone.text('0 of 5 done')).toBeVisible();
  await phone.tap('Start');
  await phone.fill('Bank', 'KB');
  await phone.fill('Account number', '123456-01-234567');
  await phone.fill('Account holder', 'Mira');
  await phone.tap('Save');
  await expect(phone.text('1 of 5 done')).toBeVisible();
  await phone.tap('Start');
  await expect(phone.role('heading', 'Legal details')).toBeVisible();
});
