import * as z from 'zod';
import { branchSchema } from '../family/schemas';

export const branchDetailsSchema = branchSchema.extend({
  bankName: z.string().nullable(),
  bankAccount: z.string().nullable(),
  bankHolder: z.string().nullable(),
});
export type BranchDetails = z.infer<typeof branchDetailsSchema>;
