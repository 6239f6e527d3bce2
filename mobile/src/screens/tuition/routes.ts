import type { Bill } from '@hoopbell/domain';

export type TuitionRoutes = {
  /** `listed` is the bill as a list had it, which is shown when there is no connection. */
  Pay: { invoiceId: string; listed?: Bill };
  Receipt: { paymentId: string; justPaid?: boolean };
  Payments: undefined;
  Subscriptions: undefined;
  StartAutopay: { enrollmentId: string };
  PaymentStatus: undefined;
  ClassLedger: {
    classId: string;
    title: string;
    month: string;
    tab: 'all' | 'open';
  };
  InvoiceLedger: { invoiceId: string };
  Refund: { paymentId: string; names: string; refundable: number };
};
