import * as z from 'zod';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';

const barredAccountSchema = z.object({
  id: field.id,
  name: z.string(),
  barredAt: field.instant,
  /** The account is gone, and the bar waits for its number to sign up again. */
  deletedAt: field.instant.nullable(),
});
export type BarredAccount = z.infer<typeof barredAccountSchema>;

const accountAtBranch = byId.extend({ parentId: field.id });

export const barsApi = {
  list: endpoint({
    method: 'GET',
    path: '/branches/:id/bars',
    action: 'families.manage',
    summary: 'Accounts barred from the branch, the latest first',
    input: byId.extend({ cursor: field.id.optional() }),
    output: listOf(barredAccountSchema),
  }),
  bar: endpoint({
    method: 'PUT',
    path: '/branches/:id/bars/:parentId',
    action: 'families.manage',
    summary:
      'Keep an account from enrolling at the branch and out of its room. What it has enrolled in, and what it owes, stay',
    input: accountAtBranch,
    output: noOutput,
  }),
  lift: endpoint({
    method: 'DELETE',
    path: '/branches/:id/bars/:parentId',
    action: 'families.manage',
    summary: 'Let a barred account back in',
    input: accountAtBranch,
    output: noOutput,
  }),
};
