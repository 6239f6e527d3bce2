import type { Generated, GeneratedAlways } from 'kysely';
import type { Instant } from './columns';

export interface NewsTables {
  chatMessages: {
    id: Generated<string>;
    branchId: string;
    authorId: string;
    body: string;
    pinned: GeneratedAlways<boolean>;
    pinnedAt: Instant | null;
    removedAt: Instant | null;
    createdAt: Instant;
  };
}
