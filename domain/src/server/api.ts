import * as z from 'zod';
import { endpoint, noInput } from '../core/endpoint';
import * as field from '../core/fields';

/** Every answer carries the server's time, from which the app takes "today". */
export const SERVER_TIME_HEADER = 'x-server-time';

export const serverApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    action: 'public',
    summary: 'Answers 200 when the server can reach its database',
    input: noInput,
    output: z.object({ status: z.literal('ok') }),
  }),
  received: endpoint({
    method: 'GET',
    path: '/requests/:key',
    action: 'public',
    summary:
      'Whether the write with this Idempotency-Key arrived, so that repeating it only fetches its answer',
    input: z.object({
      key: field.line(200),
      /** Its method and path, such as `POST /enrollments`. */
      call: field.line(300),
    }),
    output: z.object({
      received: z.boolean(),
      /** It made a record, which the same write under another key might make again. */
      made: z.boolean(),
    }),
  }),
  capabilities: endpoint({
    method: 'GET',
    path: '/capabilities',
    action: 'public',
    summary: 'Which providers this server has',
    input: noInput,
    output: z.object({
      sms: z.boolean(),
      email: z.boolean(),
      cards: z.boolean(),
    }),
    offline: true,
  }),
};
