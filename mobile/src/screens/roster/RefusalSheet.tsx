import {
  clashesSchema,
  departedSchema,
  makeupsAtStakeSchema,
} from '@hoopbell/domain';
import { ClashSheet } from './ClashSheet';
import { DepartedSheet } from './DepartedSheet';
import { MakeupWarning } from './MakeupWarning';
import type { RosterSave } from './useRosterSave';

/** Puts the question that a refused save raises, and saves again with the answer. */
export function RefusalSheet({
  sessionId,
  save: { error, consent, run, reset },
}: {
  sessionId: string;
  save: RosterSave;
}) {
  switch (error?.code) {
    case 'roster_clash':
      return (
        <ClashSheet
          sessionId={sessionId}
          clashes={clashesSchema.parse(error.details)}
          onSettled={() => run(consent)}
          onClose={reset}
        />
      );
    case 'left_roster': {
      const departed = departedSchema.parse(error.details);
      const leftOut = [...consent.leftOut, ...departed];
      return (
        <DepartedSheet
          sessionId={sessionId}
          departed={departed}
          onDropped={() => run({ ...consent, leftOut })}
          onClose={reset}
        />
      );
    }
    case 'makeup_at_stake': {
      const makeups = makeupsAtStakeSchema.parse(error.details);
      const withdrawMakeups = [
        ...consent.withdrawMakeups,
        ...makeups.map(makeup => makeup.id),
      ];
      return (
        <MakeupWarning
          makeups={makeups}
          onConfirm={() => run({ ...consent, withdrawMakeups })}
          onClose={reset}
        />
      );
    }
    default:
      return null;
  }
}
