import type { AccountTables } from './accounts';
import type { AttendanceTables } from './attendance';
import type { ClassTables } from './classes';
import type { ManagementTables } from './management';
import type { NewsTables } from './news';
import type { OperatorTables } from './operator';
import type { TuitionTables } from './tuition';

export type Tables = AccountTables &
  AttendanceTables &
  ClassTables &
  ManagementTables &
  NewsTables &
  OperatorTables &
  TuitionTables;
