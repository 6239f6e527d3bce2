import { field } from '@hoopbell/domain';
import * as z from 'zod';
import { audit } from '../audit/audit';
import { accountAtDesk, ownBranches } from '../flows/recovery/belonging';
import { confirmedDestinationsOf } from '../notices/channels';
import { notify } from '../notices/notify';
import { StartupError } from '../settings';
import { command } from './command';
import { record } from './history';
import { accountOption, lockedAccount } from './lookUp';
import { withPasswordCode } from './passwordCode';

export const attachEmail = command(
  'Give a locked-out account an e-mail, and send it a code',
  {
    account: accountOption,
    email: field.email.describe('The address that its owner gave you'),
    reason: field.line(200).describe('How you checked who they are; recorded'),
    replace: z
      .boolean()
      .optional()
      .describe('Go on although it has a confirmed number or e-mail'),
  },
  async (context, { account: identifier, email, reason, replace }) => {
    await withPasswordCode(context, email, async trx => {
      const account = await lockedAccount(trx, identifier);
      const former = confirmedDestinationsOf(context, account).filter(
        ({ sentTo }) => sentTo !== email,
      );
      if (former[0] && !replace) {
        throw new StartupError(
          `${account.name} can already get a code at ${former[0].sentTo}; add --replace if that is lost.`,
        );
      }
      const news = {
        kind: 'recovery_email_attached',
        data: { at: context.clock.now().toISOString() },
      } as const;
      await record(context, trx, { parentId: account.id, reason });
      await audit(
        context,
        trx,
        ownBranches(await accountAtDesk(trx, account.id)).map(branchId => ({
          action: 'account.recovered',
          branchId,
          parentId: account.id,
          reason,
        })),
      );
      await notify(context, trx, [{ ...news, to: { parentId: account.id } }]);
      return { account, news, warn: former };
    });
    return `Attached ${email} to ${identifier}, and sent it a code.`;
  },
);
