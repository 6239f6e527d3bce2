import { autopayText } from '../../mobile/src/i18n/autopay';
import { commonText } from '../../mobile/src/i18n/common';
import { enrollmentText } from '../../mobile/src/i18n/enrollment';
import { historyText } from '../../mobile/src/i18n/enrollmentHistory';
import { homeText } from '../../mobile/src/i18n/home';
import { tuitionText } from '../../mobile/src/i18n/tuition';
import { payByCard } from '../support/card';
import { confirm, press, tab, tap } from './stage';

const classes = tab(commonText, 'Classes');
const history = [tab(commonText, 'MyPage'), tap(historyText, 'title')];
const ending = [...history, tap(historyText, 'end')];
const enroll = ({ phone, say }) =>
  phone.page
    .getByRole('button', { name: say(enrollmentText, 'enroll') })
    .first()
    .click();

/** Enrolls the account's child from November, which is paid; December and January are owed. */
async function twoMonthsOwed({ academy, account, language }) {
  const branch = { id: account.currentBranchId };
  const [child] = (await account.get('/children')).body.items;
  const [title, clashing] =
    language === 'ko' ? ['타이거즈', '베어스'] : ['Tigers', 'Bears'];
  const joined = await academy.addClass(branch, { title });
  await academy.addClass(branch, { title: clashing, startTime: '16:30' });
  const enrollment = await academy.addEnrollment(child, joined, {
    startMonth: '2026-11',
  });
  await academy.runJobs();
  const november = (await account.get('/invoices')).body.items.at(-1);
  await account.post(`/invoices/${november.id}/pay`, { cardToken: 'test_ok' });
  return enrollment;
}

async function leftOwing(stage) {
  const { id } = await twoMonthsOwed(stage);
  await stage.account.post(`/enrollments/${id}/cancel`);
}

const skippingBoth = async stage =>
  stage.academy.insert('subscriptions', {
    enrollmentId: (await twoMonthsOwed(stage)).id,
    parentId: stage.account.id,
    providerRef: 'test_ok',
    cardLabel: '•••• 4242',
    status: 'active',
    nextChargeDate: '2027-02-01',
    agreedAmount: 150_000,
    createdAt: stage.academy.context.clock.now(),
  });

export const enrollmentScenes = [
  { name: 'classes', as: 'parent', steps: [classes], reads: true },
  {
    name: 'classes-start-month',
    as: 'admin',
    steps: [classes, tap(enrollmentText, 'startMonth')],
  },
  { name: 'classes-none', as: 'newcomer', steps: [classes] },
  {
    name: 'enroll',
    as: 'parent',
    steps: [classes, enroll],
    reads: true,
    commit: [press('Enroll and pay')],
    success: 'Pay once',
  },
  { name: 'history', as: 'parent', steps: history, reads: true },
  { name: 'history-none', as: 'newcomer', steps: history },
  { name: 'end-month', as: 'parent', steps: ending },
  {
    name: 'cancel',
    as: 'parent',
    steps: [
      ...ending,
      ({ phone, say }) => phone.choose(say(historyText, 'now')),
    ],
    commit: [confirm('Cancel enrollment')],
    success: 'The enrollment is cancelled',
  },
  {
    name: 'classes-clash',
    as: 'newcomer',
    arrange: twoMonthsOwed,
    steps: [classes, tab(commonText, 'open')],
  },
  {
    name: 'enroll-again',
    as: 'newcomer',
    arrange: leftOwing,
    steps: [classes, tab(commonText, 'open'), enroll],
    commit: [press('Enroll and pay')],
    success: 'Pay once',
  },
  {
    name: 'history-owing',
    as: 'newcomer',
    arrange: twoMonthsOwed,
    steps: history,
  },
  {
    name: 'end-month-owing',
    as: 'newcomer',
    arrange: twoMonthsOwed,
    steps: ending,
    commit: [confirm(/^End after/)],
    success: 'The end month is set',
  },
  {
    name: 'autopay-skipping',
    as: 'newcomer',
    arrange: skippingBoth,
    steps: [tap(homeText, 'Subscriptions')],
    commit: [
      press('Change card'),
      ({ phone }) => payByCard(phone),
      ({ phone }) => phone.text('Card changed').waitFor(),
      press('Cancel auto-pay'),
      confirm('Cancel auto-pay'),
    ],
    success: 'Auto-pay cancelled',
  },
  {
    name: 'autopay-started',
    as: 'newcomer',
    arrange: twoMonthsOwed,
    steps: [
      ...history,
      tap(historyText, 'startAutopay'),
      tap(autopayText, 'agreeAndStart'),
      ({ phone }) => payByCard(phone),
      ({ phone, say }) => phone.text(say(tuitionText, 'paid')).waitFor(),
    ],
    success: '₩320,000',
  },
];
