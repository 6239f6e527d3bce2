import {
  type careApi,
  type Collector,
  found,
  hasHealthNote,
  type Parsed,
  Problem,
  SEATED,
  seoulDay,
  seoulInstant,
  shiftDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { publish, topic } from '../../db/publish';
import { transaction } from '../../db/transaction';
import { guardiansOf, notify } from '../../notices/notify';

/** A child who has no note gets a blank one, so that a phone can tell "none" from "not fetched". */
const notes = (db: Db) =>
  db
    .selectFrom('children as ch')
    .leftJoin('careNotes as n', 'n.childId', 'ch.id')
    .select([
      'ch.id as childId',
      'ch.name as childName',
      'ch.familyId',
      'n.mustBeMet',
      'n.healthConsentAt',
      'n.healthConsentBy',
      sql<string>`coalesce(n.allergies, '')`.as('allergies'),
      sql<string>`coalesce(n.conditions, '')`.as('conditions'),
      sql<Collector[]>`coalesce(n.collectors, '[]')`.as('collectors'),
      sql<boolean>`n.needs_check is true`.as('needsCheck'),
      sql<number>`coalesce(n.revision, 0)`.as('revision'),
    ])
    .where('ch.deletedAt', 'is', null);

const noteOf = async (db: Db, childId: string) =>
  found(await notes(db).where('ch.id', '=', childId).executeTakeFirst());

export async function readCareNote(
  context: CallerContext,
  { id }: { id: string },
) {
  const { db, scope } = context;
  if (scope.asStaff)
    await audit(context, db, {
      action: 'careNote.opened',
      childId: id,
      branchId: scope.branchId,
    });
  return noteOf(db, id);
}

/** A phone fetches the list all day long, so the log gets one entry a day. */
async function logDownload(
  context: CallerContext,
  branchId: string,
  count: number,
) {
  const { db, caller, clock } = context;
  const logged = await db
    .selectFrom('auditEntries')
    .select('id')
    .where('actorId', '=', caller.id)
    .where('at', '>=', seoulInstant(seoulDay(clock.now())).toISOString())
    .where('branchId', '=', branchId)
    .where('action', '=', 'careNotes.downloaded')
    .executeTakeFirst();
  if (!logged)
    await audit(context, db, {
      action: 'careNotes.downloaded',
      branchId,
      after: { count },
    });
}

export async function listCareNotes(
  context: CallerContext,
  { id, date }: Parsed<typeof careApi.ofDay>,
) {
  const today = seoulDay(context.clock.now());
  const day = date ?? today;
  // A seat given up today ends yesterday, while its child may already be on a van with no signal.
  const items = await notes(context.db)
    .where(
      sql<boolean>`ch.id = any(array(
        select e.child_id from classes c,
          lateral (select exists (select from sessions where class_id = c.id and date = ${day}) as meets offset 0) lesson,
          lateral (select child_id from enrollments where class_id = c.id and coalesce(last_day, 'infinity') >= ${shiftDay(today, -1)}
            and coalesce(last_day, 'infinity') >= first_day offset 0) e
        where c.branch_id = ${id} and (lesson.meets or exists (
            select from makeup_requests m join sessions s on s.id = m.target_session_id
            where m.child_id = e.child_id and m.status = 'approved' and s.date = ${day}))
        -- Whatever has happened to the class of a child who is on one of today's runs.
        union select rider.child_id from vans v join runs r on r.van_id = v.id,
          lateral (select child_id, state from run_riders where run_id = r.id offset 0) rider
        where v.branch_id = ${id} and r.date = ${day} and (r.date = ${today} or rider.state = 'aboard')))`,
    )
    .orderBy('ch.id')
    .execute();
  const written = items.filter(note => note.revision > 0).length;
  if (written > 0) await logDownload(context, id, written);
  return { items };
}

/** Has the phones of the staff who look after these children fetch their notes again. */
async function tellStaff(trx: Db, childIds: string[]) {
  const branches = await trx
    .selectFrom('enrollments as e')
    .innerJoin('classes as c', 'c.id', 'e.classId')
    .select('c.branchId')
    .distinct()
    .where(sql<boolean>`e.child_id = any(${childIds})`)
    .where('e.status', 'in', SEATED)
    .execute();
  await publish(
    trx,
    branches.map(({ branchId }) => topic.staff(branchId)),
    { type: 'careNotes' },
  );
}

export const saveCareNote = (
  context: CallerContext,
  {
    id,
    revision,
    allergies,
    conditions,
    mustBeMet,
    collectors,
  }: Parsed<typeof careApi.save>,
) =>
  transaction(context.db, async trx => {
    const { caller, scope, clock } = context;
    await lock(trx, { children: id });
    const before = await noteOf(trx, id);
    if ((revision ?? before.revision) !== before.revision)
      throw new Problem('care_note_changed');

    const consented = hasHealthNote({ allergies, conditions });
    const note = {
      allergies,
      conditions,
      healthConsentAt: consented
        ? (before.healthConsentAt ?? clock.now())
        : null,
      healthConsentBy: consented ? (before.healthConsentBy ?? caller.id) : null,
      mustBeMet,
      collectors: JSON.stringify(collectors),
      needsCheck: false,
      revision: before.revision + 1,
    };
    await trx
      .insertInto('careNotes')
      .values({ childId: id, ...note })
      .onConflict(stored => stored.column('childId').doUpdateSet(note))
      .execute();
    await tellStaff(trx, [id]);
    await notify(context, trx, [
      {
        to: { ...guardiansOf(before.familyId, 'care.edit'), except: caller.id },
        kind: 'care_note_saved',
        data: {
          childId: id,
          childName: before.childName,
          byStaff: scope.asStaff,
        },
      },
    ]);
    return noteOf(trx, id);
  });

/** Warns staff that these children's lists of who may collect them may be out of date. */
export async function doubtCollectors(trx: Db, childIds: string[]) {
  await sql`update care_notes set needs_check = true, revision = revision + 1
    where child_id = any(${childIds}) and collectors <> '[]'`.execute(trx);
  await tellStaff(trx, childIds);
}

const bothTexts = (column: string) => {
  const [kept, carried] = [
    sql.ref(`n.${column}`),
    sql.ref(`excluded.${column}`),
  ];
  return sql`concat_ws('; ', nullif(${kept}, ''), nullif(nullif(${carried}, ''), ${kept}))`;
};

/** For two records of one child. If both have a note, no warning of either is lost, and a list of collectors that gives way is flagged. */
export const carryCareNote = (
  trx: Db,
  fromChildId: string,
  toChildId: string,
) =>
  sql`
    with carried as (delete from care_notes where child_id = ${fromChildId} returning *)
    insert into care_notes as n
    select (jsonb_populate_record(null::care_notes, to_jsonb(carried) || jsonb_build_object('child_id', ${toChildId}::uuid))).*
    from carried
    on conflict (child_id) do update set
      allergies = ${bothTexts('allergies')}, conditions = ${bothTexts('conditions')},
      health_consent_at = coalesce(n.health_consent_at, excluded.health_consent_at),
      health_consent_by = coalesce(n.health_consent_by, excluded.health_consent_by),
      must_be_met = greatest(n.must_be_met, excluded.must_be_met),
      collectors = coalesce(nullif(n.collectors, '[]'), excluded.collectors),
      needs_check = n.needs_check or excluded.needs_check or (n.collectors <> '[]' and not n.collectors @> excluded.collectors),
      revision = n.revision + 1`.execute(trx);

export const eraseCareNote = (trx: Db, childId: string) =>
  trx.deleteFrom('careNotes').where('childId', '=', childId).execute();
