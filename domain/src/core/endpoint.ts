import * as z from 'zod';
import { id } from './fields';

/**
 * One call of the API. `input` holds the path's parameters together with the
 * query (GET) or the body (every other method).
 */
export interface Endpoint<
  I extends z.ZodType = z.ZodType,
  O extends z.ZodType = z.ZodType,
  A extends Access = Access,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: A;
  summary: string;
  input: I;
  output: O;
  /** The app keeps this read on disk, to show it without a connection. */
  offline?: boolean;
  /** The call honours an Idempotency-Key header. */
  idempotent?: boolean;
}

type Access = 'public' | 'user' | 'admin';

export const endpoint = <
  I extends z.ZodType,
  O extends z.ZodType,
  A extends Access,
>(
  definition: Endpoint<I, O, A>,
) => definition;

export const endpointName = ({ method, path }: Endpoint) => `${method} ${path}`;

/** What a caller sends. */
export type Input<E extends Endpoint> = z.input<E['input']>;
/** What the server works with, once checked and cleaned. */
export type Parsed<E extends Endpoint> = z.output<E['input']>;
export type Output<E extends Endpoint> = z.output<E['output']>;

export const noInput = z.object({});
export const byId = z.object({ id });
export const noOutput = z.void();

export const PAGE_SIZE = 30;

export const listOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });

export interface Page<T> {
  items: T[];
  nextCursor?: string;
}

/** Cuts rows fetched with `limit PAGE_SIZE + 1` to a page. The cursor is the last row's id. */
export function pageOf<T extends { id: string | number }>(rows: T[]): Page<T> {
  const items = rows.slice(0, PAGE_SIZE);
  return rows.length > PAGE_SIZE
    ? { items, nextCursor: String(items.at(-1)?.id) }
    : { items };
}
