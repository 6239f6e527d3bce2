import {
  type BranchReport,
  groupBy,
  type Mark,
  type MarkCounts,
  MARKS,
  monthsUpTo,
  type Parsed,
  type reportsApi,
  shiftMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { staying } from '../../seats/room';
import { lineLength } from '../../services/enrollment/waitlist';
import { rowsOfList } from './lists';
import {
  invoiceRows,
  markRows,
  pupilRows,
  type Span,
  spanAsked,
  stillMeets,
} from './sources';

const CALLS_NAMED = 4;
const MONEY = ['billed', 'collected', 'refunded', 'owed'] as const;
const HEADS = ['children', 'joined', 'left'] as const;

type Sums<K extends readonly string[]> = Record<K[number], number>;
type InMonth = { branchId: string; month: string };

const addUp = <K extends readonly string[]>(names: K, rows: Sums<K>[]) =>
  Object.fromEntries(
    names.map((name: K[number]) => [
      name,
      rows.reduce((sum, row) => sum + row[name], 0),
    ]),
  ) as Sums<K>;

const sumsOf = (names: readonly string[]) =>
  sql.join(names.map(name => sql`sum(${sql.ref(name)}) as ${sql.ref(name)}`));

/** One after another, so that an owner's report holds one connection and not the pool. */
async function readSums(
  db: Db,
  span: Span,
  [firstMonth = span.firstMonth]: string[],
) {
  const year = { ...span, firstMonth };
  const money = await sql<InMonth & Sums<typeof MONEY>>`
    select branch_id, month, ${sumsOf(MONEY)} from ${invoiceRows(year)} invoice group by 1, 2`.execute(
    db,
  );
  const heads = await sql<InMonth & Sums<typeof HEADS>>`
    select branch_id, month, count(*) filter (where not gone) as children,
      count(*) filter (where joined) as joined, count(*) filter (where gone) as "left"
    from ${pupilRows(year)} pupil group by 1, 2`.execute(db);
  const marks = await sql<InMonth & MarkCounts & { classId: string }>`
    select branch_id, month, class_ids[1] as class_id, ${sumsOf(MARKS)}
    from ${markRows({ ...span, firstMonth: shiftMonth(span.lastMonth, -1) })} mark group by 1, 2, 3`.execute(
    db,
  );
  const classes = await sql<Omit<BranchReport['classes'][number], Mark>>`
    select classes.id, branch_id, b.name as branch_name, title, weekday, start_time, capacity,
      (select count(*) from ${staying}) as seats, ${lineLength} as waiting
    from classes join branches b on b.id = branch_id
    where branch_id = any(${span.branchIds}) and ${stillMeets(span.today)}
    order by b.name, (weekday + 6) % 7, start_time, classes.id`.execute(db);
  return {
    money: money.rows,
    heads: heads.rows,
    marks: marks.rows,
    classes: classes.rows,
  };
}

export async function readBranchReport(
  context: CallerContext,
  asked: Parsed<typeof reportsApi.report>,
): Promise<BranchReport> {
  const { db } = context;
  const span = spanAsked(context, asked);
  const { lastMonth } = span;
  const months = monthsUpTo(lastMonth);
  const { money, heads, marks, classes } = await readSums(db, span, months);
  const calls = await rowsOfList(db, span, 'calls');
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'name'])
    .where('id', 'in', span.branchIds)
    .orderBy('name')
    .execute();

  const within = (month: string, branchId?: string) => (row: InMonth) =>
    row.month === month && (!branchId || row.branchId === branchId);
  const figuresIn = (month: string, branchId?: string) => ({
    month,
    ...addUp(MONEY, money.filter(within(month, branchId))),
    ...addUp(HEADS, heads.filter(within(month, branchId))),
  });
  const marksIn = (month: string, branchId?: string) =>
    addUp(MARKS, marks.filter(within(month, branchId)));
  const marksByClass = groupBy(
    marks.filter(within(lastMonth)),
    row => row.classId,
  );

  return {
    ...figuresIn(lastMonth),
    ...marksIn(lastMonth),
    ...addUp(['capacity', 'seats', 'waiting'] as const, classes),
    monthBefore: marksIn(shiftMonth(lastMonth, -1)),
    months: months.map(month => figuresIn(month)),
    branches: branches.map(branch => ({
      ...branch,
      ...figuresIn(lastMonth, branch.id),
      ...marksIn(lastMonth, branch.id),
    })),
    classes: classes.map(each => ({
      ...each,
      ...addUp(MARKS, marksByClass.get(each.id) ?? []),
    })),
    calls: calls.length,
    firstCalls: calls.slice(0, CALLS_NAMED),
  };
}
