import * as z from 'zod';
import { byId, endpoint, listOf, noInput } from '../core/endpoint';
import * as field from '../core/fields';
import { ownerApi } from './ownerApi';
import {
  branchDetailsInput,
  branchDetailsSchema,
  branchSchema,
} from './schemas';

export const branchesApi = {
  ...ownerApi,
  branches: endpoint({
    method: 'GET',
    path: '/branches',
    action: 'public',
    summary: 'Branches whose name, district or address matches',
    input: z.object({ q: field.paragraph(60).optional() }),
    output: listOf(branchSchema),
    offline: true,
  }),
  districts: endpoint({
    method: 'GET',
    path: '/districts',
    action: 'public',
    summary: 'The districts of the branches and their Team classes',
    input: noInput,
    output: listOf(z.string()),
  }),
  details: endpoint({
    method: 'GET',
    path: '/branches/:id/details',
    action: 'branch.manage',
    summary: "A branch's phone, address and bank account",
    input: byId,
    output: branchDetailsSchema,
    offline: true,
  }),
  editDetails: endpoint({
    method: 'PUT',
    path: '/branches/:id/details',
    action: 'branch.manage',
    summary: "Replace a branch's phone, address and bank account",
    input: branchDetailsInput,
    output: branchDetailsSchema,
  }),
};
