import { tuitionApi } from '@hoopbell/domain';
import { checkPayment } from '../services/tuition/attempts';
import { listBills, readBill } from '../services/tuition/bills';
import {
  claimTransfer,
  rejectClaim,
  withdrawClaim,
} from '../services/tuition/claims';
import { recordPayment, remind } from '../services/tuition/frontDesk';
import {
  listClassLedger,
  readInvoiceLedger,
  readPaymentStatus,
} from '../services/tuition/ledger';
import { exportLedger } from '../services/tuition/ledgerCsv';
import { payOnce } from '../services/tuition/payOnce';
import {
  agreeToFee,
  cancelAutopay,
  changeCard,
  listAutopayOffers,
  listPlans,
} from '../services/tuition/plans';
import { exportReceipt } from '../services/tuition/receiptPdf';
import { listPayments, readReceipt } from '../services/tuition/receipts';
import { recordRefund } from '../services/tuition/refunds';
import { quoteAutopay, startAutopay } from '../services/tuition/startAutopay';
import { route } from './route';

export const tuitionRoutes = [
  route(tuitionApi.bills, listBills),
  route(tuitionApi.payments, listPayments),
  route(tuitionApi.bill, readBill),
  route(tuitionApi.pay, payOnce),
  route(tuitionApi.checkPayment, checkPayment),
  route(tuitionApi.claimTransfer, claimTransfer),
  route(tuitionApi.withdrawClaim, withdrawClaim),
  route(tuitionApi.receipt, readReceipt),
  route(tuitionApi.receiptPdf, exportReceipt),
  route(tuitionApi.autopayQuote, quoteAutopay),
  route(tuitionApi.startAutopay, startAutopay),
  route(tuitionApi.subscriptions, listPlans),
  route(tuitionApi.autopayOffers, listAutopayOffers),
  route(tuitionApi.changeCard, changeCard),
  route(tuitionApi.agreeToFee, agreeToFee),
  route(tuitionApi.cancelAutopay, cancelAutopay),
  route(tuitionApi.paymentStatus, readPaymentStatus),
  route(tuitionApi.paymentStatusCsv, exportLedger),
  route(tuitionApi.classLedger, listClassLedger),
  route(tuitionApi.invoiceLedger, readInvoiceLedger),
  route(tuitionApi.recordPayment, recordPayment),
  route(tuitionApi.rejectClaim, rejectClaim),
  route(tuitionApi.remind, remind),
  route(tuitionApi.refund, recordRefund),
];
