import {
  CODE_LENGTH,
  CODE_LIFE_MS,
  type Language,
  MINUTE,
} from '@hoopbell/domain';
import type { NotNull } from 'kysely';
import { randomInt } from 'node:crypto';
import type { Context } from '../../context';
import type { CodePurpose } from '../../db/columns';
import type { Payloads } from '../../db/enqueue';
import { transmit } from '../../notices/channels';
import { codeHash } from './codes';

const MINUTES = CODE_LIFE_MS / MINUTE;

const subjects: Record<CodePurpose, Record<Language, string>> = {
  sign_in: { en: 'Your sign-in code', ko: '로그인 인증번호' },
  reset: {
    en: 'Your code to set a new password',
    ko: '비밀번호 설정 인증번호',
  },
  confirm_sms: {
    en: 'Your code to confirm this number',
    ko: '휴대폰 확인 인증번호',
  },
  confirm_email: {
    en: 'Your code to confirm this e-mail',
    ko: '이메일 확인 인증번호',
  },
};

const advice: Record<Language, string> = {
  en: `It works once, for ${MINUTES} minutes. Never share it.`,
  ko: `${MINUTES}분 안에 입력해 주세요. 다른 사람에게 알려 주지 마세요.`,
};

export const randomCode = () =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export async function sendCode(
  context: Context,
  { requestId }: Payloads['sendCode'],
) {
  const code = randomCode();
  const request = await context.db
    .updateTable('codes')
    .from('parents')
    .set({ hash: codeHash(context, requestId, code) })
    .whereRef('parents.id', '=', 'codes.parentId')
    .where('requestId', '=', requestId)
    .where('expiresAt', '>', context.clock.now().toISOString())
    .returning(['purpose', 'channel', 'sentTo', 'language'])
    .$narrowType<{ channel: NotNull; sentTo: NotNull }>()
    .executeTakeFirst();
  if (!request) return;
  const subject = subjects[request.purpose][request.language];
  await transmit(
    context,
    request,
    subject,
    `${subject}: ${code}\n${advice[request.language]}`,
  );
}
