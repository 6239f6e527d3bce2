import * as z from 'zod';
import { byId, endpoint } from '../core/endpoint';
import * as field from '../core/fields';
import { classSchema } from '../enrollment/schemas';
import { branchDetailsInput, classInput } from './inputs';
import { branchDetailsSchema } from './schemas';

export const managementApi = {
  createClass: endpoint({
    method: 'POST',
    path: '/branches/:id/classes',
    access: 'admin',
    summary: 'Open a class, with its sessions from today on',
    input: classInput.safeExtend({ active: z.boolean().optional() }),
    output: classSchema,
  }),
  details: endpoint({
    method: 'GET',
    path: '/branches/:id/details',
    access: 'admin',
    summary: "A branch's phone, address and bank account",
    input: byId,
    output: branchDetailsSchema,
    offline: true,
  }),
  editDetails: endpoint({
    method: 'PUT',
    path: '/branches/:id/details',
    access: 'admin',
    summary: "Replace a branch's phone, address and bank account",
    input: branchDetailsInput,
    output: branchDetailsSchema,
  }),
};
