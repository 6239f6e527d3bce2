import { inviteAdmin } from '@hoopbell/backend/operator/admins';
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
