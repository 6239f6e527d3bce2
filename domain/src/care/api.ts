import * as z from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { careNoteInput, careNoteSchema } from './schemas';

const namedNote = careNoteSchema.extend({ childName: z.string() });

export const careApi = {
  note: endpoint({
    method: 'GET',
    path: '/children/:id/care-note',
    action: 'care.read',
    on: ['care-notes', 'id'],
    summary:
      "A child's allergies and conditions, and who may collect them; a look by staff is logged",
    input: byId,
    output: namedNote,
  }),
  save: endpoint({
    method: 'PUT',
    path: '/children/:id/care-note',
    action: 'care.edit',
    on: ['care-notes', 'id'],
    summary: "Replace a child's care note",
    input: careNoteInput,
    output: namedNote,
  }),
  ofDay: endpoint({
    method: 'GET',
    path: '/branches/:id/care-notes',
    action: 'shuttle.run',
    summary:
      "The care notes of a day's children, for a phone to keep offline; today's by default",
    input: byId.extend({ date: field.day.optional() }),
    output: listOf(careNoteSchema),
    offline: true,
  }),
};
