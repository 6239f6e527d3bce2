import {
  ridersIn,
  type Run,
  type RunDay,
  stillUnplaced,
} from '@hoopbell/domain';
import { StyleSheet } from 'react-native';
import { Counter, Row, Stack } from '../../components';
import { frameLate } from '../../components/frameLate';
import { useText } from '../../i18n';
import { runsText } from '../../i18n/runs';
import type { OwnEvent } from '../../store/runLog';
import { space } from '../../theme';
import { RefusedEvents } from './RefusedEvents';
import { RunCallOuts } from './RunCallOuts';
import { Unplaced } from './Unplaced';
import { useOwnRuns } from './useRun';

function RunCounters({ run }: { run: Run }) {
  const t = useText(runsText);
  const waiting = ridersIn(run, 'waiting').length;
  return (
    <Row gap={6} align="stretch">
      {waiting > 0 && (
        <Counter tone="info" label={t('waiting')} count={waiting} />
      )}
      <Counter
        tone="warning"
        label={t('aboard')}
        count={ridersIn(run, 'aboard').length}
      />
      <Counter
        tone="success"
        label={t('got_off')}
        count={ridersIn(run, 'got_off', 'returned').length}
      />
      <Counter
        tone="neutral"
        label={t('not_riding')}
        count={ridersIn(run, 'not_riding', 'no_show').length}
      />
    </Row>
  );
}

/** The children with no stop whom this run could take. */
function UnplacedFor({ run, day }: { run: Run; day: RunDay }) {
  const pupils = stillUnplaced(day, useOwnRuns(day, run.date)).filter(
    child =>
      run.status !== 'finished' &&
      run.classTime ===
        (run.direction === 'home' ? child.endTime : child.startTime) &&
      run.riders.every(rider => rider.childId !== child.childId),
  );
  return <Unplaced date={run.date} pupils={pupils} />;
}

interface Props {
  run: Run;
  own: OwnEvent[];
  day: RunDay | undefined;
}

/** What stands above the riders. A tapped row does not wait for it. */
export const RunSummary = frameLate(({ run, own, day }: Props) => (
  <Stack gap={space.chip} style={styles.summary}>
    <RunCounters run={run} />
    <RunCallOuts run={run} />
    <RefusedEvents runId={run.id} own={own} />
    {day?.unplaced[0] && <UnplacedFor run={run} day={day} />}
  </Stack>
));

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
});
