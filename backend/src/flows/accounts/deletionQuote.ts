import {
  type Deletion,
  type EnrollmentEntry,
  found,
  isSeated,
  type MonthAmount,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { childrenOf, ofFamilies } from '../../services/families/children';
import {
  familiesNow,
  guardiansIn,
  successorOf,
} from '../../services/families/guardians';
import { branchRunAlone, isOnlyOwner } from '../../services/staff/duties';
import { balances, familyCredit } from '../../services/tuition/balances';
import { claimedAmount, namedInvoices } from '../../services/tuition/invoices';
import { isOpen } from '../../services/tuition/ledger';
import { quoteLeavingEarly } from '../../services/tuition/leavingEarly';
import { subscriptionsPaidBy } from '../../services/tuition/payers';
import { enrollmentEntries } from '../enrollment/history';

// What a deletion would do, worked out without changing anything.

type Reader = Pick<CallerContext, 'db' | 'caller' | 'scope' | 'clock'>;

const inOrder = (db: Db) =>
  enrollmentEntries(db)
    .select('c.branchId')
    .orderBy('ch.name')
    .orderBy('c.title')
    .orderBy('e.createdAt');

export const entriesOfChild = (db: Db, childId: string) =>
  inOrder(db).where('e.childId', '=', childId).execute();

export const entriesOfFamily = (db: Db, familyIds: string[]) =>
  inOrder(db).where(ofFamilies(familyIds)).execute();

async function quoteEntries({ db, clock }: Reader, entries: EnrollmentEntry[]) {
  const quote: Deletion = {
    seats: [],
    autopay: entries.some(entry => entry.autopay),
    kept: [],
    owed: [],
    refundDue: [],
    unconfirmed: [],
    lastAdminOf: null,
    lastOwner: false,
  };
  for (const entry of entries) {
    const { childName, classTitle, branchName } = entry;
    const seat = { childName, classTitle, branchName };
    const named = (sums: MonthAmount[]) =>
      sums.map(({ month, amount }) => ({ ...seat, month, amount }));
    const { leaving } = await quoteLeavingEarly(db, entry, clock.now());
    const invoices = await balances(db)
      .select([claimedAmount.as('amount'), 'i.claimOpen'])
      .where('e.id', '=', entry.id)
      .where(isOpen)
      .execute();
    const dueAlready = invoices
      .filter(({ owedBack }) => owedBack > 0)
      .map(({ month, owedBack }) => ({ month, amount: owedBack }));
    if (isSeated(entry))
      quote.seats.push({ ...seat, active: entry.status === 'active' });
    quote.owed.push(...named(leaving.owed));
    quote.refundDue.push(...named([...dueAlready, ...leaving.refundDue]));
    quote.unconfirmed.push(...named(invoices.filter(each => each.claimOpen)));
  }
  return quote;
}

/** An account's families: those that end with it, and those that another guardian, or the desk, keeps. */
export async function familiesOnDeletion(db: Db, parentId: string) {
  const closing = [];
  const kept = [];
  for (const id of await familiesNow(db, parentId, 'family.read')) {
    const guardians = await guardiansIn(db, id);
    const own = found(guardians.find(guardian => guardian.id === parentId));
    const keeper = successorOf(guardians, parentId);
    if (own.first && !keeper)
      closing.push({
        id,
        viewers: guardians.filter(guardian => guardian !== own),
      });
    else kept.push({ id, own, keeper });
  }
  return { closing, kept };
}

/** Credit that no invoice will now use has to be paid back. It is named after the month that last gave some. */
const unspentCredit = (db: Db, familyIds: string[]) =>
  namedInvoices(db)
    .innerJoin('creditMoves as gave', 'gave.invoiceId', 'i.id')
    .select(['i.month', familyCredit.as('amount')])
    .distinctOn(['ch.familyId', 'c.branchId'])
    .where(ofFamilies(familyIds))
    .where('gave.amount', '<', 0)
    .where(familyCredit, '>', 0)
    .orderBy(sql`ch.family_id, c.branch_id, gave.id desc`)
    .execute();

export async function quoteAccountDeletion(reader: Reader): Promise<Deletion> {
  const { db, caller } = reader;
  const { closing, kept } = await familiesOnDeletion(db, caller.id);
  const quote = await quoteEntries(
    reader,
    await entriesOfFamily(db, idsOf(closing)),
  );
  for (const { id, keeper } of kept)
    for (const child of await childrenOf(db, [id])
      .orderBy('birthDate')
      .execute())
      quote.kept.push({
        childName: child.name,
        guardianName: keeper?.name ?? null,
      });
  quote.refundDue.push(...(await unspentCredit(db, idsOf(closing))));
  const ownCards = await subscriptionsPaidBy(db, caller.id, idsOf(kept));
  return {
    ...quote,
    autopay: quote.autopay || ownCards.length > 0,
    lastAdminOf: await branchRunAlone(db, caller.id),
    lastOwner: await isOnlyOwner(db, caller.id),
  };
}

export async function quoteChildDeletion(
  reader: Reader,
  { id }: { id: string },
) {
  return quoteEntries(reader, await entriesOfChild(reader.db, id));
}
