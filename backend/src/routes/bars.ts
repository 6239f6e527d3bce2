import { barsApi } from '@hoopbell/domain';
import { barAccount, liftBar, listBarred } from '../services/bars/bars';
import { route } from './route';

export const barsRoutes = [
  route(barsApi.list, listBarred),
  route(barsApi.bar, barAccount),
  route(barsApi.lift, liftBar),
];
