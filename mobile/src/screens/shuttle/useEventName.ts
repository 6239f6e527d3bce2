import type { Run, RunEvent } from '@hoopbell/domain';
import { useText } from '../../i18n';
import { runsText } from '../../i18n/runs';

/** Names what an event records, for Undo. */
export function useEventName({ direction }: Run) {
  const t = useText(runsText);
  const keys = {
    started: 'start',
    no_show: `noShow_${direction}`,
    boarded: 'boarded',
    not_met: 'notMet',
    got_off: 'got_off',
    returned: 'returned',
    finished: 'finishNow',
    undone: 'undo',
  } as const;
  return ({ type }: RunEvent) => t(keys[type]);
}
