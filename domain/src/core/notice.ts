import type { Formats } from './formats';

/** The screen that a notice opens. */
export type NoticeLink =
  | { to: 'attendance'; childId: string; date: string }
  | { to: 'invoice'; invoiceId: string }
  | { to: 'receipt'; paymentId: string }
  | { to: 'news'; branchId: string }
  | { to: 'enrollments' | 'subscriptions' | 'makeups' | 'security' }
  | { to: 'makeupApprovals' | 'paymentStatus' };

type Wording<D> = (data: D, format: Formats) => [title: string, body: string];

/** A notice is stored as data and worded when read, in the reader's language. */
export interface NoticeKind<D> {
  en: Wording<D>;
  ko: Wording<D>;
  link: (data: D) => NoticeLink;
}

export const noticeKind = <D>(kind: NoticeKind<D>) => kind;
