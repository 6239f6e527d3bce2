import type { Class, Enrollment } from '@hoopbell/domain';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface ClassTables {
  classes: Omit<Class, 'id' | 'active' | 'seatsLeft'> & {
    id: Generated<string>;
    active: Generated<boolean>;
    scheduledThrough: string;
  };
  enrollments: Omit<Enrollment, 'id' | 'createdAt'> & {
    id: Generated<string>;
    firstDay: string;
    lastDay: string | null;
    reminded: Generated<boolean>;
    createdAt: Instant;
  };
}
