import { childrenText } from '../../mobile/src/i18n/children';
import { commonText } from '../../mobile/src/i18n/common';
import { historyText } from '../../mobile/src/i18n/enrollmentHistory';
import { importsText } from '../../mobile/src/i18n/imports';
import { sessionsText } from '../../mobile/src/i18n/sessions';
import { chooseFile } from '../support/filePicker';
import { signUpThrough, unusedNumber } from '../support/guardians';
import { deskOf } from '../support/imports';
import { sampleSheet } from '../support/sheets';
import { press, tap } from './stage';

const children = [
  tap(sessionsText, 'manageBranch'),
  tap(childrenText, 'menuHint'),
];
const importing = [...children, tap(childrenText, 'import')];
const choosing = file => [
  ...importing,
  ({ phone, say }) => chooseFile(phone, say(importsText, 'chooseFile'), file),
  ({ phone, say }) =>
    phone
      .role('heading', say(importsText, 'preview'))
      .or(phone.page.getByRole('dialog'))
      .waitFor(),
];
const problems = choosing(sampleSheet('children-problems.csv'));
const confirming = [
  ...choosing(sampleSheet('children-cp949.csv')),
  tap(importsText, 'importRows', { count: 8 }),
];
const family = [...children, ({ phone }) => phone.tap(/^김민준 (Grade|초)/)];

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
  await academy.addClass(branch, {
    title: '대표팀',
    weekday: 5,
    type: 'team',
    gender: 'M',
    district: '강남구',
  });
  await academy.addClass(branch, { title: '고등부', weekday: 1, gradeMin: 10 });
  return deskOf(account, branch);
}

async function withChildren(stage) {
  const desk = await withClasses(stage);
  await desk.take(sampleSheet('children.csv'));
  const phone = unusedNumber();
  const { id } = (
    await desk.enter({ phone, children: [{ name: '남궁한결', grade: 3 }] })
  ).body;
  await signUpThrough(stage.academy, await desk.inviteFamily(id, phone), {
    name: '남궁하늘',
  });
}

const newFamily = [
  ...children,
  tap(childrenText, 'addFamily'),
  async ({ phone, say }) => {
    await phone.fill(say(childrenText, 'phone'), '010-0000-2021');
    await phone.fill(say(childrenText, 'childName'), '한예준');
    await phone.choose(/^(Grade |초)4$/);
    await phone.role('checkbox', say(childrenText, 'consent')).click();
  },
];
const deskEnroll = [...newFamily, tap(childrenText, 'toClasses')];
const enrollIn = title => [
  ...deskEnroll,
  ({ phone }) => phone.choose(new RegExp(`^${title}`)),
];
const enroll = tap(childrenText, 'enrollChild', { name: '한예준' });

export const importsScenes = [
  { name: 'children-empty', steps: children, reads: true },
  { name: 'children', arrange: withChildren, steps: children },
  {
    name: 'children-invite-all',
    arrange: withChildren,
    steps: [...children, tap(childrenText, 'inviteAll')],
    commit: [press('Export invitations')],
    success: '6 invitations are ready to send',
  },
  {
    name: 'import-file',
    arrange: withChildren,
    steps: importing,
    commit: [press(/^Undo the import of/), press('Undo the import')],
    success: 'The import is undone',
  },
  {
    name: 'import-password',
    steps: choosing(sampleSheet('statement-d-locked.xlsx')),
  },
  { name: 'import-preview', steps: problems },
  {
    name: 'import-unfinished',
    steps: [
      ...problems,
      tap(commonText, 'back'),
      tap(childrenText, 'import'),
      ({ phone, say }) => phone.text(say(importsText, 'unfinished')).waitFor(),
    ],
  },
  {
    name: 'import-mend',
    steps: [...problems, ({ phone }) => phone.tap(/신하준/)],
  },
  {
    name: 'import-class',
    steps: [...problems, tap(importsText, 'whichClass', { name: '일요반' })],
  },
  { name: 'import-columns', steps: [...problems, tap(importsText, 'allRead')] },
  {
    name: 'import-confirm',
    steps: confirming,
    commit: [press('Import')],
    success: 'They are in',
  },
  {
    name: 'import-done',
    steps: [
      ...confirming,
      tap(importsText, 'import'),
      ({ phone, say }) => phone.text(say(importsText, 'done')).waitFor(),
    ],
  },
  {
    name: 'desk-new-family',
    steps: newFamily,
    commit: [press('Save and choose a class')],
    success: 'Enroll at the desk',
  },
  { name: 'desk-enroll', steps: enrollIn('수요반') },
  { name: 'desk-details', steps: [...enrollIn('대표팀'), enroll] },
  {
    name: 'desk-seat',
    steps: [...enrollIn('수요반'), enroll, tap(commonText, 'close')],
  },
  { name: 'desk-family', arrange: withChildren, steps: family },
  {
    name: 'desk-end-unbilled',
    arrange: async stage =>
      (await withClasses(stage)).take(
        sampleSheet('children.csv'),
        'billFrom=2027-02',
      ),
    steps: [
      ...family,
      ({ phone, say }) =>
        phone.button(say(historyText, 'endTitle')).first().click(),
      ({ phone, say }) => phone.choose(say(historyText, 'now')),
      ({ phone }) =>
        phone
          .text(/Billing here starts in February|앱 청구는 2월부터/)
          .waitFor(),
    ],
  },
  {
    name: 'desk-contact',
    arrange: withChildren,
    steps: [...family, tap(childrenText, 'correctContact')],
    commit: [press('Save')],
    success: 'Saved',
  },
  {
    name: 'desk-child',
    arrange: withChildren,
    steps: [...family, tap(childrenText, 'correctChild', { name: '김민준' })],
    commit: [press('Save')],
    success: 'Saved',
  },
].map(scene => ({ as: 'newAdmin', arrange: withClasses, ...scene }));
