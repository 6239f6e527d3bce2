import type { AccountTables } from './accounts';
import type { AttendanceTables } from './attendance';
import type { ClassTables } from './classes';
import type { NewsTables } from './news';
import type { TuitionTables } from './tuition';

export interface Tables
  extends
    AccountTables,
    AttendanceTables,
    ClassTables,
    NewsTables,
    TuitionTables {}
