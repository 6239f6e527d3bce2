import * as z from 'zod';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { classSchema } from '../enrollment/schemas';
import { holidaySchema } from './holidays';
import { impactSchema } from './impact';
import {
  askedCredit,
  askedHolidays,
  cancellationInput,
  classInput,
  classTerms,
  closedDays,
  closureInput,
  holidayClosuresInput,
  revision,
  shownImpact,
  shownSession,
} from './inputs';
import { closureSchema, managedClassSchema } from './schemas';

export const classesApi = {
  timetable: endpoint({
    method: 'GET',
    path: '/branches/:id/timetable',
    action: 'classes.manage',
    summary: "A branch's classes, with the retired ones that still meet",
    input: byId,
    output: listOf(managedClassSchema),
    offline: true,
  }),
  createClass: endpoint({
    method: 'POST',
    path: '/branches/:id/classes',
    action: 'classes.manage',
    summary: 'Open a class, with its sessions from today on',
    input: classInput.safeExtend({ active: z.boolean().optional() }),
    output: classSchema,
  }),
  editImpact: endpoint({
    method: 'GET',
    path: '/classes/:id/edit-impact',
    action: 'classes.manage',
    summary:
      'What giving a class this time, capacity and fee would do, and to whom',
    input: classTerms.extend({
      ...byId.shape,
      revision,
      weekday: z.coerce.number().int().min(0).max(6),
    }),
    output: impactSchema,
  }),
  editClass: endpoint({
    method: 'PUT',
    path: '/classes/:id',
    action: 'classes.manage',
    summary:
      'Edit a class; a new timetable moves the sessions still to come, and needs shownImpact if it puts a child in two classes at once',
    input: classInput.safeExtend({ revision, shownImpact }),
    output: classSchema,
  }),
  retireImpact: endpoint({
    method: 'GET',
    path: '/classes/:id/retire-impact',
    action: 'classes.manage',
    summary:
      'What retiring a class after lastMonth, or else at once, would do, and to whom',
    input: byId.extend({ lastMonth: field.month.optional() }),
    output: impactSchema,
  }),
  retireClass: endpoint({
    method: 'POST',
    path: '/classes/:id/retire',
    action: 'classes.manage',
    summary:
      'End a class with its enrollments and billing, after lastMonth or at once if that is null',
    input: byId.extend({ lastMonth: field.month.nullable(), shownImpact }),
    output: noOutput,
  }),
  cancelImpact: endpoint({
    method: 'GET',
    path: '/sessions/:id/cancel-impact',
    action: 'classes.manage',
    summary: 'What cancelling a session would do, and to whom',
    input: byId.extend({ credit: askedCredit }),
    output: impactSchema,
  }),
  cancelSession: endpoint({
    method: 'POST',
    path: '/sessions/:id/cancel',
    action: 'classes.manage',
    summary:
      'Cancel a session, releasing its riders, absences and makeups, and crediting its share if asked',
    input: cancellationInput,
    output: noOutput,
  }),
  restoreImpact: endpoint({
    method: 'GET',
    path: '/sessions/:id/restore-impact',
    action: 'classes.manage',
    summary: 'What restoring a session would do, and to whom',
    input: byId,
    output: impactSchema,
  }),
  restoreSession: endpoint({
    method: 'POST',
    path: '/sessions/:id/restore',
    action: 'classes.manage',
    summary:
      'Hold a cancelled session after all, even on a closed day, taking back its credit',
    input: shownSession.extend({ shownImpact }).strict(),
    output: noOutput,
  }),
  closures: endpoint({
    method: 'GET',
    path: '/branches/:id/closures',
    action: 'classes.manage',
    summary: 'The closures of a branch that are not over yet',
    input: byId,
    output: listOf(closureSchema),
    offline: true,
  }),
  closureImpact: endpoint({
    method: 'GET',
    path: '/branches/:id/closure-impact',
    action: 'classes.manage',
    summary: 'What closing a range of days would do, and to whom',
    input: closedDays.safeExtend({ credit: askedCredit }),
    output: impactSchema,
  }),
  closeDays: endpoint({
    method: 'POST',
    path: '/branches/:id/closures',
    action: 'classes.manage',
    summary:
      'Close a range of days, cancelling every session that falls on one',
    input: closureInput,
    output: closureSchema,
  }),
  holidays: endpoint({
    method: 'GET',
    path: '/branches/:id/holidays',
    action: 'classes.manage',
    summary:
      'The public holidays of the year ahead, and which of them the branch has closed',
    input: byId,
    output: listOf(holidaySchema).extend({
      /** Holidays are published a year at a time, so the list may stop short of a year ahead. */
      knownUntil: field.day,
    }),
  }),
  holidayImpact: endpoint({
    method: 'GET',
    path: '/branches/:id/holiday-impact',
    action: 'classes.manage',
    summary:
      'What closing the holidays that begin on firstDays, with commas between, would do',
    input: askedHolidays,
    output: impactSchema,
  }),
  closeHolidays: endpoint({
    method: 'POST',
    path: '/branches/:id/holiday-closures',
    action: 'classes.manage',
    summary:
      'Close several public holidays, all or none; each becomes a closure of its own',
    input: holidayClosuresInput,
    output: listOf(closureSchema),
  }),
  reopenImpact: endpoint({
    method: 'GET',
    path: '/closures/:id/reopen-impact',
    action: 'classes.manage',
    summary: 'What undoing a closure would do, and to whom',
    input: byId,
    output: impactSchema,
  }),
  reopenDays: endpoint({
    method: 'DELETE',
    path: '/closures/:id',
    action: 'classes.manage',
    summary:
      'Undo a closure, restoring its sessions that are not over yet, and taking back their credit',
    input: byId.extend({ shownImpact }).strict(),
    output: noOutput,
  }),
};
