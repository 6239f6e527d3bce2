import { createHash, createHmac } from 'node:crypto';
import type { Context } from './context';

/** For values too random to guess. */
export const plainHash = (value: string) =>
  createHash('sha256').update(value).digest('base64url');

/** For guessable values, such as a code or a number: a copy of the database does not give them away. */
export const keyedHash = ({ secret }: Context, use: string, value: string) =>
  createHmac('sha256', secret).update(`${use}\n${value}`).digest('base64url');
