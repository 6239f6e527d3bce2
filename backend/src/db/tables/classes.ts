import type { Class, Enrollment } from '@hoopbell/domain';
import type { Generated } from 'kysely';
import type { Instant, RequestMark } from './columns';

export interface ClassTables {
  classes: Omit<Class, 'id' | 'active' | 'seatsLeft'> &
    RequestMark & {
      id: Generated<string>;
      active: Generated<boolean>;
      scheduledThrough: string;
    };
  enrollments: Omit<Enrollment, 'id' | 'createdAt'> & {
    id: Generated<string>;
    branchEndMonth: string | null;
    firstDay: string;
    lastDay: string | null;
    reminded: Generated<boolean>;
    createdAt: Instant;
  };
}
