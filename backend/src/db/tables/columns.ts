import type { ColumnType } from 'kysely';

/** Read as an ISO string; written as that or a Date. */
export type Instant = ColumnType<string, Date | string, Date | string>;

/** Read as its value; written as JSON text. */
export type Json<T> = ColumnType<T, string, string>;
