import { tuitionApi } from '@hoopbell/domain';
import { thenForgettingDebtors } from '../flows/accounts/debtors';
import {
  adjustInvoice,
  previewUndoAdjustment,
  undoAdjustment,
} from '../services/tuition/adjustments';
import { checkPayment } from '../services/tuition/attempts';
import { claimAll, payAll, readBill } from '../services/tuition/bills';
import {
  recordFamilyPayment,
  recordPayment,
} from '../services/tuition/booking';
import { readPricing, setPricing } from '../services/tuition/branchPricing';
import { exportCashBook, readCashBook } from '../services/tuition/cashBook';
import {
  claimTransfer,
  rejectClaim,
  withdrawClaim,
} from '../services/tuition/claims';
import { listCredits, readFamilyBooks } from '../services/tuition/credits';
import { listInvoices, readInvoice } from '../services/tuition/invoices';
import { listClassLedger, readInvoiceLedger } from '../services/tuition/ledger';
import { exportLedger } from '../services/tuition/ledgerCsv';
import {
  readPaymentStatus,
  searchLedger,
} from '../services/tuition/paymentStatus';
import { payOnce } from '../services/tuition/payOnce';
import { readPricingReach } from '../services/tuition/pricingReach';
import { exportReceipt } from '../services/tuition/receiptPdf';
import { listPayments, readReceipt } from '../services/tuition/receipts';
import {
  convertRefund,
  recordRefund,
  refundCredit,
  returnRefund,
} from '../services/tuition/refunds';
import { setRefundDue } from '../services/tuition/refundsDue';
import { remind, remindAll } from '../services/tuition/reminders';
import {
  addStandingLine,
  endStandingLine,
  readStandingLines,
} from '../services/tuition/standingLines';
import { quoteAutopay, startAutopay } from '../services/tuition/startAutopay';
import {
  agreeToFee,
  cancelAutopay,
  changeCard,
  listAutopayOffers,
  listSubscriptions,
} from '../services/tuition/subscriptions';
import { previewUndo, undoPayment } from '../services/tuition/undoPayment';
import {
  previewUndoConversion,
  undoConversion,
  undoRefund,
} from '../services/tuition/undoRefund';
import { undoWriteOff, writeOff } from '../services/tuition/writeOffs';
import {
  exportYearStatement,
  listYearStatements,
} from '../services/tuition/yearStatements';
import { route } from './route';

export const tuitionRoutes = [
  route(tuitionApi.invoices, listInvoices),
  route(tuitionApi.payments, listPayments),
  route(tuitionApi.invoice, readInvoice),
  route(tuitionApi.pay, payOnce),
  route(tuitionApi.checkPayment, checkPayment),
  route(tuitionApi.claimTransfer, claimTransfer),
  route(tuitionApi.withdrawClaim, withdrawClaim),
  route(tuitionApi.bill, readBill),
  route(tuitionApi.payAll, payAll),
  route(tuitionApi.claimAll, claimAll),
  route(tuitionApi.receipt, readReceipt),
  route(tuitionApi.receiptPdf, exportReceipt),
  route(tuitionApi.yearStatements, listYearStatements),
  route(tuitionApi.yearStatementPdf, exportYearStatement),
  route(tuitionApi.cashBook, readCashBook),
  route(tuitionApi.cashBookFile, exportCashBook),

  route(tuitionApi.autopayQuote, quoteAutopay),
  route(tuitionApi.startAutopay, startAutopay),
  route(tuitionApi.subscriptions, listSubscriptions),
  route(tuitionApi.autopayOffers, listAutopayOffers),
  route(tuitionApi.changeCard, changeCard),
  route(tuitionApi.agreeToFee, agreeToFee),
  route(tuitionApi.cancelAutopay, cancelAutopay),
  route(tuitionApi.paymentStatus, readPaymentStatus),
  route(tuitionApi.paymentStatusCsv, exportLedger),
  route(tuitionApi.searchLedger, searchLedger),
  route(tuitionApi.classLedger, listClassLedger),
  route(tuitionApi.invoiceLedger, readInvoiceLedger),
  route(tuitionApi.recordPayment, thenForgettingDebtors(recordPayment)),
  route(tuitionApi.rejectClaim, thenForgettingDebtors(rejectClaim)),
  route(tuitionApi.remind, remind),
  route(tuitionApi.remindAll, remindAll),
  route(tuitionApi.refund, thenForgettingDebtors(recordRefund)),
  route(tuitionApi.undoPreview, previewUndo),
  route(tuitionApi.undoPayment, undoPayment),
  route(tuitionApi.undoRefund, undoRefund),
  route(tuitionApi.writeOff, thenForgettingDebtors(writeOff)),
  route(tuitionApi.undoWriteOff, undoWriteOff),
  route(tuitionApi.adjust, thenForgettingDebtors(adjustInvoice)),
  route(tuitionApi.undoAdjustmentPreview, previewUndoAdjustment),
  route(tuitionApi.undoAdjustment, undoAdjustment),
  route(tuitionApi.undoConversionPreview, previewUndoConversion),
  route(tuitionApi.undoConversion, undoConversion),

  route(tuitionApi.credits, listCredits),
  route(tuitionApi.familyBooks, readFamilyBooks),
  route(
    tuitionApi.recordFamilyPayment,
    thenForgettingDebtors(recordFamilyPayment),
  ),
  route(tuitionApi.refundCredit, thenForgettingDebtors(refundCredit)),
  route(tuitionApi.returnRefund, thenForgettingDebtors(returnRefund)),
  route(tuitionApi.convertRefund, convertRefund),
  route(tuitionApi.setRefundDue, thenForgettingDebtors(setRefundDue)),

  route(tuitionApi.pricing, readPricing),
  route(tuitionApi.pricingReach, readPricingReach),
  route(tuitionApi.setPricing, setPricing),
  route(tuitionApi.standingLines, readStandingLines),
  route(tuitionApi.addStandingLine, addStandingLine),
  route(tuitionApi.endStandingLine, endStandingLine),
];
