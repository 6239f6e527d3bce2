import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const auditScreens: ScreenGroup = {
  AuditLog: onDemand(
    async () => (await import('./AuditLogScreen')).AuditLogScreen,
  ),
};
