import {
  alertsOfRun,
  classesOfRun,
  needsMoreSeats,
  passengersOf,
  ridersAtOldTimes,
  ridersNotMet,
  type Run,
  runName,
  timesOfRun,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Callout,
  Card,
  Divider,
  HeroCard,
  Row,
  Stack,
  Text,
} from '../../components';
import { useNow } from '../../hooks/useNow';
import { usePreparedScreen } from '../../hooks/usePreparedScreen';
import { useLanguage, useText } from '../../i18n';
import { runsText } from '../../i18n/runs';
import { sessionsText } from '../../i18n/sessions';
import { space, type Tone } from '../../theme';

const fills = {
  planned: 'white',
  nobody: 'white',
  notStarted: 'red',
  started: 'orange',
  finished: 'green',
} as const;

function Lines({ tone, lines }: { tone: Tone; lines: (string | false)[] }) {
  const text = lines.filter(Boolean).join('\n');
  return text !== '' && <Callout tone={tone} text={text} />;
}

/** `leading` makes it the screen's main card. */
export function RunCard({ run, leading }: { run: Run; leading?: boolean }) {
  const t = useText(runsText);
  const admin = useText(sessionsText);
  const language = useLanguage();
  const navigation = useNavigation();
  const alerts = alertsOfRun(run, useNow());
  const riders = passengersOf(run).length;
  const { first } = timesOfRun(run);
  const detail = [
    classesOfRun(run).join(', '),
    admin('riders', { count: riders }),
  ]
    .filter(Boolean)
    .join(' · ');
  const params = { runId: run.id, date: run.date };
  const open = () => navigation.navigate('Run', params);
  usePreparedScreen('Run', leading ? params : null);

  const late = alerts.some(alert => alert.kind === 'not_started');
  const unstarted = riders === 0 ? 'nobody' : late ? 'notStarted' : 'planned';
  const state = run.status === 'planned' ? unstarted : run.status;
  const dangers = [
    run.reopened && t('reopenedShort'),
    ...ridersNotMet(run).map(({ name }) =>
      t('forRider', { name, what: t('staysAboard') }),
    ),
    ...alerts.map(({ kind, rider }) =>
      rider
        ? t('forRider', { name: rider.name, what: t(kind) })
        : kind === 'still_open' && t(kind),
    ),
  ];
  const warnings = [
    needsMoreSeats(run) &&
      t('overSeats', { van: run.vanName, riders, seats: run.seats }),
    ridersAtOldTimes(run).length > 0 && t('oldTimes'),
  ];
  const callOuts = (
    <>
      <Lines tone="danger" lines={dangers} />
      <Lines tone="warning" lines={warnings} />
    </>
  );

  if (leading)
    return (
      <HeroCard
        label={t(state === 'planned' ? 'nextRun' : state)}
        title={`${first} ${runName(run, language)}`}
        detail={detail}
      >
        {callOuts}
        <Button kind="accent" icon={Bus} label={t('openRun')} onPress={open} />
      </HeroCard>
    );

  return (
    <Card onPress={open}>
      <Row gap={space.gap}>
        <Text variant="title" style={styles.when}>
          {first}
        </Text>
        <Divider />
        <Row grow wrap>
          <Stack gap={0} style={styles.what}>
            <Text variant="title">{runName(run, language)}</Text>
            <Text variant="secondary">{detail}</Text>
          </Stack>
          <Badge fill={fills[state]} label={t(state)} />
        </Row>
      </Row>
      {callOuts}
    </Card>
  );
}

const styles = StyleSheet.create({
  when: { minWidth: 46, flexShrink: 0 },
  // With less room than this, the badge drops below.
  what: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
