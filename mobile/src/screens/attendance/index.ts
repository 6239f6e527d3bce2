import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const attendanceScreens: ScreenGroup = {
  Scan: onDemand(async () => (await import('./ScanScreen')).ScanScreen),
};
