import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const importsScreens: ScreenGroup = {
  Import: onDemand(async () => (await import('./ImportScreen')).ImportScreen),
};
