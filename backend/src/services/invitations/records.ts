import {
  after,
  type Duty,
  found,
  type GuardianKind,
  INVITATION_ALPHABET,
  INVITATION_LENGTH,
  INVITATION_LIFE_MS,
  type MadeInvitation,
  readInvitationCode,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { keyedHash } from '../../hashes';
import { linkTo } from '../../links';

type Reader = Pick<Context, 'db' | 'clock'>;

export type NewInvitation = { phone: string; branchId: string } & (
  { familyId: string; access: GuardianKind } | { duty: Duty }
);

/** A family's invitations, or those to a branch's staff. */
type Target = { familyId: string } | { branchId: string };

const into = (target: Target) =>
  'familyId' in target
    ? sql<boolean>`invitations.family_id = ${target.familyId}`
    : sql<boolean>`invitations.branch_id = ${target.branchId} and duty is not null`;

export const hashOfCode = (context: Context, code: string) =>
  keyedHash(context, 'invitation', code);

/** Follows from the invitation's random id and the server's secret, so a repeated request can be told it again. */
function codeOf(context: Context, id: string) {
  const bytes = Buffer.from(
    keyedHash(context, 'invitation code', id),
    'base64url',
  );
  const characters = [...bytes.subarray(0, INVITATION_LENGTH)].map(
    byte => INVITATION_ALPHABET[byte % INVITATION_ALPHABET.length],
  );
  return found(readInvitationCode(characters.join('')));
}

export const unexpired = ({ db, clock }: Reader) =>
  db
    .selectFrom('invitations')
    .innerJoin('branches', 'branches.id', 'invitations.branchId')
    .select([
      'invitations.id',
      'invitations.phone',
      'invitations.branchId',
      'branches.name as branchName',
      'familyId',
      'access',
      'duty',
      'expiresAt',
      'invitedBy as inviterId',
    ])
    .where('expiresAt', '>', clock.now().toISOString());

export const openInvitations = (reader: Reader, target: Target) =>
  unexpired(reader).where(into(target)).orderBy('expiresAt').execute();

/** For whoever made these invitations: each with its code and link, in the order of `ids`. */
export async function madeInvitations(
  context: Context,
  ids: string[],
): Promise<MadeInvitation[]> {
  const stored = await unexpired(context)
    .where(sql<boolean>`invitations.id = any(${ids})`)
    .execute();
  const byId = new Map(stored.map(each => [each.id, each]));
  return ids.map(id => {
    const code = codeOf(context, id);
    return {
      ...found(byId.get(id)),
      code,
      url: linkTo(context, 'Invitation', { code }),
    };
  });
}

/** Each replaces an open invitation to the same number. */
export async function issueInvitations(
  context: CallerContext,
  trx: Db,
  wanted: NewInvitation[],
): Promise<MadeInvitation[]> {
  const { caller, clock } = context;
  const rows = wanted.map(each => {
    const id = randomUUID();
    return { ...each, id, codeHash: hashOfCode(context, codeOf(context, id)) };
  });
  await sql`
    insert into invitations (id, code_hash, phone, branch_id, family_id, access, duty, invited_by, expires_at)
    select *, ${caller.id}, ${after(clock.now(), INVITATION_LIFE_MS)}
    from jsonb_to_recordset(${JSON.stringify(rows)}) as wanted(
      id uuid, "codeHash" text, phone text, "branchId" uuid, "familyId" uuid, access text, duty text)
    on conflict (phone, coalesce(family_id, branch_id)) do update
    set (id, code_hash, branch_id, access, duty, invited_by, expires_at) = (excluded.id, excluded.code_hash,
      excluded.branch_id, excluded.access, excluded.duty, excluded.invited_by, excluded.expires_at)`.execute(
    trx,
  );

  return madeInvitations({ ...context, db: trx }, idsOf(rows));
}

/** Revokes the invitations that have all of these values. A `branchId` takes in those that its desk sent to families. */
export const revokeInvitations = (
  trx: Db,
  which: ({ id: string } | { familyId: string } | { invitedBy: string }) & {
    branchId?: string;
    invitedBy?: string;
    phone?: string;
  },
) =>
  trx
    .deleteFrom('invitations')
    .where(eb => eb.and(which))
    .$if('branchId' in which, query =>
      query.where(sql<boolean>`not exists (
        select from guardians where family_id = invitations.family_id and parent_id = invited_by)`),
    )
    .execute();

export async function forgetExpiredInvitations({ db, clock }: Context) {
  await db
    .deleteFrom('invitations')
    .where('expiresAt', '<=', clock.now().toISOString())
    .execute();
}
