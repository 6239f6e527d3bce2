import { depositsText } from '../../mobile/src/i18n/deposits';
import { childrenText } from '../../mobile/src/i18n/children';
import { historyText } from '../../mobile/src/i18n/enrollmentHistory';
import { homeText } from '../../mobile/src/i18n/home';
import { leavingText } from '../../mobile/src/i18n/leaving';
import { paperworkText } from '../../mobile/src/i18n/paperwork';
import { sessionsText } from '../../mobile/src/i18n/sessions';
import { termText } from '../../mobile/src/i18n/term';
import { tuitionText } from '../../mobile/src/i18n/tuition';
import { familyWithBooks } from '../support/books';
import { statementOf } from '../support/deposits';
import { chooseFile } from '../support/filePicker';
import { confirm, enter, tab, tap, underMore, withAClass } from './stage';

const NAMES = {
  en: {
    twice: 'Lee Hayun',
    short: 'Yoon Geonwoo',
    pupil: 'Kim Minjun',
    sister: 'Kim Seoyeon',
    paid: 'Oh Daeun',
    firm: 'Hanbit Co',
    title: 'Rookies',
  },
  ko: {
    twice: '이하윤',
    short: '윤건우',
    pupil: '김민준',
    sister: '김서연',
    paid: '오다은',
    firm: '(주)한빛',
    title: '루키반',
  },
};

/** Gives a statement with a deposit of every kind. */
async function monthOfTransfers({ academy, account, language }) {
  const names = NAMES[language];
  const branch = { id: account.adminBranchId };
  const at = {
    branch,
    coach: account,
    academyClass: await academy.addClass(branch, { title: names.title }),
  };
  const enroll = name => familyWithBooks(academy, { at, name });
  await (await enroll(names.twice)).report();
  await enroll(names.twice);
  await enroll(names.short);
  await (
    await enroll(names.pupil)
  ).addSibling({ name: names.sister, academyClass: at.academyClass });
  await (await enroll(names.paid)).transfer();
  return statementOf(
    `01-18 08:31:10,${names.pupil},320000`,
    `01-18 09:03:44,${names.paid},160000`,
    `01-19 09:12:05,${names.twice},160000`,
    `01-19 11:40:51,${names.short},100000`,
    `01-20 08:05:00,${names.firm},55000`,
  );
}

/** A child who has paid for January, and had two of its four sessions. */
async function paidPupil({ academy, account, language }) {
  const branch = { id: account.currentBranchId };
  const academyClass = await academy.addClass(branch, {
    title: NAMES[language].title,
  });
  const family = await familyWithBooks(academy, {
    at: { branch, coach: account, academyClass },
    name: NAMES[language].pupil,
  });
  await family.transfer();
  await academy.sql`update enrollments set first_day = '2027-01-01' where id = ${family.enrollment.id}`;
}

const row =
  name =>
  ({ phone }) =>
    phone.role('button', name).first().click();
const sheet = ({ phone }) => phone.page.getByRole('dialog').waitFor();
const shows =
  (texts, key) =>
  ({ phone, say }) =>
    phone.text(say(texts, key)).waitFor();
const upload =
  file =>
  ({ phone, say, arranged }) =>
    chooseFile(phone, say(depositsText, 'chooseFile'), file ?? arranged);

const start = [tap(sessionsText, 'unpaid'), tap(depositsText, 'title')];
const statement = [
  ...start,
  upload(undefined),
  shows(depositsText, 'bookHint'),
];
const booked = [
  ...statement,
  row(/^(Book \d|일치 \d+건)/),
  shows(depositsText, 'bookedHere'),
];
const atDesk = { as: 'newAdmin', arrange: monthOfTransfers };
const ending = [
  tap(sessionsText, 'manageBranch'),
  tap(childrenText, 'menuHint'),
  row(/Kim Minjun|김민준/),
  tap(historyText, 'endTitle'),
  ({ phone, say }) => phone.choose(say(historyText, 'now')),
];

export const depositsScenes = [
  { name: 'deposits-start', as: 'admin', steps: start, reads: true },
  { name: 'deposits-statement', ...atDesk, steps: statement },
  {
    name: 'deposits-choose',
    ...atDesk,
    steps: [
      ...statement,
      row(/^(Lee Hayun|이하윤)/),
      shows(depositsText, 'anotherFamily'),
      ({ phone }) => phone.page.getByRole('radio').first().waitFor(),
    ],
    commit: [confirm('Match')],
    success: '₩60,000 stays owed.',
  },
  {
    name: 'deposits-booked',
    ...atDesk,
    steps: booked,
    commit: [
      tap(depositsText, 'undo'),
      enter('Reason', 'Wrong file'),
      confirm('Undo all'),
    ],
    success: 'The booking is undone',
  },
  {
    name: 'deposits-columns',
    as: 'newAdmin',
    arrange: withAClass,
    steps: [
      ...start,
      upload(
        Buffer.from(
          '처리일,적요,들어온 돈,남은 돈\n2027.01.18,이지영,270000,2270000\n2027.01.19,오다은,120000,2390000',
        ),
      ),
      sheet,
    ],
  },
  {
    name: 'leaving-refund',
    as: 'newAdmin',
    arrange: paidPupil,
    steps: ending,
    commit: [confirm('Cancel enrollment')],
    success: 'The enrollment is cancelled',
  },
  {
    name: 'leaving-change',
    as: 'newAdmin',
    arrange: paidPupil,
    steps: [...ending, tap(leavingText, 'change')],
  },
  {
    name: 'leaving-undo',
    as: 'newAdmin',
    arrange: paidPupil,
    steps: [
      ...ending,
      ({ phone, say }) => confirm(say(historyText, 'cancelTitle'))({ phone }),
      tap(termText, 'undoEnding'),
      shows(termText, 'noInvoiceChanges'),
    ],
    commit: [confirm('Undo the ending')],
    success: 'The ending is undone',
  },
  {
    name: 'paperwork-cash-book',
    as: 'admin',
    steps: underMore(paperworkText, 'cashBook'),
    reads: true,
  },
  {
    name: 'paperwork-years',
    as: 'parent',
    steps: [
      tap(homeText, 'Payments'),
      tab(tuitionText, 'history'),
      tap(paperworkText, 'yearStatements'),
    ],
    reads: true,
  },
];
