import type { Invoice, Payment } from '@hoopbell/domain';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface TuitionTables {
  invoices: {
    id: Generated<string>;
    enrollmentId: string;
    month: string;
    amount: number;
    status: Generated<Invoice['status']>;
    paidAt: Instant | null;
    paymentId: string | null;
    createdAt: Instant;
  };
  payments: Omit<Payment, 'id' | 'createdAt'> & {
    id: Generated<string>;
    number: Generated<number>;
    createdAt: Instant;
  };
  subscriptions: {
    id: Generated<string>;
    enrollmentId: string;
    providerRef: string;
    status: 'active' | 'past_due' | 'cancelled';
    nextChargeDate: string;
    failureCount: Generated<number>;
    agreedAmount: number;
    createdAt: Instant;
  };
}
