import { NOW } from '../support/academy';
import { expect, test } from '../support/browser';
import { mark, ride, save } from '../support/roster';

/** A test can press neither the system's prompt nor its alerts, so the page gets ones that it can. */
const answering = answer => ({
  beforeLoad: context =>
    context.addInitScript(`
      window.prompts = 0;
      window.alerts = [];
      window.Notification = class {
        static permission = 'default';
        static async requestPermission() { prompts++; this.permission = '${answer}'; }
        constructor(title) { this.title = title; alerts.push(this); }
        close() { alerts = alerts.filter(alert => alert !== this); }
      };`),
});

const system = ({ page }) =>
  page.evaluate('({ prompts, alerts: alerts.map(alert => alert.title) })');

test('permission is asked at the bell, and a tap on an alert opens its screen', async ({
  academy,
  open,
}) => {
  const {
    coach,
    academyClass,
    children: [a],
  } = await academy.addRoster(['Aram']);
  const parent = await open(a.parent, answering('granted'));
  await expect(parent.button('Notices')).toBeVisible();
  expect((await system(parent)).prompts).toBe(0);
  await parent.tap('Notices');
  await expect(parent.text('No notices yet')).toBeVisible();
  await parent.tap('Back');
  await parent.tab('Classes');

  await save(coach, await academy.sessionOf(academyClass, '2027-01-07'), [
    mark(a, 'absent'),
  ]);
  await expect(parent.page).toHaveTitle('(1) HoopBell');
  await expect
    .poll(() => system(parent))
    .toEqual({ prompts: 1, alerts: ['Aram: absent'] });
  await parent.page.evaluate('alerts[0].onclick()');
  await expect(parent.text('Thu 7 Jan · Tigers')).toBeVisible();
  await expect(parent.page).toHaveTitle('HoopBell');
});

test('with permission refused, the badge alone tells of a notice', async ({
  academy,
  open,
}) => {
  const {
    coach,
    session,
    children: [a],
  } = await academy.addRoster(['Aram']);
  await save(coach, session, [ride(a)]);
  const parent = await open(a.parent, answering('denied'));
  await parent.tap('Notices, 1 unread');
  await expect(parent.text('Alerts are off')).toBeVisible();
  await expect(parent.page).toHaveTitle('HoopBell');
  await expect(parent.button(/^Aram: on the shuttle.*New$/)).toBeVisible();
  await parent.tap('Back');

  await save(coach, session, [mark(a, 'present')]);
  expect(await academy.sentTo(a.parent.id)).toContain(
    'Aram: present\nTigers · Thu 21 Jan',
  );
  await parent.tap(/^Notices, \d unread/);
  await expect(parent.button(/^Aram: on the shuttle.*\d$/)).toBeVisible();
  await parent.tap(/^Aram: present.*New$/);
  await expect(parent.button('Thu 21 Jan: Present, Shuttle')).toBeVisible();
  expect(await system(parent)).toEqual({ prompts: 1, alerts: [] });
});

test('every kind of link opens its screen', async ({ academy, open }) => {
  const { branch, coach, academyClass } = await academy.addRoster([]);
  const child = await academy.addChild(coach);
  const { invoice } = (
    await coach.post('/enrollments', {
      childId: child.id,
      classId: academyClass.id,
      startMonth: '2027-01',
    })
  ).body;
  const { payment } = (
    await coach.post(`/invoices/${invoice.id}/pay`, { cardToken: 'test_ok' })
  ).body;
  const data = JSON.stringify({
    ...invoice,
    invoiceId: invoice.id,
    paymentId: payment.id,
    branchId: branch.id,
    excerpt: 'Closed for Seollal',
    at: NOW,
  });
  const links = [
    ['invoice_issued', /^Tuition is due/, 'Pay'],
    ['refund_recorded', /^Refund recorded/, 'Receipt'],
    ['fee_consent_needed', /^Auto-pay needs/, 'Auto-pay'],
    ['transfer_reported', /transfer to confirm/i, 'Invoice'],
    ['seat_released', /^An unpaid seat/, 'Enrollment history'],
    ['password_changed', /^Your password/, /security/i],
    ['message_reported', /^A message was/, /Reported messages/],
    ['news_pinned', /^Pinned news/, 'News'],
  ];
  for (const [kind] of links)
    await academy.insert('notices', {
      parentId: coach.id,
      kind,
      data,
      createdAt: NOW,
    });

  const phone = await open(coach);
  await phone.tap(/^Notices/);
  for (const [, notice, heading] of links) {
    await phone.tap(notice);
    await expect(phone.role('heading', heading).first()).toBeVisible();
    if (heading !== 'News') await phone.tap('Back');
  }
});
