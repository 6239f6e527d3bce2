import { z } from 'zod';
import { DUTIES } from '../access';
import { parentSchema } from '../auth/schemas';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { invitationSchema } from '../invitations/schemas';

const duty = z.enum(DUTIES);

const colleagueSchema = z.object({
  id: field.id,
  name: z.string(),
  phone: z.string(),
  duty,
});
export type Colleague = z.infer<typeof colleagueSchema>;

const colleague = byId.extend({
  parentId: field.id,
  /** The duty that the screen showed. The call is refused if it has changed since. */
  shownDuty: duty.optional(),
});

export const staffApi = {
  list: endpoint({
    method: 'GET',
    path: '/branches/:id/staff',
    action: 'staff.manage',
    summary: "A branch's staff, and its open invitations to a duty",
    input: byId,
    output: listOf(colleagueSchema).extend({
      invitations: z.array(invitationSchema),
    }),
  }),
  changeDuty: endpoint({
    method: 'PUT',
    path: '/branches/:id/staff/:parentId',
    action: 'staff.manage',
    summary:
      "Change a colleague's duty; only an owner gives or takes those of manager and owner",
    input: colleague.extend({ duty }),
    output: noOutput,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/branches/:id/staff/:parentId',
    action: 'staff.manage',
    summary: "End a colleague's duty at this branch, or an owner's at all",
    input: colleague,
    output: noOutput,
  }),
  workAt: endpoint({
    method: 'PUT',
    path: '/me/workplace',
    action: 'branch.work',
    on: ['branches', 'branchId'],
    summary: 'Choose the branch being worked at, among those with a duty',
    input: z.object({ branchId: field.id }),
    output: parentSchema,
  }),
};
