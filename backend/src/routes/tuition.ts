import { tuitionApi } from '@hoopbell/domain';
import { checkPayment } from '../services/tuition/attempts';
import { listBills, readBill } from '../services/tuition/bills';
import { payOnce } from '../services/tuition/payOnce';
import { listPayments, readReceipt } from '../services/tuition/receipts';
import { route } from './route';

export const tuitionRoutes = [
  route(tuitionApi.bills, listBills),
  route(tuitionApi.payments, listPayments),
  route(tuitionApi.bill, readBill),
  route(tuitionApi.pay, payOnce),
  route(tuitionApi.checkPayment, checkPayment),
  route(tuitionApi.receipt, readReceipt),
];
