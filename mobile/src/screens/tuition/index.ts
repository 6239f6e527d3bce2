import type { ScreenGroup } from '../../navigation/routes';
import { ClassLedgerScreen } from './ClassLedgerScreen';
import { InvoiceLedgerScreen } from './InvoiceLedgerScreen';
import { PaymentsScreen } from './PaymentsScreen';
import { PaymentStatusScreen } from './PaymentStatusScreen';
import { PayScreen } from './PayScreen';
import { ReceiptScreen } from './ReceiptScreen';
import { RefundScreen } from './RefundScreen';
import { StartAutopayScreen } from './StartAutopayScreen';
import { SubscriptionsScreen } from './SubscriptionsScreen';

export const tuitionScreens: ScreenGroup = {
  Pay: PayScreen,
  Receipt: ReceiptScreen,
  Payments: PaymentsScreen,
  Subscriptions: SubscriptionsScreen,
  StartAutopay: StartAutopayScreen,
};

export const tuitionAdminScreens: ScreenGroup = {
  PaymentStatus: PaymentStatusScreen,
  ClassLedger: ClassLedgerScreen,
  InvoiceLedger: InvoiceLedgerScreen,
  Refund: RefundScreen,
};
