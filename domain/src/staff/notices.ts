import type { Duty } from '../access';
import { noticeKind } from '../core/notice';
import { DUTY_NAMES } from './words';

interface BankChange {
  branch: string;
  at: string;
  /** The bank, number and holder in one line, or null if it was removed. */
  account: string | null;
}

export const staffNotices = {
  duty_changed: noticeKind<{ branch: string; duty: Duty }>({
    en: ({ branch, duty }, f) => [
      `Your duty is now ${DUTY_NAMES[duty].en}`,
      `It holds at ${duty === 'owner' ? 'every branch' : f.branch(branch)}.`,
    ],
    ko: ({ branch, duty }, f) => [
      `${DUTY_NAMES[duty].ko} 직책을 맡으셨습니다`,
      `${duty === 'owner' ? '모든 지점' : f.branch(branch)}에 바로 적용됩니다.`,
    ],
    link: () => ({ to: 'myPage' }),
  }),
  duty_ended: noticeKind<{ branch: string; duty: Duty }>({
    en: ({ branch, duty }, f) => [
      duty === 'owner'
        ? 'You are no longer an owner'
        : `You are no longer on the staff of ${f.branch(branch)}`,
      'Your account and your own family stay as they are.',
    ],
    ko: ({ branch, duty }, f) => [
      `${duty === 'owner' ? '대표' : `${f.branch(branch)} 직원`} 권한이 해제되었습니다`,
      '계정과 자녀 정보는 그대로 이용하실 수 있습니다.',
    ],
    link: () => ({ to: 'myPage' }),
  }),
  bank_account_changed: noticeKind<BankChange>({
    en: ({ branch, at, account }, f) => [
      `The bank account of ${f.branch(branch)} was changed`,
      `Since ${f.moment(at)}, families ${account ? `pay into ${account}` : 'see no account to pay into'}. If you did not expect this, check the audit log now.`,
    ],
    ko: ({ branch, at, account }, f) => [
      `${f.branch(branch)} 입금 계좌가 변경되었습니다`,
      `${f.moment(at)}부터 학부모에게 ${account ? `${account} 계좌가 안내됩니다` : '계좌가 안내되지 않습니다'}. 모르는 변경이라면 바로 활동 기록을 확인해 주세요.`,
    ],
    link: () => ({ to: 'bankHistory' }),
  }),
};
