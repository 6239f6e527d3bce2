import type { InvoiceEntry } from '@hoopbell/domain';

export type TuitionRoutes = {
  /** `listed` is the invoice as a list had it, which is shown when there is no connection. */
  Pay: { invoiceId: string; listed?: InvoiceEntry };
  PayAll: { familyId: string; branchId: string; listed?: InvoiceEntry[] };
  Receipt: { paymentId: string; justPaid?: boolean };
  Payments: undefined;
  Subscriptions: { subscriptionId?: string } | undefined;
  StartAutopay: { enrollmentId: string };
  PaymentStatus: { month?: string } | undefined;
  ClassLedger: {
    classId: string;
    title?: string;
    month: string;
    tab: 'all' | 'open';
  };
  InvoiceLedger: { invoiceId: string };
  FamilyBooks: { familyId: string };
  Credits: undefined;
  Prices: undefined;
  StandingLines: { enrollmentId: string };
  Refund: {
    paymentId: string;
    names: string;
    refundable: number;
    refundOwed: number;
  };
};
