export type TuitionRoutes = {
  Pay: { invoiceId: string };
  Receipt: { paymentId: string; justPaid?: boolean };
  Payments: undefined;
  Subscriptions: undefined;
  StartAutopay: { enrollmentId: string };
  PaymentStatus: undefined;
};
