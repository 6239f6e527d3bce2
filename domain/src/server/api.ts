import * as z from 'zod';
import { endpoint, noInput } from '../core/endpoint';

/** Every answer carries the server's time, from which the app takes "today". */
export const SERVER_TIME_HEADER = 'x-server-time';

export const serverApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 when the server can reach its database',
    input: noInput,
    output: z.object({ status: z.literal('ok') }),
  }),
  capabilities: endpoint({
    method: 'GET',
    path: '/capabilities',
    access: 'public',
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
