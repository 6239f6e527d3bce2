import {
  everybodyAtGym,
  ridersIn,
  type Run,
  type RunEvent,
  seoulTime,
  standingEvents,
} from '@hoopbell/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ComponentProps, memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Footer,
  IconButton,
  LiveText,
  Row,
  useToast,
} from '../../components';
import { frameLate } from '../../components/frameLate';
import { TapShield } from '../../components/TapShield';
import { useText } from '../../i18n';
import { runsText } from '../../i18n/runs';
import { isUnsent, type OwnEvent } from '../../store/runLog';
import type { RunControls } from './runSheet';
import { useEventName } from './useEventName';
import { undoing } from './useRun';

interface Props extends RunControls {
  run: Run;
  own: OwnEvent[];
}

/** The events of this phone's latest tap that still stands. */
function lastTapOf(run: Run, own: OwnEvent[]) {
  const ids = new Set(own.map(({ event }) => event.id));
  const standing = standingEvents(run.events).filter(({ id }) => ids.has(id));
  return standing.filter(({ at }) => at === standing.at(-1)?.at);
}

/** What keeps a run from finishing, in words; null if nothing does. */
export function useFinishBar(run: Run) {
  const t = useText(runsText);
  const waiting = ridersIn(run, 'waiting').length;
  const aboard = ridersIn(run, 'aboard').length;
  if (waiting > 0) return t('stillWaiting', { count: waiting });
  return aboard > 0 ? t('stillAboard', { count: aboard }) : null;
}

const RunStatus = frameLate(({ run, own }: Pick<Props, 'run' | 'own'>) => {
  const t = useText(runsText);
  const bar = useFinishBar(run);
  const unsent = own.filter(isUnsent).length;
  return (
    <Row style={styles.status}>
      <LiveText
        variant="secondary"
        center
        bold={run.status === 'finished'}
        color={run.finishedAt ? 'success' : 'muted'}
      >
        {run.finishedAt
          ? t('finishedAt', { time: seoulTime(run.finishedAt) })
          : (bar ?? t('accountedFor'))}
      </LiveText>
      {unsent > 0 && (
        <Badge
          fill="yellow"
          icon={CloudOff}
          label={t('unsentCount', { count: unsent })}
        />
      )}
    </Row>
  );
});

export const RunFooter = memo(({ run, own, record, onOpen }: Props) => {
  const t = useText(runsText);
  const toast = useToast();
  const eventName = useEventName(run);
  const bar = useFinishBar(run);
  const lastTap = lastTapOf(run, own);
  const [last] = lastTap;
  const undos = own.filter(({ event }) => event.type === 'undone').length;
  const home = run.direction === 'home';

  function mainAction(): ComponentProps<typeof Button> {
    if (run.status === 'finished')
      return {
        kind: 'secondary',
        label: t('reopen'),
        onPress: () =>
          record(
            undoing(
              standingEvents(run.events).filter(
                ({ type }) => type === 'finished',
              ),
            ),
          ),
      };
    if (!run.startedAt)
      return {
        main: true,
        label: t('start'),
        onPress: () => onOpen({ kind: 'start' }),
      };
    // Once a child has got off on the way home, the van has left the gym.
    const everybody =
      home && ridersIn(run, 'got_off', 'returned').length > 0
        ? []
        : everybodyAtGym(run);
    if (everybody.length > 0)
      return {
        kind:
          home || ridersIn(run, 'waiting').length === 0
            ? 'accent'
            : 'secondary',
        label: `${t(`all_${run.direction}`)} (${everybody.length})`,
        onPress: () =>
          record(
            everybody.map(({ childId }) => ({
              type: home ? 'boarded' : 'got_off',
              childId,
            })),
          ),
      };
    return {
      main: true,
      label: t('finish'),
      disabled: bar !== null,
      onPress: () => onOpen({ kind: 'finish' }),
    };
  }

  function undo(event: RunEvent) {
    const rider =
      lastTap.length === 1 &&
      run.riders.find(({ childId }) => childId === event.childId);
    record(undoing(lastTap));
    toast(
      t('undone', {
        what: [rider && rider.name, eventName(event)]
          .filter(Boolean)
          .join(' · '),
      }),
    );
  }

  return (
    <Footer>
      <RunStatus run={run} own={own} />
      <Row gap={10} align="stretch">
        {last && (
          <IconButton
            icon={Undo2}
            label={t('undo')}
            onPress={() => undo(last)}
          />
        )}
        <Button flex={1} {...mainAction()} />
        {/* The sheets that start and finish a run have their button just here, and a second Undo would take back another child. */}
        <TapShield key={`${run.startedAt} ${run.finishedAt} ${undos}`} />
      </Row>
    </Footer>
  );
});

const styles = StyleSheet.create({
  status: { justifyContent: 'center', minHeight: 23 },
});
