import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface OperatorTables {
  operatorActions: {
    id: Generated<number>;
    command: string;
    parentId: string | null;
    branchId: string | null;
    reason: string | null;
    /** The system user who ran the command. */
    doneBy: string;
    doneAt: Instant;
  };
}
