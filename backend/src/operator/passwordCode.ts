import {
  DAY,
  type Language,
  type NoticeContent,
  wordNotice,
} from '@hoopbell/domain';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { onViolation, transaction } from '../db/transaction';
import { linkTo } from '../links';
import { type Destination, transmit } from '../notices/channels';
import { storeResetCode } from '../services/auth/issuedCodes';
import { updateAccount } from '../services/auth/records';
import { randomCode } from '../services/auth/sendCode';
import { reasonOf, StartupError } from '../settings';

/** The reader is not waiting at the app, and may have yet to install it. The tries stay as few as for any code. */
const CODE_DAYS = 3;

const directions: Record<Language, (code: string, to: string) => string> = {
  en: (code, to) => `Your code to set a password: ${code}

1. Open the HoopBell app and tap "Sign in", then "Forgot password?".
2. Enter ${to} and tap "I already have a code".
3. Enter the code and choose your password.

The code works once, for ${CODE_DAYS} days. After that, tap "Send code" in step 2 for a new one. Never share it.`,
  ko: (code, to) => `비밀번호 설정 인증번호: ${code}

1. HoopBell 앱에서 "로그인"을 누른 뒤 "비밀번호 찾기"를 눌러 주세요.
2. ${to} 주소를 입력하고 "이미 인증번호를 받았어요"를 눌러 주세요.
3. 인증번호와 새 비밀번호를 입력해 주세요.

인증번호는 ${CODE_DAYS}일 동안 한 번만 사용할 수 있습니다. 기한이 지났다면 2단계에서 "인증번호 받기"를 눌러 주세요. 다른 사람에게 알려 주지 마세요.`,
};

const shortcut: Record<Language, (link: string) => string> = {
  en: link => `Open this link to choose your password:
${link}

Or use the code in the app.`,
  ko: link => `아래 링크를 열고 비밀번호를 정해 주세요.
${link}

앱에서 인증번호로 설정하셔도 됩니다.`,
};

interface Change {
  account: { id: string; language: Language };
  /** Opens the message. */
  news: NoticeContent;
  /** These get the news too, but no code. */
  warn?: Destination[];
}

/**
 * Makes a change to an account, confirms `email` as its address and sends a code
 * there that sets its password. The mail goes from this process, not the job
 * queue, so it needs no server and the operator hears of a failure.
 */
export async function withPasswordCode(
  context: Context,
  email: string,
  change: (trx: Db) => Promise<Change>,
) {
  if (!context.mail) {
    throw new StartupError(
      'This command sends e-mail: set SMTP_URL and MAIL_FROM first.',
    );
  }
  const destination: Destination = { channel: 'email', sentTo: email };
  const code = randomCode();

  const {
    account,
    news,
    warn = [],
  } = await transaction(context.db, async trx => {
    const changed = await change(trx);
    const parentId = changed.account.id;
    await updateAccount(trx, parentId, { email, emailConfirmed: true });
    await storeResetCode(
      { ...context, db: trx },
      { ...destination, parentId },
      code,
      CODE_DAYS * DAY,
    );
    return changed;
  }).catch(
    onViolation(
      'one_account_per_email',
      new StartupError(`Another account already uses ${email}.`),
    ),
  );

  const { title, body } = wordNotice(news, account.language);
  const opening = `${title}\n${body}`;
  const link = linkTo(context, 'DeskCode', { code });
  // A channel that is really lost may refuse its warning.
  await Promise.allSettled(
    warn.map(to => transmit(context, to, title, opening)),
  );
  await transmit(
    context,
    destination,
    title,
    [
      opening,
      ...(context.publicUrl ? [shortcut[account.language](link)] : []),
      directions[account.language](code, email),
    ].join('\n\n'),
  ).catch((cause: unknown) => {
    throw new StartupError(
      `The change was saved, but its e-mail was not sent (${reasonOf(cause)}): check the address and SMTP_URL, then run the command again.`,
    );
  });
}
