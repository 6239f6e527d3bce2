import type { Generated } from 'kysely';

/** With the columns that it adds to sessions and classes. */
export interface ManagementTables {
  closures: {
    id: Generated<string>;
    branchId: string;
    firstDay: string;
    lastDay: string;
    reason: string;
  };
  sessions: { closureId: string | null };
  classes: { meetsUntil: string | null };
}
