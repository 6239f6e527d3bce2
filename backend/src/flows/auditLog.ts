import {
  AUDIT_ACTIONS,
  type auditApi,
  formats,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  seoulInstant,
  shiftDay,
  tuitionWords,
  wordAuditEntry,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../context';
import type { Db } from '../db/connect';
import { idsOf } from '../db/ids';
import { shortlist } from '../db/shortlist';
import { advanceOn } from '../services/tuition/invoices';

const lookUp = (column: string, table: string, id: string) =>
  sql<
    string | null
  >`(select ${sql.ref(column)} from ${sql.table(table)} where id = ${sql.ref(`entry.${id}`)})`;

async function mentions(db: Db, name: string) {
  const few = await shortlist(db, name);
  const { rows } = await sql<{ id: string }>`
    select id from (
      select id, name from parents union all select id, name from children union all select id, name from family_contacts) people
    where ${few ? sql`id = any(${[...few.ids, ...few.familyIds]})` : sql`true`} and strpos(lower(name), lower(${name})) > 0`.execute(
    db,
  );
  const named = sql`any(${idsOf(rows)})`;
  return sql<boolean>`(actor_id = ${named} or parent_id = ${named} or child_id = ${named} or family_id = ${named})`;
}

export async function readAuditLog(
  { db, language }: CallerContext,
  { id, topic, actorId, q, lastDay, cursor }: Parsed<typeof auditApi.list>,
) {
  const actions = Object.entries(AUDIT_ACTIONS).flatMap(([action, [its]]) =>
    its === topic ? action : [],
  );
  const filters = [
    topic && sql<boolean>`action = any(${actions})`,
    actorId && sql<boolean>`actor_id = ${actorId}`,
    q && (await mentions(db, q)),
    lastDay && sql<boolean>`at < ${seoulInstant(shiftDay(lastDay, 1))}`,
    cursor &&
      sql<boolean>`(at, id) < (select at, id from audit_entries where id = ${cursor})`,
  ];
  const rows = await db
    .selectFrom('auditEntries as entry')
    .selectAll()
    .select([
      lookUp('name', 'parents', 'actorId').as('actorName'),
      lookUp('name', 'parents', 'parentId').as('accountName'),
      lookUp('name', 'familyContacts', 'familyId').as('familyName'),
      lookUp('name', 'children', 'childId').as('childName'),
      lookUp('title', 'classes', 'classId').as('classTitle'),
      lookUp('month', 'invoices', 'invoiceId').as('month'),
      advanceOn(sql.ref('entry.invoiceId')).as('paidAheadFor'),
    ])
    .where('branchId', '=', id)
    .where(eb => eb.and(filters.flatMap(filter => filter || [])))
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  const familyOf = (name: string) =>
    language === 'ko' ? `${name} 님 가족` : `Family of ${name}`;
  return pageOf(
    rows.map(row => ({
      ...row,
      ...wordAuditEntry(row, language),
      subject: [
        row.accountName,
        ...(row.paidAheadFor
          ? [row.paidAheadFor, tuitionWords(language)('paidAhead')]
          : [
              row.childName ?? (row.familyName && familyOf(row.familyName)),
              row.classTitle,
              row.month && formats[language].monthYear(row.month),
            ]),
      ]
        .filter(Boolean)
        .join(' · '),
    })),
  );
}
