import { type Endpoint, typablePasswordField } from '@hoopbell/domain';
import type * as z from 'zod';

/** The endpoint as a form checks it, with the app's stricter rule for a new password. */
export const withTypablePassword = <E extends Endpoint<z.ZodObject>>(
  endpoint: E,
): E => ({
  ...endpoint,
  input: endpoint.input.extend({ password: typablePasswordField }),
});
