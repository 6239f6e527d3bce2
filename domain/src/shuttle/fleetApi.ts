import * as z from 'zod';
import { typedNumber } from '../classes/inputs';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { readCount } from '../core/typing';
import { sharedFileSchema } from '../tuition/schemas';
import { quarterField, recordedRunSchema } from './record';

const owned = {
  id: field.id,
  branchId: field.id,
  name: z.string(),
  retired: z.boolean(),
};

export const vanSchema = z.object({
  ...owned,
  /** For children: the driver's and the attendant's do not count. */
  seats: z.int(),
  plate: z.string().nullable(),
});
export type Van = z.infer<typeof vanSchema>;

export const stopSchema = z.object(owned);
export type Stop = z.infer<typeof stopSchema>;

/** `id` is the branch of a new record, or the record being edited. */
const stopInput = byId.extend({ name: field.line(60) });
const vanInput = byId.extend({
  name: field.line(40),
  seats: typedNumber(readCount, [1, 60], 'bad_seats'),
  plate: field.blankable(field.line(20)),
});
const retiring = byId.extend({ retired: z.boolean() });

export const fleetApi = {
  fleet: endpoint({
    method: 'GET',
    path: '/branches/:id/fleet',
    action: 'shuttle.plan',
    summary: "A branch's vans and stops",
    input: byId,
    output: z.object({ vans: z.array(vanSchema), stops: z.array(stopSchema) }),
  }),
  addVan: endpoint({
    method: 'POST',
    path: '/branches/:id/vans',
    action: 'shuttle.plan',
    summary: 'Add a van',
    input: vanInput,
    output: vanSchema,
  }),
  editVan: endpoint({
    method: 'PUT',
    path: '/vans/:id',
    action: 'shuttle.plan',
    summary: "Change a van's name, seats or plate",
    input: vanInput,
    output: vanSchema,
  }),
  retireVan: endpoint({
    method: 'PUT',
    path: '/vans/:id/retired',
    action: 'shuttle.plan',
    summary: 'Take a van out of use, or back; 409 while children ride it',
    input: retiring,
    output: noOutput,
  }),
  addStop: endpoint({
    method: 'POST',
    path: '/branches/:id/stops',
    action: 'shuttle.plan',
    summary: 'Add a stop',
    input: stopInput,
    output: stopSchema,
  }),
  editStop: endpoint({
    method: 'PUT',
    path: '/stops/:id',
    action: 'shuttle.plan',
    summary: 'Rename a stop',
    input: stopInput,
    output: stopSchema,
  }),
  retireStop: endpoint({
    method: 'PUT',
    path: '/stops/:id/retired',
    action: 'shuttle.plan',
    summary: 'Take a stop out of use, or back; 409 while children use it',
    input: retiring,
    output: noOutput,
  }),
  record: endpoint({
    method: 'GET',
    path: '/vans/:id/record',
    action: 'shuttle.plan',
    summary: "A van's safe-operation record for a quarter, such as 2027-Q1",
    input: byId.extend({ quarter: quarterField }),
    output: listOf(recordedRunSchema).extend({
      van: vanSchema,
      branchName: z.string(),
    }),
  }),
  recordFile: endpoint({
    method: 'GET',
    path: '/vans/:id/record/file',
    action: 'shuttle.plan',
    summary: 'The same record as a PDF or an Excel workbook',
    input: byId.extend({
      quarter: quarterField,
      format: z.enum(['pdf', 'xlsx']),
    }),
    output: sharedFileSchema,
  }),
};
