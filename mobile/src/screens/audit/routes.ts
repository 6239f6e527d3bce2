import type { AuditTopic } from '@hoopbell/domain';

export type AuditRoutes = {
  AuditLog:
    { kind?: AuditTopic; actorId?: string; lastDay?: string } | undefined;
};
