import { childrenText } from '../../mobile/src/i18n/children';
import { depositsText } from '../../mobile/src/i18n/deposits';
import { directoryText } from '../../mobile/src/i18n/directory';
import { laptopText } from '../../mobile/src/i18n/laptop';
import { sessionsText } from '../../mobile/src/i18n/sessions';
import { deskOf } from '../support/imports';
import { dropFiles, openSection } from '../support/laptop';
import { sampleSheet } from '../support/sheets';
import { confirm, press, tab, tap } from './stage';

const section =
  key =>
  ({ phone, say }) =>
    openSection(phone, say(laptopText, key));
const row =
  at =>
  ({ phone }) =>
    phone.page.getByRole('row').nth(at).click();
const drop =
  name =>
  async ({ phone }) => {
    await dropFiles(phone, { [name]: sampleSheet(name) });
    await phone.page.getByRole('grid').waitFor();
  };
const search = async ({ phone, say, language }) => {
  await phone.fill(
    say(laptopText, 'findBy'),
    language === 'ko' ? '1002' : '1001',
  );
  await phone.page
    .getByRole('dialog')
    .getByText(/^.+ · 010-/)
    .first()
    .waitFor();
};

const print = async ({ phone, say }) => {
  await phone.button(say(laptopText, 'print')).click({ trial: true });
  await phone.page.emulateMedia({ media: 'print' });
  await phone.page.getByRole('article').first().waitFor();
};

/** The classes that the sample files name. */
async function withClasses({ academy, account }) {
  const branch = { id: account.adminBranchId };
  await academy.addClass(branch, {
    title: '수요반',
    weekday: 3,
    monthlyFee: 150_000,
  });
  await academy.addClass(branch, {
    title: '토요반',
    weekday: 6,
    monthlyFee: 120_000,
  });
  return deskOf(account, branch);
}
const withChildren = async stage =>
  (await withClasses(stage)).take(sampleSheet('children.csv'));

const deposits = [section('tuition'), tap(depositsText, 'title')];
const preview = [
  section('children'),
  tap(childrenText, 'import'),
  drop('children-problems.csv'),
];

export const laptopScenes = [
  { name: 'today' },
  { name: 'coach', as: 'coach', steps: [tap(sessionsText, 'takeAttendance')] },
  {
    name: 'printed-roster',
    steps: [tap(sessionsText, 'takeAttendance'), print],
  },
  { name: 'printed-shuttle', steps: [section('shuttle'), print] },
  { name: 'attendant', as: 'attendant' },
  { name: 'keys', steps: [tap(laptopText, 'search')] },
  { name: 'search', steps: [tap(laptopText, 'search'), search] },
  {
    name: 'family',
    steps: [
      tap(laptopText, 'search'),
      search,
      ({ phone }) => phone.page.keyboard.press('Enter'),
    ],
  },
  { name: 'children', steps: [section('children'), row(2)], reads: true },
  {
    name: 'children-owing',
    steps: [section('children'), tab(directoryText, 'owing'), row(1)],
  },
  { name: 'timetable', steps: [section('classes')] },
  { name: 'tuition', steps: [section('tuition')], reads: true },
  { name: 'report', as: 'owner', steps: [section('reports')], reads: true },
  {
    name: 'report-tables',
    as: 'owner',
    steps: [
      section('reports'),
      ({ phone }) =>
        phone.page
          .getByRole('row')
          .nth(12)
          .evaluate(view => view.scrollIntoView()),
    ],
  },
  {
    name: 'report-list',
    as: 'owner',
    steps: [
      section('reports'),
      ({ phone }) => phone.tap(/^(₩[\d,]+ unpaid|미납 [\d,]+원)$/),
    ],
  },
  { name: 'report-empty', as: 'newAdmin', steps: [section('reports')] },
  {
    name: 'invoice',
    steps: [section('tuition'), row(1)],
    commit: [press(/^Confirm:/), confirm('Record payment')],
    success: 'Payment recorded',
  },
  { name: 'deposits', steps: deposits },
  {
    name: 'statement',
    as: 'newAdmin',
    arrange: withChildren,
    steps: [...deposits, drop('statement-a.xls')],
  },
  { name: 'import', as: 'newAdmin', arrange: withClasses, steps: preview },
  {
    name: 'import-row',
    as: 'newAdmin',
    arrange: withClasses,
    steps: [...preview, row(1)],
  },
  { name: 'branch', steps: [section('branch')] },
  { name: 'news', steps: [section('news')] },
].map(scene => ({ as: 'admin', ...scene }));
