import type { Db } from '@hoopbell/backend/db/connect';
import type {
  BillingService,
  ChargeResult,
} from '@hoopbell/backend/ports/billing';
import { sql } from 'kysely';

interface Charge {
  invoiceId: string;
  amount: number;
  status: ChargeResult['status'];
}

export interface LocalBilling extends BillingService {
  charges(): Promise<Charge[]>;
}

export const localBilling = (db: Db): LocalBilling => ({
  async payOnce(invoiceId, { attemptId, amount, cardToken }) {
    const status = cardToken === 'test_decline' ? 'failed' : 'succeeded';
    await sql`insert into dev.charges (attempt_id, invoice_id, amount, status) values (${attemptId}, ${invoiceId}, ${amount}, ${status})`.execute(
      db,
    );
    if (cardToken === 'test_lost_reply') throw new Error('The reply was lost');
    return { status, providerRef: `local_${attemptId}` };
  },
  async status(_invoiceId, attemptId) {
    const { rows } =
      await sql<Charge>`select status from dev.charges where attempt_id = ${attemptId}`.execute(
        db,
      );
    return {
      status: rows[0]?.status ?? 'failed',
      providerRef: `local_${attemptId}`,
    };
  },
  charges: async () =>
    (
      await sql<Charge>`select invoice_id, amount, status from dev.charges order by id`.execute(
        db,
      )
    ).rows,
});
