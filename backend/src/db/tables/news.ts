import type { ReportReason } from '@hoopbell/domain';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Instant } from './columns';

interface Member {
  parentId: string;
  branchId: string;
}

export interface NewsTables {
  chatMessages: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    revision: Generated<number>;
    branchId: string;
    authorId: string;
    clientId: string | null;
    body: string;
    pinned: GeneratedAlways<boolean>;
    pinnedAt: Instant | null;
    removedAt: Instant | null;
    createdAt: Instant;
  };
  chatReads: Member & { seq: number };
  chatBlocks: { parentId: string; blockedId: string };
  chatMutes: Member;
  chatReports: Member & {
    messageId: string;
    reason: ReportReason;
    createdAt: Instant;
    closedAt: Instant | null;
  };
  /** A view of who may enter which room. */
  chatMembers: Member;
}
