import {
  isLongBefore,
  needsMoreSeats,
  passengersOf,
  ridersAtOldTimes,
  type Run,
  seoulDay,
  timesOfRun,
} from '@hoopbell/domain';
import { Callout } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { runsText } from '../../i18n/runs';

/** What the crew must know of the run as a whole. */
export function RunCallOuts({ run }: { run: Run }) {
  const t = useText(runsText);
  const now = useNow();
  const ahead = run.date > seoulDay(now);
  return (
    <>
      {ahead && <Callout tone="info" text={t('laterDay')} />}
      {!ahead && isLongBefore(run, now) && (
        <Callout
          tone="warning"
          text={t('notYetDue', { time: timesOfRun(run).first })}
        />
      )}
      {run.reopened && <Callout tone="danger" text={t('reopened')} />}
      {needsMoreSeats(run) && (
        <Callout
          tone="warning"
          text={t('overSeats', {
            van: run.vanName,
            riders: passengersOf(run).length,
            seats: run.seats,
          })}
        />
      )}
      {ridersAtOldTimes(run).length > 0 && (
        <Callout tone="warning" text={t('oldTimes')} />
      )}
    </>
  );
}
