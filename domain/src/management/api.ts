import * as z from 'zod';
import { endpoint } from '../core/endpoint';
import { classSchema } from '../enrollment/schemas';
import { classInput } from './inputs';

export const managementApi = {
  createClass: endpoint({
    method: 'POST',
    path: '/branches/:id/classes',
    access: 'admin',
    summary: 'Open a class, with its sessions from today on',
    input: classInput.safeExtend({ active: z.boolean().optional() }),
    output: classSchema,
  }),
};
