import * as z from 'zod';
import { type Action, type Guarded, RECORD_KINDS } from '../access';
import { id } from './fields';

/**
 * One call of the API. `input` holds the path's parameters together with the
 * query (GET) or the body (every other method).
 */
export interface Endpoint<
  I extends z.ZodType = z.ZodType,
  O extends z.ZodType = z.ZodType,
  A extends Action = Action,
> extends Guarded<A> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;

  summary: string;
  input: I;
  output: O;
  /** The app keeps this read on disk, to show it without a connection. */
  offline?: boolean;
  /** The body is the bytes of a file (see `uploadFields`), and the other fields go in the query. */
  upload?: boolean;
}

/** A path such as /sessions/:id/roster names its own record. */
function recordIn(path: string): Guarded['on'] {
  const kind = RECORD_KINDS.find(each => path.startsWith(`/${each}/:id`));
  return kind && [kind, 'id'];
}

export const endpointName = ({ method, path }: Endpoint) => `${method} ${path}`;

const declared = new Map<string, Endpoint>();
const listeners = new Set<(endpoint: Endpoint) => void>();

/** The endpoints whose code has been loaded, by name. A browser loads an area's when it first needs them. */
export const declaredEndpoints: ReadonlyMap<string, Endpoint> = declared;

/** Tells of those declared so far, and of each later one before anything can use it. */
export function watchEndpoints(listener: (endpoint: Endpoint) => void) {
  declared.forEach(listener);
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function endpoint<
  I extends z.ZodType,
  O extends z.ZodType,
  A extends Action,
>(definition: Endpoint<I, O, A>): Endpoint<I, O, A> {
  const made = { on: recordIn(definition.path), ...definition };
  declared.set(endpointName(made), made);
  listeners.forEach(listener => listener(made));
  return made;
}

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

/** Cuts rows fetched with a limit of `size + 1` to a page. The cursor is the last row's id. */
export function pageOf<T extends { id: string | number }>(
  rows: T[],
  size = PAGE_SIZE,
): Page<T> {
  const items = rows.slice(0, size);
  return rows.length > size
    ? { items, nextCursor: String(items.at(-1)?.id) }
    : { items };
}
