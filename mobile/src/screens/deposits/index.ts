import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const depositsScreens: ScreenGroup = {
  MatchDeposits: onDemand(
    async () => (await import('./MatchDepositsScreen')).MatchDepositsScreen,
  ),
  Statement: onDemand(
    async () => (await import('./StatementScreen')).StatementScreen,
    'statementId',
  ),
};
