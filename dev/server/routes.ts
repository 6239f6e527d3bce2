import { roleOfAccount } from '@hoopbell/backend/services/auth/accounts';
import type { Context } from '@hoopbell/backend/context';
import { sweep } from '@hoopbell/backend/jobs/sweep';
import { field, parseInput } from '@hoopbell/domain';
import { Router } from 'express';
import { sql } from 'kysely';
import { setTimeout } from 'node:timers/promises';
import * as z from 'zod';
import { LOGINS, PASSWORD } from '../logins';
import type { LocalBilling } from './billing';
import type { SettableClock } from './clock';
import type { Outbox } from './outbox';

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

async function deliveriesDone({ db }: Context) {
  const waiting = sql`select from graphile_worker.jobs
    where task_identifier <> 'sweep' and run_at <= now() and attempts < max_attempts
      and (locked_at is null or locked_at > now() - interval '10 seconds') limit 1`;
  while ((await waiting.execute(db)).rows.length > 0) await setTimeout(15);
}

export function devRoutes(
  context: Context,
  {
    clock,
    outbox,
    billing,
  }: { clock: SettableClock; outbox: Outbox; billing: LocalBilling },
) {
  const router = Router();
  router.use((request, _response, next) =>
    next(
      LOOPBACK.test(request.socket.remoteAddress ?? '') ? undefined : 'router',
    ),
  );

  router.get('/dev/logins', async (_request, response) => {
    const accounts = await context.db
      .selectFrom('parents')
      .select(eb => [
        'phone as identifier',
        'email',
        'name',
        roleOfAccount.as('role'),
        eb
          .selectFrom('staff')
          .select('duty')
          .whereRef('parentId', '=', 'id')
          .whereRef('branchId', '=', 'adminBranchId')
          .as('duty'),
        eb.fn.coalesce('adminBranchId', 'currentBranchId').as('branchId'),
      ])
      .where(
        'phone',
        'in',
        LOGINS.map(login => login.phone),
      )
      .orderBy('phone')
      .execute();
    response.json({
      items: accounts.map(account => ({ ...account, password: PASSWORD })),
    });
  });
  router.put('/dev/clock', async (request, response) => {
    await clock.set(
      new Date(parseInput(z.object({ now: field.instant }), request.body).now),
    );
    response.json({ now: clock.now() });
  });
  router.post('/dev/jobs', async (_request, response) => {
    await sweep(context);
    await deliveriesDone(context);
    response.json({ now: clock.now() });
  });
  router.get('/dev/outbox', async (_request, response) =>
    response.json({ items: await outbox.list() }),
  );
  router.get('/dev/charges', async (_request, response) =>
    response.json({ items: await billing.charges() }),
  );
  return router;
}
