import {
  classesOfRun,
  type Run,
  type RunDay,
  runName,
  seoulTime,
  timesOfRun,
} from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Read } from '../../api/useRead';
import {
  Button,
  EmptyState,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Stack,
} from '../../components';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useToday } from '../../hooks/useNow';
import { useFormats, useLanguage, useText } from '../../i18n';
import { runsText } from '../../i18n/runs';
import type { ScreenProps } from '../../navigation/routes';
import type { OwnEvent } from '../../store/runLog';
import { space } from '../../theme';
import { CareNotes } from '../care/CareNotes';
import { RunFooter } from './RunFooter';
import type { RunSheet } from './runSheet';
import { RunSheets } from './RunSheets';
import { RunStops } from './RunStops';
import { RunSummary } from './RunSummary';
import { useRecorder, useRun, useRunDay } from './useRun';

function useRunHeader(run: Run) {
  const t = useText(runsText);
  const f = useFormats();
  const when = run.startedAt
    ? t('leftAt', { time: seoulTime(run.startedAt) })
    : t('dueAt', { time: timesOfRun(run).first });
  return {
    title: runName(run, useLanguage()),
    subtitle: [
      run.date !== useToday() && f.day(run.date),
      when,
      classesOfRun(run).join(', '),
    ]
      .filter(Boolean)
      .join(' · '),
  };
}

function OpenRun({
  run,
  own,
  day,
}: {
  run: Run;
  own: OwnEvent[];
  day: Read<RunDay>;
}) {
  const t = useText(runsText);
  const record = useRecorder(run);
  const [sheet, setSheet] = useState<RunSheet>();
  const ahead = run.date > useToday();
  useKeepAwake();

  return (
    <Screen
      bare
      {...useRunHeader(run)}
      read={day}
      footer={
        !ahead && (
          <RunFooter run={run} own={own} record={record} onOpen={setSheet} />
        )
      }
    >
      <ScrollView tabIndex={0}>
        <RunSummary run={run} own={own} day={day.data} />
        <RunStops
          run={run}
          own={own}
          locked={ahead}
          record={record}
          onOpen={setSheet}
        >
          {!ahead && (
            <Stack gap={space.chip} style={styles.block}>
              <Button
                small
                kind="secondary"
                icon={UserPlus}
                label={t('boardAnother')}
                onPress={() => setSheet({ kind: 'board' })}
              />
              {run.startedAt !== null && (
                <Menu>
                  <MenuRow
                    title={t('crew')}
                    hint={`${run.driver} · ${run.attendant}`}
                    onPress={() => setSheet({ kind: 'start' })}
                  />
                </Menu>
              )}
            </Stack>
          )}
        </RunStops>
      </ScrollView>
      {sheet && (
        <RunSheets
          sheet={sheet}
          run={run}
          day={day.data}
          record={record}
          onOpen={setSheet}
        />
      )}
    </Screen>
  );
}

function RunOfDay({
  runId,
  day,
  onLeave,
}: {
  runId: string;
  day: Read<RunDay>;
  onLeave(): void;
}) {
  const t = useText(runsText);
  const { run, own } = useRun(
    runId,
    day.data?.items.find(({ id }) => id === runId),
  );
  if (run) return <OpenRun key={runId} run={run} own={own} day={day} />;

  return (
    <Screen title={t('runs')} read={day}>
      <Loaded read={day} skeleton={[54, 320]}>
        {() => (
          <EmptyState
            icon={Bus}
            title={t('gone')}
            hint={t('goneHint')}
            action={{
              label: t('runs'),
              onPress: onLeave,
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

export function RunScreen({ navigation, route }: ScreenProps<'Run'>) {
  const today = useToday();
  const { runId, date = today } = route.params;
  const day = useRunDay(date);
  return (
    <CareNotes date={date}>
      <RunOfDay
        runId={runId}
        day={day}
        onLeave={() => navigation.popTo('Shuttle', { date })}
      />
    </CareNotes>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
});
