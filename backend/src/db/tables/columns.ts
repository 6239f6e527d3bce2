import type { ColumnType } from 'kysely';

/** Read as an ISO string; written as that or a Date. */
export type Instant = ColumnType<string, Date | string, Date | string>;

/** Read as its value; written as JSON text. */
export type Json<T> = ColumnType<T, string, string>;

/** Recognises the request that made a row, should it be sent again. */
export interface RequestMark {
  idempotencyKey: string | null;
  requestHash: string | null;
}
