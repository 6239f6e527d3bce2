import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const paperworkScreens: ScreenGroup = {
  YearStatements: onDemand(
    async () => (await import('./YearStatementsScreen')).YearStatementsScreen,
  ),
};

export const paperworkAdminScreens: ScreenGroup = {
  CashBook: onDemand(
    async () => (await import('./CashBookScreen')).CashBookScreen,
  ),
};
