import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const tuitionScreens: ScreenGroup = {
  Pay: onDemand(
    async () => (await import('./PayScreen')).PayScreen,
    'invoiceId',
  ),
  PayAll: onDemand(
    async () => (await import('./PayAllScreen')).PayAllScreen,
    'familyId',
    'branchId',
  ),
  Receipt: onDemand(
    async () => (await import('./ReceiptScreen')).ReceiptScreen,
    'paymentId',
  ),
  Payments: onDemand(
    async () => (await import('./PaymentsScreen')).PaymentsScreen,
  ),
  Subscriptions: onDemand(
    async () => (await import('./SubscriptionsScreen')).SubscriptionsScreen,
  ),
  StartAutopay: onDemand(
    async () => (await import('./StartAutopayScreen')).StartAutopayScreen,
    'enrollmentId',
  ),
};

export const tuitionAdminScreens: ScreenGroup = {
  PaymentStatus: onDemand(
    async () => (await import('./PaymentStatusScreen')).PaymentStatusScreen,
  ),
  ClassLedger: onDemand(
    async () => (await import('./ClassLedgerScreen')).ClassLedgerScreen,
    'classId',
    'month',
    'tab',
  ),
  InvoiceLedger: onDemand(
    async () => (await import('./InvoiceLedgerScreen')).InvoiceLedgerScreen,
    'invoiceId',
  ),
};

export const booksScreens: ScreenGroup = {
  Refund: onDemand(
    async () => (await import('./RefundScreen')).RefundScreen,
    'paymentId',
    'names',
    'refundable',
    'refundOwed',
  ),
  FamilyBooks: onDemand(
    async () => (await import('./FamilyBooksScreen')).FamilyBooksScreen,
    'familyId',
  ),
  Credits: onDemand(
    async () => (await import('./CreditsScreen')).CreditsScreen,
  ),
  Prices: onDemand(async () => (await import('./PricesScreen')).PricesScreen),
  StandingLines: onDemand(
    async () => (await import('./StandingLinesScreen')).StandingLinesScreen,
    'enrollmentId',
  ),
};
