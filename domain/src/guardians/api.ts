import * as z from 'zod';
import { GUARDIAN_KINDS } from '../access';
import { byId, endpoint, listOf, noInput, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { ownFamilySchema, removalSchema, weeklyClassSchema } from './schemas';

const ofGuardian = byId.extend({ parentId: field.id });
const asShown = ofGuardian.extend({
  /** How many auto-pays the caller was told would stop. Refused if that is no longer so. */
  shownAutopays: z.int().optional(),
});

export const guardiansApi = {
  families: endpoint({
    method: 'GET',
    path: '/me/families',
    action: 'family.read',
    summary: "The caller's families, with their guardians and open invitations",
    input: noInput,
    output: listOf(ownFamilySchema),
    offline: true,
  }),
  leave: endpoint({
    method: 'DELETE',
    path: '/me/families/:id',
    action: 'family.read',
    on: ['guardians', 'id'],
    summary: 'Stop being a guardian of a family, unless the first',
    input: asShown.omit({ parentId: true }),
    output: noOutput,
  }),
  schedule: endpoint({
    method: 'GET',
    path: '/me/schedule',
    action: 'family.read',
    summary:
      "The weekly classes of the caller's children, with nothing of their tuition",
    input: noInput,
    output: listOf(weeklyClassSchema),
    offline: true,
  }),
  removal: endpoint({
    method: 'GET',
    path: '/families/:id/guardians/:parentId/removal',
    action: 'guardians.manage',
    on: ['guardians', 'id'],
    summary: 'What removing a guardian, or leaving them with `view`, would do',
    input: ofGuardian,
    output: removalSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/families/:id/guardians/:parentId',
    action: 'guardians.manage',
    on: ['guardians', 'id'],
    summary:
      'Remove a guardian, revoke their invitations and stop auto-pay on their card; only the branch removes the first',
    input: asShown,
    output: noOutput,
  }),
  setAccess: endpoint({
    method: 'PUT',
    path: '/families/:id/guardians/:parentId',
    action: 'guardians.setAccess',
    on: ['guardians', 'id'],
    summary: 'Give a guardian `full` or `view` access',
    input: asShown.extend({ access: z.enum(GUARDIAN_KINDS) }),
    output: noOutput,
  }),
};
