import { seoulDay, seoulTime } from '@hoopbell/domain';
import type { Db } from '../db/connect';
import { systemUserName } from '../systemUser';
import { command, type OperatorContext } from './command';

const ACTIONS_SHOWN = 100;

/** Keeps a trace of the command, in the transaction that carries it out. */
export const record = (
  context: OperatorContext,
  trx: Db,
  about: { parentId?: string; branchId?: string; reason?: string },
) =>
  trx
    .insertInto('operatorActions')
    .values({
      ...about,
      command: context.command,
      doneBy:
        process.env.SUDO_USER ||
        systemUserName() ||
        `uid ${process.getuid?.()}`,
      doneAt: context.clock.now(),
    })
    .execute();

export const showHistory = command(
  `Show the last ${ACTIONS_SHOWN} changes made here, in Seoul time`,
  {},
  async ({ db }) => {
    const actions = await db
      .selectFrom('operatorActions as action')
      .leftJoin('parents', 'parents.id', 'action.parentId')
      .leftJoin('branches', 'branches.id', 'action.branchId')
      .selectAll('action')
      .select(['parents.phone', 'branches.name as branch'])
      .orderBy('action.id', 'desc')
      .limit(ACTIONS_SHOWN)
      .execute();
    const lines = actions.map(action =>
      [
        `${seoulDay(action.doneAt)} ${seoulTime(action.doneAt)}`,
        action.doneBy,
        action.command,
        action.phone,
        action.branch,
        action.reason,
      ]
        .filter(Boolean)
        .join('  '),
    );
    return lines.reverse().join('\n') || 'Nothing has been changed yet.';
  },
);
