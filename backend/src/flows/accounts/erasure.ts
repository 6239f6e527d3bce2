import { eraseAccountFromAudit } from '../../audit/forget';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import {
  eraseGuardianName,
  eraseReasonsAbout,
  forgetNoticesTo,
} from '../../notices/prune';
import { eraseNoticeSettings } from '../../notices/settings';
import { eraseAbsenceNotices } from '../../services/absences/records';
import {
  dropLostDays,
  releaseLostPlaces,
} from '../../services/attendance/lostDays';
import { eraseAccount } from '../../services/auth/records';
import { eraseCareNote } from '../../services/care/notes';
import { eraseGuardianFromDeposits } from '../../services/deposits/forgetting';
import { eraseChangeRequests } from '../../services/enrollment/changeRequests';
import { dropFromAllLines } from '../../services/enrollment/waitlist';
import { unlistChild } from '../../services/families/listings';
import {
  leaveFamilies,
  markChildDeleted,
} from '../../services/families/records';
import { forgetImportRowsOf } from '../../services/imports/records';
import { revokeInvitations } from '../../services/invitations/records';
import { withdrawMakeupsOf } from '../../services/makeups/release';
import { eraseMemberFromNews } from '../../services/news/membership';
import { eraseRidesOf } from '../../services/shuttle/erasure';
import { endDuties } from '../../services/staff/duties';
import { eraseCardLabels } from '../../services/tuition/erasure';

export async function retireChild(context: Context, trx: Db, childId: string) {
  const now = context.clock.now();
  await withdrawMakeupsOf(context, trx, childId);
  await releaseLostPlaces(trx, childId, now);
  await dropFromAllLines(trx, [childId]);
  await eraseChangeRequests(trx, childId);
  await eraseReasonsAbout(trx, childId);
  await eraseCareNote(trx, childId);
  await eraseAbsenceNotices(trx, childId);
  await eraseRidesOf(trx, childId);
  await dropLostDays(trx, sql`child_id = ${childId}`);
  await unlistChild(trx, childId, now);
  await markChildDeleted(trx, childId, now);
}

export async function erasePersonalData(
  context: Context,
  trx: Db,
  parentId: string,
) {
  await eraseMemberFromNews(context, trx, parentId);
  await eraseCardLabels(trx, parentId);
  await forgetNoticesTo(trx, parentId);
  await eraseNoticeSettings(trx, parentId);
  await forgetImportRowsOf(trx, parentId);
  await eraseGuardianName(trx, parentId);
  await eraseGuardianFromDeposits(trx, parentId);
  await revokeInvitations(trx, { invitedBy: parentId });
  await endDuties(context, trx, parentId);
  await leaveFamilies(trx, parentId);
  await eraseAccountFromAudit(trx, parentId);
  await eraseAccount(trx, parentId, context.clock.now());
}
