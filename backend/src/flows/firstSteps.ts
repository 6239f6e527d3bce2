import { type attendanceApi, type Output, shiftDay } from '@hoopbell/domain';
import { sql } from 'kysely';

export type FirstSteps = Output<typeof attendanceApi.desk>['firstSteps'];

/** After this many days of classes, a branch that has skipped a step has meant to. */
const NEW_FOR_DAYS = 31;

/** What the row `b` of `branches` has done of setting itself up, or null if it is no longer new. */
export const firstStepsOn = (today: string) => sql`case
  when exists (select from classes c where c.branch_id = b.id and exists (
    select from sessions where class_id = c.id and date < ${shiftDay(today, -NEW_FOR_DAYS)} offset 0)) then null
  when exists (select from classes c, lateral (select child_id from enrollments where class_id = c.id offset 0) e
    where c.branch_id = b.id and exists (
      select from guardians where family_id = (select family_id from children where id = e.child_id) offset 0)) then null
  else json_build_object(
    'bank', b.bank_account is not null,
    'legal', (select business_name is not null from academy),
    'classes', exists (select from classes where branch_id = b.id),
    'children', exists (select from listed_children where branch_id = b.id),
    'invitations', exists (select from invitations where branch_id = b.id and family_id is not null))
  end`;
