import * as z from 'zod';
import { byId } from '../core/endpoint';
import * as field from '../core/fields';
import { readBankAccount, readPhone } from '../core/typing';
import type { ProblemCode } from '../problems';

export const branchSchema = z.object({
  id: field.id,
  name: z.string(),
  district: z.string(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
});

export type Branch = z.infer<typeof branchSchema>;

export const branchDetailsSchema = branchSchema.extend({
  bankName: z.string().nullable(),
  bankAccount: z.string().nullable(),
  bankHolder: z.string().nullable(),
  /** Changes whenever the record does. An edit that sends it is refused if a colleague has saved since. */
  revision: z.string(),
});

export type BranchDetails = z.infer<typeof branchDetailsSchema>;

const BANK_FIELDS = ['bankName', 'bankAccount', 'bankHolder'] as const;

export const branchDetailsInput = byId
  .extend({
    phone: field.blankable(field.typed(readPhone, 'bad_branch_phone')),
    address: field.blankable(field.line(120)),
    bankName: field.blankable(field.line(30)),
    bankAccount: field.blankable(
      field.typed(readBankAccount, 'bad_bank_account'),
    ),
    bankHolder: field.blankable(field.line(40)),
    revision: z.string().max(64).optional(),
  })
  .superRefine((details, context) => {
    const missing = BANK_FIELDS.filter(name => !details[name]);
    if (missing.length === BANK_FIELDS.length) return;
    const message: ProblemCode = 'bank_incomplete';
    for (const name of missing)
      context.addIssue({ code: 'custom', path: [name], message });
  });
