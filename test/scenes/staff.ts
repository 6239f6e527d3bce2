import { admit } from '@hoopbell/backend/services/auth/tokens';
import { auditText } from '../../mobile/src/i18n/audit';
import { authText } from '../../mobile/src/i18n/auth';
import { commonText } from '../../mobile/src/i18n/common';
import { lockedOutText } from '../../mobile/src/i18n/lockedOut';
import { recoveryText } from '../../mobile/src/i18n/recovery';
import { sessionsText } from '../../mobile/src/i18n/sessions';
import { signUpText } from '../../mobile/src/i18n/signUp';
import { staffText } from '../../mobile/src/i18n/staff';
import { clientFor } from '../support/http';
import { fillChild, fillParent } from '../support/signUp';
import { confirm, enter, press, tab, tap, underMore } from './stage';

const menu = tap(sessionsText, 'manageBranch');
const staff = underMore(staffText, 'staffHint');
const coach = [...staff, ({ phone }) => phone.tap(/^(Kang Taeho|문성호)/)];
const branches = underMore(staffText, 'branchesHint');
const help = underMore(recoveryText, 'menuHint');
const myPage = tab(commonText, 'MyPage');

const type =
  (texts, key, text) =>
  ({ phone, say, ...stage }) =>
    phone.fill(say(texts, key), text(stage));
const seekArranged = type(
  recoveryText,
  'search',
  ({ arranged }) => arranged.phone,
);
const checked = type(recoveryText, 'checked', ({ language }) =>
  language === 'ko' ? '데스크에서 신분증 확인' : 'Showed her ID',
);

/** An account at the branch whose number was never confirmed. */
const unconfirmed = ({ academy, account, language }) =>
  academy.addParent(
    { id: account.currentBranchId },
    {
      name: language === 'ko' ? '남궁하늘' : 'Alexandra Montgomery',
      phoneConfirmed: false,
    },
  );
const stranger = async ({ academy }) => {
  const [elsewhere] =
    await academy.sql`select id from branches where name = '분당'`;
  return academy.addParent(elsewhere, { phoneConfirmed: false });
};

async function busyMorning(stage) {
  const { academy, account, language } = stage;
  const korean = language === 'ko';
  const id = account.adminBranchId;
  const at = `/branches/${id}`;
  const manager = await academy.addAdmin(
    { id },
    { name: korean ? '윤미라' : 'Seo Hyejin' },
  );
  const parent = await unconfirmed(stage);
  const [family] = (await manager.get(`${at}/families`)).body.items;
  await manager.get(`${at}/families/${family.id}`);
  await manager.post(`${at}/recoveries`, {
    parentId: parent.id,
    reason: korean ? '데스크에서 신분증 확인' : 'Showed her ID at the desk',
  });
  const { body: details } = await manager.get(`${at}/details`);
  await manager.put(`${at}/details`, {
    ...details,
    bankAccount: '110-482-903317',
  });
}

export const staffScenes = [
  { name: 'attendant-today', as: 'attendant', reads: true },
  { name: 'coach-menu', as: 'coach', steps: [menu] },
  {
    name: 'coach-payment-status',
    as: 'coach',
    steps: [tap(sessionsText, 'unpaid')],
  },
  { name: 'switch-branch', as: 'owner', steps: [tap(staffText, 'switch')] },
  {
    name: 'staff',
    as: 'manager',
    async arrange({ academy, account }) {
      const { accessToken } = await admit(
        academy.context,
        academy.db,
        account.id,
      );
      await clientFor(academy.url, accessToken).post(
        `/branches/${account.adminBranchId}/staff-invitations`,
        { phone: '010-0007-4412', duty: 'coach' },
      );
    },
    steps: staff,
    reads: true,
  },
  {
    name: 'invite-staff',
    as: 'owner',
    steps: [...staff, tap(staffText, 'invite')],
  },
  { name: 'colleague', as: 'manager', steps: coach },
  {
    name: 'change-duty',
    as: 'manager',
    steps: [...coach, ({ phone }) => phone.choose(/^(Attendant|동승 선생님)/)],
    commit: [confirm('Change duty')],
    success: 'Duty changed',
  },
  {
    name: 'remove-colleague',
    as: 'manager',
    steps: [...coach, tap(staffText, 'remove')],
    commit: [confirm('Remove')],
    success: 'Kang Taeho was removed',
  },
  { name: 'all-branches', as: 'owner', steps: branches, reads: true },
  {
    name: 'add-branch',
    as: 'owner',
    steps: [...branches, tap(staffText, 'addBranch')],
    commit: [
      enter('Branch name', 'Jamsil'),
      enter('District', 'Songpa-gu'),
      press('Add a branch'),
    ],
    success: 'Jamsil branch added',
  },
  {
    name: 'rename-branch',
    as: 'owner',
    steps: [...branches, ({ phone }) => phone.tap(/^Songdo Yeonsu/)],
    commit: [enter('Branch name', 'Songdo Central'), press('Save')],
    success: 'Branch saved',
  },
  {
    name: 'audit-log',
    as: 'manager',
    arrange: busyMorning,
    steps: underMore(auditText, 'menuHint'),
    reads: true,
  },
  {
    name: 'audit-log-empty',
    as: 'newAdmin',
    steps: underMore(auditText, 'menuHint'),
  },
  { name: 'sign-in-help-start', as: 'manager', steps: help },
  {
    name: 'sign-in-help',
    as: 'manager',
    arrange: unconfirmed,
    steps: [
      ...help,
      seekArranged,
      ({ phone, say }) => phone.text(say(recoveryText, 'giveCode')).waitFor(),
    ],
  },
  {
    name: 'desk-code-given',
    as: 'manager',
    arrange: unconfirmed,
    steps: [
      ...help,
      seekArranged,
      tap(recoveryText, 'giveCode'),
      checked,
      tap(recoveryText, 'give'),
      ({ phone, say }) => phone.role('img', say(recoveryText, 'qr')).waitFor(),
    ],
  },
  {
    name: 'correct-number',
    as: 'manager',
    arrange: unconfirmed,
    steps: [...help, seekArranged, tap(recoveryText, 'correct')],
    commit: [
      enter('Right mobile number', '01000074413'),
      checked,
      confirm('Correct the number'),
    ],
    success: 'Number corrected',
  },
  {
    name: 'free-number',
    as: 'manager',
    arrange: stranger,
    steps: [...help, seekArranged, tap(recoveryText, 'free'), checked],
    commit: [confirm('Free the number')],
    success: 'The number is free',
  },
  {
    name: 'desk-code',
    steps: [
      tap(authText, 'signIn'),
      tap(authText, 'forgot'),
      tap(lockedOutText, 'haveDeskCode'),
    ],
  },
  {
    name: 'claim-number',
    arrange: stranger,
    steps: [
      ({ phone, say, arranged }) =>
        fillParent(phone, { phone: arranged.phone }, say),
      tap(signUpText, 'next'),
      ({ phone, say }) => fillChild(phone, {}, say),
      tap(signUpText, 'next'),
      ({ phone }) => phone.choose(/^분당/),
      tap(signUpText, 'finish'),
      tap(lockedOutText, 'notMyAccount'),
    ],
  },
  {
    name: 'home-number-freed',
    as: 'newcomer',
    arrange: ({ academy, account }) =>
      academy.sql`update parents set phone = '' where id = ${account.id}`,
  },
  {
    name: 'my-page-staff',
    as: 'newAdmin',
    arrange: ({ academy, account }) => academy.addChild(account),
    steps: [myPage],
  },
];
