import { expect, test } from '../support/browser';
import { onDisk } from '../support/phone';
import { ride, save } from '../support/roster';
import { enrolledFamily } from '../support/tuition';

test('Korean reads as an academy writes it, and a Private class names no grades', async ({
  academy,
  open,
}) => {
  const branch = await academy.addBranch({ name: '대치점' });
  const coach = await academy.addAdmin(branch);
  const parent = await academy.addParent(branch);
  const child = await academy.addChild(parent, { name: '민준' });
  const lesson = await academy.addClass(branch, {
    type: 'private',
    capacity: 1,
  });
  await academy.addEnrollment(child, lesson);
  await academy.runJobs();
  await save(coach, await academy.sessionOf(lesson, '2027-01-21'), [
    ride(child),
  ]);

  const phone = await open(parent, { language: 'ko' });
  await expect(phone.button('대치점 · 변경')).toBeVisible();
  await expect(phone.text('차량 이용 예정')).toBeVisible();
  await phone.tap('결제');
  await expect(phone.button('이번 달만 결제')).toBeVisible();
  await phone.tap('뒤로');
  await phone.tab('수업');
  await phone.tab('개인');
  await expect(phone.text(/^마감$/)).toBeVisible();
  await expect(phone.text(/초1|혼성/)).toBeHidden();
  await phone.tab('마이페이지');
  await phone.tap('수강 내역');
  await phone.tap('수강 종료');
  await phone.tap('1월까지 수강');
  await expect(phone.button('종료 월 변경')).toBeVisible();

  const desk = await open(coach, { language: 'ko' });
  await expect(desk.text(/^대치점$/)).toBeVisible();
  await expect(desk.text('개인 · 1명')).toBeVisible();
  await desk.tap('출석 체크');
  await expect(desk.button('남은 학생 모두 출석')).toBeVisible();
  await expect(desk.role('radio', '민준: 인정 결석')).toBeVisible();
});

test('signing out warns of unsaved marks and unsent words only when there are some', async ({
  academy,
  open,
}) => {
  const { coach } = await academy.addRoster(['Aram']);
  const phone = await open(coach);
  const sheet = phone.page.getByRole('dialog');
  await phone.tab('My page');
  await phone.tap('Sign out');
  await expect(sheet).not.toContainText(/unsaved attendance|have not sent/);
  await phone.tap('Not now');

  await phone.tab('Admin');
  await phone.tap('Take attendance');
  await phone.choose('Aram: Present');
  await phone.tap('Back');
  await phone.tab('News');
  await phone.fill('Message', 'Bring indoor shoes');
  await phone.tab('My page');
  await phone.tap('Sign out');
  await expect(sheet).toContainText(/unsaved attendance.*have not sent/);
  await phone.tap('Sign out');
  await expect(phone.button('Sign in')).toBeVisible();
  await expect.poll(() => onDisk(phone)).not.toContain('indoor shoes');
});

test.describe('with no card provider', () => {
  test.use({
    academyOptions: { adjust: ports => ({ ...ports, billing: undefined }) },
  });

  test("none of a parent's screens mentions cards or auto-pay", async ({
    academy,
    open,
  }) => {
    const family = await enrolledFamily(academy);
    await family.record('cash');
    await family.liveTo('2027-02-01');
    const phone = await open(family.parent);
    async function visit(landmark, ...buttons) {
      for (const name of buttons) await phone.tap(name);
      await expect(phone.text(landmark)).toBeVisible();
      await expect(phone.text(/\bcards?\b|auto-pay/i)).toBeHidden();
    }

    await visit('To pay');
    await visit('110-123-456789', 'Pay');
    await phone.tap('Back');
    await phone.tab('My page');
    await visit('Classes and tuition');
    await visit('Ending and refunds', 'Terms of use');
    await visit('What we store', 'Back', 'Privacy notice');
    await visit('Seats are given up', 'Back', 'Delete account');
    await visit('February is unpaid', 'Back', 'Enrollment history');
    await visit('Last month of classes', 'End');
  });
});
