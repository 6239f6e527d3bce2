import type {
  DeclineReason,
  Invoice,
  Payment,
  Subscription,
} from '@hoopbell/domain';
import type { Generated } from 'kysely';
import type { Instant, Json, RequestMark } from './columns';

export interface NewPlan extends RequestMark {
  id: string;
  enrollmentId: string;
  providerRef: string;
  cardLabel: string | null;
  nextChargeDate: string;
  agreedAmount: number;
}

export interface TuitionTables {
  invoices: {
    id: Generated<string>;
    enrollmentId: string;
    month: string;
    amount: number;
    status: Generated<Invoice['status']>;
    paidAt: Instant | null;
    paymentId: string | null;
    claimedAt: Instant | null;
    claimOpen: Generated<boolean>;
    remindedOn: string | null;
    createdAt: Instant;
  };
  pastFees: { classId: string; amount: number; endedAt: Instant };
  subscriptions: Omit<NewPlan, 'id'> & {
    id: Generated<string>;
    status: Subscription['status'];
    failureCount: Generated<number>;
    feeAgreedAt: Instant | null;
    createdAt: Instant;
  };
  discardedCards: { subscriptionId: string; providerRef: string };
  payments: RequestMark & {
    id: Generated<string>;
    number: Generated<number>;
    parentId: string;
    invoiceId: string;
    amount: number;
    refunded: Generated<number>;
    surplus: Generated<boolean>;
    method: Payment['method'];
    providerRef: string | null;
    status: Payment['status'];
    declineReason: DeclineReason | null;
    subscriptionId: string | null;
    newPlan: Json<NewPlan> | null;
    recordedBy: string | null;
    createdAt: Instant;
  };
  refunds: RequestMark & {
    id: Generated<string>;
    paymentId: string;
    amount: number;
    reason: string;
    recordedBy: string;
    createdAt: Instant;
  };
}
