import {
  PAGE_SIZE,
  pageOf,
  type Parsed,
  type ReportList,
  type ReportRow,
  type reportsApi,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { owed } from '../../services/tuition/balances';
import { callRows } from './calls';
import {
  invoiceRows,
  markRows,
  pupilRows,
  seatRows,
  seatStanding,
  type Span,
  spanAsked,
  waitingRows,
} from './sources';

type Sql = RawBuilder<unknown>;

const invoicesWith = (figure: string) => (span: Span) =>
  sql`(select * from ${invoiceRows(span)} invoice where ${sql.ref(figure)} > 0)`;

const pupilsWho = (condition: Sql, day: Sql) => (span: Span) => sql`(
  select branch_id, child_id, ${day} as day, seats.*
  from ${pupilRows(span)} pupil, lateral (
    select array_agg(e.class_id) as class_ids, min(${seatStanding(span.lastMonth)}) as standing
    from enrollments e where e.id = any(enrollment_ids)) seats
  where ${condition})`;

const SOURCES: Record<ReportList, (span: Span) => Sql> = {
  billed: invoicesWith('billed'),
  collected: invoicesWith('collected'),
  refunded: invoicesWith('refunded'),
  owed: invoicesWith('owed'),
  children: pupilsWho(sql`not gone`, sql`first_day`),
  joined: pupilsWho(sql`joined`, sql`first_day`),
  left: pupilsWho(sql`gone`, sql`last_day`),
  attendance: markRows,
  seats: seatRows,
  waiting: waitingRows,
  calls: callRows,
};

/** What a list is ordered by before the child's name. */
const ORDERS: Partial<Record<ReportList, Sql>> = {
  joined: sql`listed.day desc`,
  left: sql`listed.day desc`,
  attendance: sql`present::float / (present + absent + excused)`,
  waiting: sql`b.name, class_ids, listed.position`,
  calls: sql`absent_running::int + (unpaid_months > 0)::int + (leaves_on is not null)::int desc`,
};

/** A deleted child is known only to a branch that the family still owes. */
const stillKnown = sql`(ch.deleted_at is null or exists (
  select from enrollments e join classes c on c.id = e.class_id join invoices i on i.enrollment_id = e.id
  where e.child_id = ch.id and c.branch_id = listed.branch_id and ${owed} offset 0))`;

interface Part {
  classId?: string;
  skip?: number;
  limit?: number;
}

export async function rowsOfList(
  db: Db,
  span: Span,
  list: ReportList,
  { classId, skip = 0, limit }: Part = {},
): Promise<ReportRow[]> {
  const { rows } = await sql<ReportRow>`
    select page.*, p.name as guardian_name, coalesce(p.phone, p.debt_phone) as phone,
      (select coalesce(json_agg(json_build_object('id', id, 'title', title, 'weekday', weekday, 'startTime', to_char(start_time, 'HH24:MI'))
         order by (weekday + 6) % 7, start_time), '[]') from classes where id = any(class_ids)) as classes
    from (
      select listed.*, b.name as branch_name, coalesce(ch.name, '') as name, ch.family_id,
        row_number() over (order by ${ORDERS[list] ?? sql`b.name`}, lower(ch.name) collate "C", listed) as id
      from ${SOURCES[list](span)} listed
      join branches b on b.id = listed.branch_id
      left join lateral (select name, family_id from children ch where id = listed.child_id and ${stillKnown} offset 0) ch on true
      where ${classId ? sql`${classId} = any(class_ids)` : sql`true`}
      order by id limit ${limit ?? null} offset ${skip}) page
    left join lateral (select * from family_contacts where id = page.family_id offset 0) p on true
    order by page.id`.execute(db);
  return rows;
}

export const listReportRows = async (
  context: CallerContext,
  { list, classId, cursor, ...asked }: Parsed<typeof reportsApi.rows>,
) =>
  pageOf(
    await rowsOfList(context.db, spanAsked(context, asked), list, {
      classId,
      skip: Number(cursor ?? 0),
      limit: PAGE_SIZE + 1,
    }),
  );
