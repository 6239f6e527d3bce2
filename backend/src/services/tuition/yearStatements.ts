import {
  formats,
  groupsOf,
  monthOf,
  paperworkWords,
  type Parsed,
  Problem,
  seoulDay,
  spread,
  totalOf,
  type tuitionApi,
  tuitionWords,
} from '@hoopbell/domain';
import { type InferResult, sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { drawSlip } from '../../files/slip';
import { spend } from '../../limits/throttle';
import { readAcademy } from '../branches/academy';
import { ofFamilies } from '../families/children';
import { money } from './balances';
import { namedInvoices } from './invoices';
import { RECEIPT_PDFS } from './limits';

/** Each payment of an invoice `i` with money `m`, and then the credit that was spent on it. */
const sources = sql<{ day: string; amount: number }>`(
  (select paid_on as day, amount, surplus, number from payments where invoice_id = i.id and status = 'succeeded')
  union all
  (select (max(created_at) at time zone 'Asia/Seoul')::date, m.kept, null, null from credit_moves
    where invoice_id = i.id and amount > 0 having m.drawn > 0))`;

/** A row for each source of each invoice's money. */
const invoiceSources = (db: Db) =>
  namedInvoices(db)
    .crossJoinLateral(money.as('m'))
    .crossJoinLateral(sources.as('source'))
    .clearSelect()
    .select([
      'i.id',
      'ch.familyId',
      'e.childId',
      'ch.name as childName',
      'm.kept',
      'source.day',
      'source.amount',
    ])
    .orderBy('ch.name')
    .orderBy('ch.id')
    .orderBy('i.month')
    .orderBy(sql`source.surplus, source.number`);

type Source = InferResult<ReturnType<typeof invoiceSources>>[number];

/**
 * What is kept of each invoice, by the days on which it was paid.
 * Credit counts on the day that it was spent, and for the child whom it was spent on.
 */
const partsOf = <S extends Source>(rows: S[]) =>
  groupsOf(rows, row => row.id).flatMap(own =>
    spread(own[0].kept, own, source => source.amount).parts.map(
      ({ item, amount }) => ({
        invoice: item,
        year: item.day.slice(0, 4),
        month: monthOf(item.day),
        amount,
      }),
    ),
  );

export async function listYearStatements({ db, scope }: CallerContext) {
  const paid = partsOf(
    await invoiceSources(db).where(ofFamilies(scope.familyIds)).execute(),
  );
  const items = groupsOf(paid, part => part.invoice.childId + part.year).map(
    parts => ({
      ...parts[0].invoice,
      year: parts[0].year,
      amount: totalOf(parts),
    }),
  );
  return { items: items.sort((a, b) => b.year.localeCompare(a.year)) };
}

const TO_FILL_IN = '____________ - ______________';

export async function exportYearStatement(
  context: CallerContext,
  { id, childId, year }: Parsed<typeof tuitionApi.yearStatementPdf>,
) {
  const { db, caller, scope, language } = context;
  const [word, paper, f] = [
    tuitionWords(language),
    paperworkWords(language),
    formats[language],
  ];
  const ownFamily = scope.familyIds.includes(id);
  const paid = partsOf(
    await invoiceSources(db)
      .select([
        'c.title as classTitle',
        'b.name as branchName',
        'b.address',
        'b.phone',
      ])
      .where(
        sql<boolean>`ch.family_id = ${id} and ch.id = ${childId} and (${ownFamily} or c.branch_id = ${scope.branchId})`,
      )
      .execute(),
  ).filter(part => part.year === year);
  const latest = paid.at(-1)?.invoice;
  if (!latest) throw new Problem('nothing_paid_that_year');
  await spend(context, RECEIPT_PDFS, caller.id);
  if (!ownFamily)
    await audit(context, db, {
      action: 'yearStatement.exported',
      branchId: scope.branchId,
      childId,
      after: { amount: totalOf(paid) },
    });

  const academy = await readAcademy(context);
  const payer = ownFamily
    ? caller
    : await db
        .selectFrom('familyContacts')
        .select('name')
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
  const all = (name: 'branchName' | 'classTitle') =>
    [...new Set(paid.map(part => part.invoice[name]))].join(', ');
  const given = (...facts: [label: string, value: string | null][]) =>
    facts.flatMap(([label, value]) => (value ? { label, value } : []));
  const months = groupsOf(paid, part => part.month).sort((a, b) =>
    a[0].month.localeCompare(b[0].month),
  );
  return {
    name: `hoopbell-tuition-${year}-${latest.childName.replace(/[^\p{L}\p{N}]+/gu, '-')}.pdf`,
    type: 'application/pdf',
    base64: await drawSlip({
      paper: 'A4',
      title: paper('yearStatement'),
      groups: [
        given(
          [paper('year'), year],
          [word('parent'), payer.name],
          [paper('residentNumber'), TO_FILL_IN],
          [word('child'), latest.childName],
          [paper('residentNumber'), TO_FILL_IN],
          [word('class'), `${all('classTitle')} (${all('branchName')})`],
        ),
        given(
          [word('businessName'), academy.businessName],
          [word('registrationNumber'), academy.registrationNumber],
          [word('representative'), academy.representative],
          [
            paper('address'),
            [academy.address ?? latest.address, academy.phone ?? latest.phone]
              .filter(Boolean)
              .join(' · '),
          ],
        ),
        months.map(parts => ({
          label: f.monthYear(parts[0].month),
          value: f.won(totalOf(parts)),
        })),
      ].filter(group => group.length > 0),
      total: { label: word('total'), value: f.won(totalOf(paid)) },
      footer: `${paper('yearNote')} ${paper('issuedOn')} ${f.fullDate(seoulDay(context.clock.now()))}`,
    }),
  };
}
