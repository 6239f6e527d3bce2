import {
  addingUpTo,
  balanceOf,
  byLikelihood,
  type DepositFamily,
  type depositsApi,
  expectsAmount,
  found,
  gradeIn,
  isBookableDay,
  matchesFamily,
  MOST_WON,
  namedBy,
  paidExactly,
  type Parsed,
  type PayingFamily,
  Problem,
  recordedAround,
  seoulDay,
  seoulMonth,
  totalOf,
  wasNotBilledYet,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { shortlist } from '../../db/shortlist';
import { assertAsShown } from '../tuition/invoices';
import { once } from '../../repeats/once';
import { familiesExpected } from './families';
import { lockBankAccount, storeLinks } from './records';
import {
  type Judged,
  judgeStatement,
  matchesIn,
  readStatement,
} from './review';

const SUGGESTED = 6;
const FOUND = 20;

const verdictOn = ({ verdicts }: Judged, depositId: string) =>
  found(verdicts.find(({ deposit }) => deposit.id === depositId));

/** What tells one family from its namesake. */
async function particularsOf(db: Db, branchId: string, familyIds: string[]) {
  const seats = sql`children ch join enrollments e on e.child_id = ch.id join classes c on c.id = e.class_id where ch.family_id = f.id and c.branch_id = ${branchId}`;
  const { rows } = await sql<
    Pick<
      DepositFamily,
      'id' | 'name' | 'phoneEnd' | 'classTitles' | 'firstBilledMonth'
    > & { children: { name: string; grade: number; schoolYear: number }[] }
  >`
    select f.id, f.name, right(coalesce(f.phone, f.debt_phone, ''), 4) as phone_end,
      (select json_agg(json_build_object('name', name, 'grade', grade, 'schoolYear', school_year) order by name) from children where family_id = f.id) as children,
      array(select distinct c.title from ${seats} and e.status in ('pending', 'active')) as class_titles,
      (select min(case when e.imported then e.start_month::text else to_char(e.created_at at time zone 'Asia/Seoul', 'YYYY-MM') end)
        from ${seats} and e.origin_id is null) as first_billed_month
    from family_contacts f where f.id = any(${familyIds})`.execute(db);
  return rows;
}

const isFoundBy = (
  q: string,
  { guardianNames, childNames, phones }: PayingFamily,
) =>
  matchesFamily(q, {
    name: '',
    phone: phones.join(),
    childNames: [...childNames, ...guardianNames],
  });

type Search = Parsed<typeof depositsApi.families>;

/** The statement, with every family that the search may find or that may be suggested for the deposit. */
async function judgeForSearch(
  context: CallerContext,
  { id, depositId, q }: Search,
) {
  const { db } = context;
  const judge = (also?: string[] | 'everyone') =>
    judgeStatement(context, db, id, { without: depositId, also });
  if (q) return judge((await shortlist(db, q))?.familyIds ?? 'everyone');
  const judged = await judge();
  const verdict = verdictOn(judged, depositId);
  if (namedBy(verdict).length > 0) return judged;
  const { day: firstDay, unbooked } = verdict.deposit;
  return judge(
    unbooked === 0
      ? 'everyone'
      : await familiesExpected(db, { branchId: judged.branchId, firstDay }),
  );
}

export async function listLikelyFamilies(
  context: CallerContext,
  search: Search,
) {
  const { db, clock } = context;
  const { depositId, q } = search;
  const judged = await judgeForSearch(context, search);
  const verdict = verdictOn(judged, depositId);
  const { day, sender, unbooked, familyId, undone, reversed } = verdict.deposit;
  const isNamed = (family: PayingFamily) =>
    family.id === familyId || namedBy(verdict).includes(family);
  const ranked = byLikelihood(
    verdict,
    judged.families.filter(family =>
      q
        ? isFoundBy(q, family)
        : isNamed(family) ||
          (namedBy(verdict).length === 0 && expectsAmount(verdict, family)),
    ),
  ).slice(0, q ? FOUND : SUGGESTED);
  const particulars = await particularsOf(
    db,
    judged.branchId,
    ranked.map(({ family }) => family.id),
  );

  const items = ranked.map(({ family, score }, place): DepositFamily => {
    const own = found(particulars.find(each => each.id === family.id));
    const recorded = recordedAround(day, family.recorded, 'possible').filter(
      record => record.amount <= unbooked,
    );
    const likely =
      addingUpTo(unbooked, recorded) ??
      addingUpTo(unbooked - balanceOf(family.invoices), recorded) ??
      [];
    const reportedAt = family.invoices.find(
      invoice => invoice.claimOpen,
    )?.claimedAt;
    return {
      ...own,
      children: own.children
        .filter(child => family.childNames.includes(child.name))
        .map(child => ({
          name: child.name,
          grade: gradeIn(child, seoulMonth(clock.now())),
        })),
      invoices: family.invoices.filter(invoice => invoice.balance > 0),
      exactIds: idsOf(paidExactly(unbooked, sender, family.invoices) ?? []),
      otherDeposits: totalOf(
        matchesIn(judged)
          .filter(match => match.family === family)
          .map(match => match.deposit),
      ),
      reportedOn: reportedAt ? seoulDay(reportedAt) : null,
      recorded: recorded.map(record => ({
        ...record,
        likely: likely.includes(record),
      })),
      matchedBefore: verdict.earlier.includes(family),
      likeliest:
        !q &&
        !wasNotBilledYet(own, day) &&
        !undone &&
        !reversed &&
        place === 0 &&
        isNamed(family) &&
        score !== ranked[1]?.score,
    };
  });
  return { items };
}

type Decision = Parsed<typeof depositsApi.decide>;

const AUDITED = {
  chosen: 'deposit.matched',
  aside: 'deposit.setAside',
  held: 'deposit.reopened',
} as const;

/** Links the records that she says are this deposit, and gives what is to be stored of her choice. */
async function chooseFamily(
  { clock }: CallerContext,
  trx: Db,
  judged: Judged,
  { depositId, familyId, recordedIds, shownOwed }: Decision,
) {
  const { deposit } = verdictOn(judged, depositId);
  if (!familyId) throw Problem.at('familyId', 'required');
  const family = found(judged.families.find(each => each.id === familyId));
  if (deposit.amount > MOST_WON) throw new Problem('deposit_too_large');
  if (!isBookableDay(deposit.day, seoulDay(clock.now())))
    throw new Problem('deposit_day_unbookable');
  if (deposit.paid.length > 0 && deposit.familyId !== familyId)
    throw new Problem('deposit_booked');
  if (
    !(await particularsOf(trx, judged.branchId, [familyId]))[0]
      ?.firstBilledMonth
  )
    throw new Problem('never_enrolled');
  assertAsShown(shownOwed, balanceOf(family.invoices));
  const recorded = family.recorded.filter(record =>
    recordedIds.includes(record.id),
  );
  if (
    recorded.length < recordedIds.length ||
    totalOf(recorded) > deposit.unbooked
  )
    throw new Problem('statement_changed');
  await storeLinks(
    trx,
    recorded.map(record => ({ depositId, familyId, paymentId: record.id })),
  );
  return {
    familyId,
    recordsSeen: Math.max(0, ...family.recorded.map(record => record.number)),
  };
}

export async function decideDeposit(context: CallerContext, input: Decision) {
  const { id, depositId, decision, familyId, shown } = input;
  await once(context, async trx => {
    await lockBankAccount(trx, context.scope.branchId);
    const judged = await judgeStatement(context, trx, id, {
      without: depositId,
      also: familyId ? [familyId] : [],
    });
    const deposit = found(judged.deposits.find(each => each.id === depositId));
    const choosing = decision === 'chosen';
    if (
      deposit.bookedElsewhere ||
      (choosing
        ? deposit.unbooked === 0
        : deposit.paid.some(part => !part.byHand))
    )
      throw new Problem('deposit_booked');
    if (shown && shown.decision !== deposit.decision)
      throw new Problem('statement_changed');
    // Payments that were undone are forgotten. Anything but a choice also parts it from those recorded by hand.
    await sql`delete from deposit_payments where deposit_id = ${depositId}
      and payment_id <> all(${choosing ? deposit.paid.map(part => part.sumId) : []})`.execute(
      trx,
    );
    const choice = choosing
      ? await chooseFamily(context, trx, judged, input)
      : undefined;
    await trx
      .updateTable('deposits')
      .set({ decision, familyId: null, recordsSeen: 0, ...choice })
      .where('id', '=', depositId)
      .execute();
    await audit(context, trx, {
      action: AUDITED[decision ?? 'held'],
      branchId: judged.branchId,
      familyId: choice?.familyId,
      after: { amount: deposit.amount, paidOn: deposit.day },
    });
    return depositId;
  });
  return readStatement(context, { id });
}
