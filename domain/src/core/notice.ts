import * as z from 'zod';
import { day, id } from './fields';
import type { Formats } from './formats';

/** The screen that a notice opens. */
export const noticeLinkSchema = z.discriminatedUnion('to', [
  z.object({ to: z.literal('attendance'), childId: id, date: day }),
  z.object({ to: z.literal('invoice'), invoiceId: id }),
  z.object({ to: z.literal('receipt'), paymentId: id }),
  z.object({ to: z.literal('news'), branchId: id }),
  z.object({
    to: z.enum([
      'enrollments',
      'subscriptions',
      'makeups',
      'security',
      'makeupApprovals',
      'paymentStatus',
      'reports',
    ]),
  }),
]);
export type NoticeLink = z.infer<typeof noticeLinkSchema>;

type Wording<D> = (data: D, format: Formats) => [title: string, body: string];

/** A notice is stored as data and worded when read, in the reader's language. */
export interface NoticeKind<D> {
  en: Wording<D>;
  ko: Wording<D>;
  link: (data: D) => NoticeLink;
}

export const noticeKind = <D>(kind: NoticeKind<D>) => kind;
