import * as z from 'zod';
import { day, id, month } from './fields';
import type { Formats } from './formats';

/** Notices stored by 1.0.0 name no record, and open its list. */
const recordId = id.optional();

/** The screen that a notice opens, and the record to show there. */
export const noticeLinkSchema = z.discriminatedUnion('to', [
  z.object({ to: z.literal('attendance'), childId: id, date: day }),
  z.object({
    to: z.literal('invoice'),
    invoiceId: id,
    /** Present if the notice is about more of what that family owes that branch. */
    bill: z.object({ familyId: id, branchId: id }).optional(),
  }),
  z.object({ to: z.literal('receipt'), paymentId: id }),
  z.object({ to: z.literal('news'), branchId: id, messageId: recordId }),
  z.object({ to: z.literal('enrollments'), enrollmentId: recordId }),
  z.object({ to: z.literal('subscriptions'), subscriptionId: recordId }),
  z.object({ to: z.literal('makeups'), makeupId: recordId }),
  z.object({ to: z.literal('security') }),
  // The notice is all there is to read.
  z.object({ to: z.literal('inbox') }),
  z.object({ to: z.literal('rides'), childId: id, date: day.optional() }),
  z.object({ to: z.literal('myPage') }),
  z.object({ to: z.literal('editAccount') }),
  z.object({ to: z.literal('guardians') }),
  z.object({ to: z.literal('careNote'), childId: id }),
  // The rest are staff's screens.
  z.object({ to: z.literal('makeupApprovals'), makeupId: recordId }),
  z.object({
    to: z.literal('paymentStatus'),
    invoiceId: recordId,
    month: month.optional(),
  }),
  z.object({ to: z.literal('reports'), messageId: recordId }),
  z.object({ to: z.literal('roster'), sessionId: id }),
  z.object({ to: z.literal('run'), runId: id, date: day }),
  z.object({ to: z.literal('usualRide'), enrollmentId: recordId }),
  z.object({ to: z.literal('family'), parentId: id }),
  z.object({ to: z.literal('bankHistory') }),
  z.object({ to: z.literal('waitlist'), classId: id }),
  z.object({ to: z.literal('changeRequests'), enrollmentId: id }),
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
