import { MINUTE } from '@hoopbell/domain';
import type { Limit } from '../../limits/throttle';

// Making a file holds the server's one thread, so each account gets only so many.
export const RECEIPT_PDFS: Limit = { name: 'pdf', limit: 20, windowMs: MINUTE };
export const LEDGER_CSVS: Limit = { name: 'csv', limit: 20, windowMs: MINUTE };
