import { tuitionApi } from '@hoopbell/domain';
import { readBill } from '../services/tuition/bills';
import { payOnce } from '../services/tuition/payOnce';
import { readReceipt } from '../services/tuition/receipts';
import { route } from './route';

export const tuitionRoutes = [
  route(tuitionApi.bill, readBill),
  route(tuitionApi.pay, payOnce),
  route(tuitionApi.receipt, readReceipt),
];
