import { z } from 'zod';
import { byId, endpoint, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { branchSchema } from './schemas';

export const branchNameInput = z.object({
  name: field.line(60),
  district: field.line(40),
});

export const ownerApi = {
  add: endpoint({
    method: 'POST',
    path: '/branches',
    action: 'academy.manage',
    summary: 'Add a branch, which families can choose at once',
    input: branchNameInput,
    output: branchSchema,
  }),
  rename: endpoint({
    method: 'PUT',
    path: '/branches/:id/name',
    action: 'academy.manage',
    summary:
      "Change a branch's name and district; 409 if they are no longer as `shown`",
    input: branchNameInput.extend({
      ...byId.shape,
      shown: branchSchema.pick({ name: true, district: true }).optional(),
    }),
    output: branchSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/branches/:id',
    action: 'academy.manage',
    summary: 'Remove a branch that was added by mistake, while nothing uses it',
    input: byId,
    output: noOutput,
  }),
};
