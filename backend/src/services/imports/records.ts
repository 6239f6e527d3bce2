import {
  after,
  DAY,
  found,
  type ImportChoices,
  type ImportDraft,
  type ImportMade,
  type ImportSummary,
  type Leftover,
  Problem,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';

/** How long the rows of a file are kept: for a preview, or to download those that were left out. */
const ROWS_KEPT_MS = DAY;
const MOST_OPEN_PREVIEWS = 20;
const IMPORTS_LISTED = 10;

export interface OpenImport {
  id: string;
  branchId: string;
  billFrom: string;
  draft: ImportDraft;
  choices: ImportChoices;
}

const columnsOf = ({ classes, ...choices }: ImportChoices) => ({
  classChoices: JSON.stringify(classes),
  choices: JSON.stringify(choices),
});

const theImport = (trx: Db, id: string) =>
  trx.updateTable('imports').where('id', '=', id);

export async function openImport(db: Db, id: string): Promise<OpenImport> {
  const { draft, choices, classChoices, committedAt, ...rest } = found(
    await db
      .selectFrom('imports')
      .select([
        'id',
        'branchId',
        'billFrom',
        'draft',
        'choices',
        'classChoices',
        'committedAt',
      ])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  if (committedAt) throw new Problem('import_committed');
  if (!draft || !choices) throw new Problem('import_expired');
  return { ...rest, draft, choices: { ...choices, classes: classChoices } };
}

/** Those of the preview that a new one replaces, or else only what the last import's class names stood for. */
export async function choicesToStartFrom(
  db: Db,
  branchId: string,
  replaces?: string,
): Promise<ImportChoices> {
  const earlier = await db
    .selectFrom('imports')
    .select(['choices', 'classChoices'])
    .where('branchId', '=', branchId)
    .where(
      replaces
        ? sql<boolean>`id = ${replaces}`
        : sql<boolean>`committed_at is not null and undone_at is null`,
    )
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    mends: {},
    sameFamily: {},
    gradeFromBirth: false,
    numberFromAbove: false,
    seenProblems: [],
    ...earlier?.choices,
    classes: earlier?.classChoices ?? [],
  };
}

const forgetRows = (db: Db, condition: RawBuilder<unknown>) =>
  sql`update imports set draft = null, choices = null, leftovers = null, phones = null
    where phones is not null and ${condition}`.execute(db);

export async function storeImport(
  { caller, clock }: CallerContext,
  trx: Db,
  { draft, choices, ...rest }: OpenImport,
  phones: string[],
) {
  await trx
    .insertInto('imports')
    .values({
      ...rest,
      ...columnsOf(choices),
      draft: JSON.stringify(draft),
      phones,
      createdBy: caller.id,
      createdAt: clock.now(),
    })
    .execute();
  await forgetRows(
    trx,
    sql`id in (select id from imports where branch_id = ${rest.branchId} and draft is not null
      order by number desc offset ${MOST_OPEN_PREVIEWS})`,
  );
}

export const storeChoices = (
  trx: Db,
  { id, choices }: OpenImport,
  phones: string[],
) =>
  theImport(trx, id)
    .set({ phones, ...columnsOf(choices) })
    .execute();

export const markCommitted = (
  trx: Db,
  { id, billFrom }: Pick<OpenImport, 'id' | 'billFrom'>,
  made: ImportMade,
  leftovers: Leftover[],
  now: Date,
) =>
  theImport(trx, id)
    .set({
      billFrom,
      committedAt: now,
      made: JSON.stringify(made),
      leftovers: JSON.stringify(leftovers),
      draft: null,
      choices: null,
    })
    .execute();

export const markUndone = (trx: Db, id: string, now: Date) =>
  theImport(trx, id)
    .set({ undoneAt: now, leftovers: null, phones: null })
    .execute();

export const outcomeOfImport = async (db: Db, id: string) =>
  found(
    await db
      .selectFrom('imports')
      .select(['branchId', 'made', 'leftovers', 'createdAt', 'undoneAt'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );

export async function listImports(
  { db, caller }: CallerContext,
  { id }: { id: string },
) {
  const { rows } = await sql<ImportSummary>`
    select id, bill_from, committed_at, undone_at is not null as undone, families, children, enrollments,
      coalesce(json_array_length(leftovers), 0) as problems
    from imports where branch_id = ${id} and children + enrollments > 0
    order by committed_at desc, number desc limit ${sql.lit(IMPORTS_LISTED)}`.execute(
    db,
  );
  const latest = await db
    .selectFrom('imports')
    .select(['id', 'createdAt', sql<boolean>`draft is not null`.as('open')])
    .where('branchId', '=', id)
    .where('createdBy', '=', caller.id)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { items: rows, unfinished: latest?.open ? latest : null };
}

export async function forgetOldImportRows({ db, clock }: Context) {
  await forgetRows(db, sql`created_at < ${after(clock.now(), -ROWS_KEPT_MS)}`);
}

/** Call it before the account is erased. A preview that names its number has to be made again. */
export const forgetImportRowsOf = (trx: Db, parentId: string) =>
  forgetRows(
    trx,
    sql`(select phone from parents where id = ${parentId}) = any(phones)`,
  );
