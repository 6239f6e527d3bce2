import {
  alertsOfRun,
  awaitsStop,
  type Run,
  type RunEvent,
  type RunStop,
  stopsOfRun,
} from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, LongList, Row, Stack, Text } from '../../components';
import { useFirstRows } from '../../hooks/useFirstRows';
import { useNow } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { runsText } from '../../i18n/runs';
import { isUnsent, type OwnEvent } from '../../store/runLog';
import { colors, cx, size, space } from '../../theme';
import { RiderRow } from './RiderRow';
import type { RunControls } from './runSheet';

/** The riders that a phone shows under the counters. */
const SCREENFUL = 11;

const StopBand = memo(
  ({
    name,
    time,
    next,
  }: Pick<RunStop, 'name' | 'time'> & { next: boolean }) => {
    const t = useText(runsText);
    const stop = name ?? t('noStop');
    const color = next ? 'ink' : 'white';
    return (
      <Row style={cx(styles, 'band', { next })}>
        {next && <Icon glyph={Bus} size={16} />}
        <Stack grow>
          <Text role="heading" variant="secondary" bold color={color}>
            {next ? t('nextStop', { stop }) : stop}
          </Text>
        </Stack>
        <Text variant="secondary" bold color={color}>
          {time}
        </Text>
      </Row>
    );
  },
);

interface Props extends RunControls {
  run: Run;
  own: OwnEvent[];
  locked: boolean;
  /** What stands under the last rider. */
  children: ReactNode;
}

export function RunStops({ run, own, children, ...controls }: Props) {
  const stops = stopsOfRun(run);
  const next =
    run.status === 'started' &&
    stops.find(stop => stop.riders.some(rider => awaitsStop(run, rider)));
  const unsent = new Set(
    own.filter(isUnsent).map(({ event }: { event: RunEvent }) => event.childId),
  );
  const alerts = new Map(
    alertsOfRun(run, useNow()).map(alert => [alert.rider?.childId, alert.kind]),
  );

  const { drawn, whole } = useFirstRows(
    stops.flatMap(stop => stop.riders.map(rider => ({ stop, rider }))),
    SCREENFUL,
  );

  return (
    <LongList>
      {drawn.map(({ stop, rider }) => (
        <Fragment key={rider.childId}>
          {rider === stop.riders[0] && (
            <StopBand name={stop.name} time={stop.time} next={stop === next} />
          )}
          <RiderRow
            {...rider}
            {...controls}
            direction={run.direction}
            alert={alerts.get(rider.childId)}
            unsent={unsent.has(rider.childId)}
          />
        </Fragment>
      ))}
      {whole && children}
    </LongList>
  );
}

const styles = StyleSheet.create({
  band: {
    backgroundColor: colors.ink,
    borderColor: colors.ink,
    borderTopWidth: size.border,
    borderBottomWidth: size.border,
    paddingHorizontal: space.gutter,
    paddingVertical: 5,
  },
  next: { backgroundColor: colors.orange },
});
