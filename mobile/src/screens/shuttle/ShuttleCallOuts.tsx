import {
  alertsOfRun,
  needsMoreSeats,
  ridersNotMet,
  seoulDay,
  stillUnplaced,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Card, Icon, Row, Stack, Text } from '../../components';
import { useMay } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { fleetText } from '../../i18n/fleet';
import { RunCard } from './RunCard';
import { Unplaced } from './Unplaced';
import { useOwnRuns, useRunDay } from './useRun';

export function RidesWaiting({ count }: { count: number }) {
  const t = useText(fleetText);
  const navigation = useNavigation();
  if (!useMay('shuttle.plan') || count === 0) return null;
  return (
    <Card tone="warning" onPress={() => navigation.navigate('UsualRides')}>
      <Row>
        <Icon glyph={Bus} color="warning" />
        <Stack grow>
          <Text variant="secondary" bold color="warning">
            {t('ridesWaiting', { count })}
          </Text>
        </Stack>
        <Icon glyph={ChevronRight} />
      </Row>
    </Card>
  );
}

/** For Admin, at a branch with a van: whatever about the day's runs needs a person. */
export function ShuttleCallOuts({ date }: { date: string }) {
  const now = useNow();
  const day = useRunDay(date).data;
  const runs = useOwnRuns(day, date);
  if (!day) return null;
  const troubled = runs.filter(
    run =>
      run.reopened ||
      ridersNotMet(run).length > 0 ||
      needsMoreSeats(run) ||
      alertsOfRun(run, now).length > 0,
  );
  return (
    <>
      {troubled.map(run => (
        <RunCard key={run.id} run={run} />
      ))}
      <Unplaced date={date} pupils={stillUnplaced(day, runs)} />
      {date === seoulDay(now) && <RidesWaiting count={day.ridesWaiting} />}
    </>
  );
}
