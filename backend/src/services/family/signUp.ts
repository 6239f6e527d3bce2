import {
  birthDateFaults,
  type familyApi,
  type Parsed,
  Problem,
  schoolYearOf,
  seoulDay,
  seoulMonth,
  TERMS_VERSION,
} from '@hoopbell/domain';
import type { RequestContext } from '../../context';
import { onViolation, transaction } from '../../db/transaction';
import { SIGN_UPS_FROM_ADDRESS } from '../auth/limits';
import { assertUncommon, hashPassword } from '../auth/passwords';
import { admit } from '../auth/tokens';
import { networkOf, spend } from '../throttle';
import { refuseUnknownBranch } from './branches';

export async function signUp(
  context: RequestContext,
  { parent, children, branchId, deviceName }: Parsed<typeof familyApi.signUp>,
) {
  const now = context.clock.now();
  const { name, phone, email, birthDate, password } = parent;
  const fields = birthDateFaults({ parent, children }, seoulDay(now));
  const [fault] = Object.values(fields);
  if (fault) throw new Problem(fault, { fields });
  assertUncommon(password, 'parent.password');
  await spend(context, SIGN_UPS_FROM_ADDRESS, networkOf(context.address));
  const passwordHash = await hashPassword(password);

  return transaction(context.db, async trx => {
    const { id: parentId } = await trx
      .insertInto('parents')
      .values({
        name,
        phone,
        email,
        birthDate,
        passwordHash,
        language: context.language,
        currentBranchId: branchId,
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(
        onViolation(
          'one_account_per_phone',
          Problem.at('parent.phone', 'phone_taken'),
        ),
      )
      .catch(refuseUnknownBranch);
    const schoolYear = schoolYearOf(seoulMonth(now));
    await trx
      .insertInto('children')
      .values(children.map(child => ({ ...child, parentId, schoolYear })))
      .execute();
    await trx
      .insertInto('consents')
      .values(
        (['terms', 'guardian'] as const).map(kind => ({
          parentId,
          kind,
          version: TERMS_VERSION,
          givenAt: now,
        })),
      )
      .execute();
    return admit(context, trx, parentId, deviceName);
  });
}
