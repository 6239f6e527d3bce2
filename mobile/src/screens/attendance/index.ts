import type { ScreenGroup } from '../../navigation/routes';
import { ScanScreen } from './ScanScreen';

export const attendanceScreens: ScreenGroup = { Scan: ScanScreen };
