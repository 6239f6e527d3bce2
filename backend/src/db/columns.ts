import type { ColumnType } from 'kysely';
import type { Tables } from './tables';

/** Read as an ISO string; written as that or a Date. */
export type Instant = ColumnType<string, Date | string, Date | string>;

/** Read as its value; written as JSON text. */
export type Stored<T> = ColumnType<T, string, string>;

export type CodePurpose = Tables['codes']['purpose'];

/** The subscription that begins if a card attempt succeeds. */
export interface NewSubscription {
  id: string;
  enrollmentId: string;
  parentId: string;
  providerRef: string;
  cardLabel: string | null;
  nextChargeDate: string;
  agreedAmount: number;
}
