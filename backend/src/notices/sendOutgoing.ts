import {
  addressableParams,
  after,
  DAY,
  isQuietHour,
  type Language,
  type NoticeLink,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import { linkTo } from '../links';
import { confirmedDestinationsOf, type Destination, sendTo } from './channels';
import { wordedNotices } from './deliver';
import { NOTICES_A_DAY } from './limits';
import { outgoingRuleOf } from './outgoing';

type Worded = Awaited<ReturnType<typeof wordedNotices>>[number];

/** After a server has been down for longer, the app is the better place to catch up. */
const STALE_MS = 2 * DAY;

async function isStillTrue({ db, clock }: Context, notice: Worded) {
  const now = clock.now();
  const { until, holds = sql`true` } = outgoingRuleOf(notice) ?? {};
  if (until && now >= new Date(until(notice.data))) return false;
  const { rows } = await sql`
    select from notices n
    where n.id = ${notice.id} and n.created_at > ${after(now, -STALE_MS)} and ${holds}`.execute(
    db,
  );
  return rows.length > 0;
}

/** The screens that take a link's fields as they are. Any other link is reached through the inbox. */
const SCREENS: Partial<Record<NoticeLink['to'], string>> = {
  attendance: 'Attendance',
  enrollments: 'Enrollments',
  invoice: 'Pay',
  makeups: 'Makeups',
  rides: 'Rides',
};

function linkFor(context: Context, [link, ...others]: NoticeLink[]) {
  if (!link || others.length > 0) return linkTo(context, 'Inbox');
  if (link.to === 'invoice' && link.bill)
    return linkTo(context, 'PayAll', link.bill);
  const screen = SCREENS[link.to];
  return screen
    ? linkTo(context, screen, Object.fromEntries(addressableParams(link)))
    : linkTo(context, 'Inbox');
}

const HOW_TO_STOP: Record<Language, string> = {
  en: 'Choose what we send you under My page > Texts and e-mails.',
  ko: '수신 설정은 마이페이지 > 문자·이메일 알림에서 바꿀 수 있습니다.',
};

/** Each title once, with its lines under it. */
function textOf(context: Context, notices: Worded[]) {
  const messages = notices.map(notice => notice.message);
  const titles = [...new Set(messages.map(message => message.title))];
  const parts = titles.map(title => {
    const under = messages.filter(message => message.title === title);
    return [title, ...new Set(under.map(message => message.body))].join('\n');
  });
  if (context.publicUrl)
    parts.push(
      linkFor(
        context,
        messages.map(message => message.link),
      ),
    );
  return { subject: titles.slice(0, 3).join(' · '), text: parts.join('\n\n') };
}

/** Sends one account's notices as one message: by text, or by e-mail if that cannot be done. */
export async function sendAsOne(context: Context, noticeIds: number[]) {
  const notices: Worded[] = [];
  for (const notice of await wordedNotices(context, noticeIds))
    if (await isStillTrue(context, notice)) notices.push(notice);
  const [reader] = notices;
  if (!reader) return;
  const [first, second] = confirmedDestinationsOf(context, reader);
  if (!first) return;

  const { subject, text } = textOf(context, notices);
  const send = (to: Destination) =>
    sendTo(
      context,
      to,
      subject,
      to.channel === 'email'
        ? `${text}\n\n${HOW_TO_STOP[reader.language]}`
        : text,
      NOTICES_A_DAY,
    );
  if (await (second ? send(first).catch(() => send(second)) : send(first)))
    await setState(
      context,
      notices.map(notice => notice.id),
      'sent',
    );
}

/** A backlog or a retry that has run into the night waits for the morning. */
export const sendByDay = (context: Context, noticeIds: number[]) =>
  isQuietHour(context.clock.now())
    ? setState(context, noticeIds, 'waiting')
    : sendAsOne(context, noticeIds);

async function setState(
  { db }: Context,
  noticeIds: number[],
  state: 'waiting' | 'sent',
) {
  await sql`update outgoing_notices set state = ${state} where notice_id = any(${noticeIds})`.execute(
    db,
  );
}
