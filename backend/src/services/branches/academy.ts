import {
  ACADEMY_DETAILS,
  type academyApi,
  type Parsed,
  Problem,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';

const storedRevision = sql<string>`md5(academy::text)`;
const DETAILS = [...ACADEMY_DETAILS, storedRevision.as('revision')] as const;

export const readAcademy = ({ db }: Context) =>
  db.selectFrom('academy').select(DETAILS).executeTakeFirstOrThrow();

export async function editAcademy(
  { db }: Context,
  { revision, ...details }: Parsed<typeof academyApi.editDetails>,
) {
  const saved = await db
    .updateTable('academy')
    .set(details)
    .where(storedRevision, '=', revision || storedRevision)
    .returning(DETAILS)
    .executeTakeFirst();
  if (!saved) throw new Problem('edited_meanwhile');
  return saved;
}
