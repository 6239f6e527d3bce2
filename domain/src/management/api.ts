import * as z from 'zod';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { classSchema } from '../enrollment/schemas';
import {
  branchDetailsInput,
  cancellationInput,
  classInput,
  closureInput,
} from './inputs';
import {
  branchDetailsSchema,
  closureSchema,
  FAMILY_GROUPS,
  familyRecordSchema,
  familySummarySchema,
  managedClassSchema,
} from './schemas';

export const managementApi = {
  timetable: endpoint({
    method: 'GET',
    path: '/branches/:id/timetable',
    access: 'admin',
    summary: "A branch's classes, with the retired ones that still meet",
    input: byId,
    output: listOf(managedClassSchema),
    offline: true,
  }),
  createClass: endpoint({
    method: 'POST',
    path: '/branches/:id/classes',
    access: 'admin',
    summary: 'Open a class, with its sessions from today on',
    input: classInput.safeExtend({ active: z.boolean().optional() }),
    output: classSchema,
    idempotent: true,
  }),
  editClass: endpoint({
    method: 'PUT',
    path: '/classes/:id',
    access: 'admin',
    summary: 'Edit a class; a new timetable moves the sessions still to come',
    input: classInput,
    output: classSchema,
  }),
  retireClass: endpoint({
    method: 'POST',
    path: '/classes/:id/retire',
    access: 'admin',
    summary:
      'End a class with its enrollments and billing, after lastMonth or at once if that is null',
    input: byId.extend({ lastMonth: field.month.nullable() }),
    output: noOutput,
  }),
  cancelSession: endpoint({
    method: 'POST',
    path: '/sessions/:id/cancel',
    access: 'admin',
    summary: 'Cancel a session, releasing its riders, absences and makeups',
    input: cancellationInput,
    output: noOutput,
  }),
  restoreSession: endpoint({
    method: 'POST',
    path: '/sessions/:id/restore',
    access: 'admin',
    summary: 'Hold a cancelled session after all, even on a closed day',
    input: byId,
    output: noOutput,
  }),
  closures: endpoint({
    method: 'GET',
    path: '/branches/:id/closures',
    access: 'admin',
    summary: 'The closures of a branch that are not over yet',
    input: byId,
    output: listOf(closureSchema),
    offline: true,
  }),
  closeDays: endpoint({
    method: 'POST',
    path: '/branches/:id/closures',
    access: 'admin',
    summary:
      'Close a range of days, cancelling every session that falls on one',
    input: closureInput,
    output: closureSchema,
  }),
  reopenDays: endpoint({
    method: 'DELETE',
    path: '/closures/:id',
    access: 'admin',
    summary: 'Undo a closure, restoring its sessions that are not over yet',
    input: byId,
    output: noOutput,
  }),
  families: endpoint({
    method: 'GET',
    path: '/branches/:id/families',
    access: 'admin',
    summary: "A branch's families, found by child, parent or number",
    input: byId.extend({
      q: field.paragraph(60).optional(),
      group: z.enum(FAMILY_GROUPS).default('enrolled'),
      cursor: field.id.optional(),
    }),
    output: listOf(familySummarySchema),
  }),
  family: endpoint({
    method: 'GET',
    path: '/branches/:id/families/:parentId',
    access: 'admin',
    summary: "A family's enrollments, attendance and debts at a branch",
    input: byId.extend({ parentId: field.id }),
    output: familyRecordSchema,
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
