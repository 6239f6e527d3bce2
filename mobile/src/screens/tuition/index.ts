import type { ScreenGroup } from '../../navigation/routes';
import { PayScreen } from './PayScreen';
import { ReceiptScreen } from './ReceiptScreen';

export const tuitionScreens: ScreenGroup = {
  Pay: PayScreen,
  Receipt: ReceiptScreen,
};

export const tuitionAdminScreens: ScreenGroup = {};
