import {
  classesApi,
  distinctChildName,
  groupsOf,
  isAskedAbout,
  movedLegs,
  ridesApi,
  type UsualRide,
  weekdayOf,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Cell,
  EmptyState,
  Loaded,
  Menu,
  MenuRow,
  Row,
  Screen,
  Section,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { fleetText } from '../../i18n/fleet';
import { ridesText } from '../../i18n/rides';
import { useRideLines } from '../rides/useRideLines';
import { MoveRidesButton } from './MoveRidesButton';

const WEEK = ['1', '2', '3', '4', '5', '6', '0'] as const;

function RideRow({ ride, hint }: { ride: UsualRide; hint: string }) {
  const navigation = useNavigation();
  const rides = ride.toClass ?? ride.home;
  const vans = new Set([ride.toClass?.vanName, ride.home?.vanName]);
  const waits = ride.needsReview || isAskedAbout(ride);
  return (
    <MenuRow
      icon={rides || waits ? Bus : Plus}
      fill={waits ? 'yellow' : rides ? 'orange' : 'white'}
      title={[distinctChildName(ride), ...vans].filter(Boolean).join(' · ')}
      hint={hint}
      onPress={() =>
        navigation.navigate('UsualRide', { enrollmentId: ride.enrollmentId })
      }
    />
  );
}

function WaitingClass({ rides }: { rides: [UsualRide, ...UsualRide[]] }) {
  const t = useText(fleetText);
  const f = useFormats();
  const [{ classId, weekday, startTime, title }] = rides;
  const name = `${f.weekday(weekday)} ${startTime} ${title}`;
  const movable = rides.filter(movedLegs);
  return (
    <>
      <Menu>
        {rides.map(ride => (
          <RideRow
            key={ride.enrollmentId}
            ride={ride}
            hint={`${t(isAskedAbout(ride) ? 'familyAsks' : 'checkTimes')} · ${name}`}
          />
        ))}
      </Menu>
      {movable.length > 0 && (
        <MoveRidesButton classId={classId} classLabel={name} rides={movable} />
      )}
    </>
  );
}

export function UsualRidesScreen() {
  const t = useText(fleetText);
  const family = useText(ridesText);
  const f = useFormats();
  const lines = useRideLines();
  const today = weekdayOf(useToday());
  const id = useAdminBranchId();
  const timetable = useRead(classesApi.timetable, { id }).data?.items ?? [];
  const daysToNextClass = Math.min(
    7,
    ...timetable.map(each => (each.weekday - today + 7) % 7),
  );
  const [chosen, setWeekday] = useState<(typeof WEEK)[number]>();
  const weekday =
    chosen ?? WEEK.find(day => Number(day) === (today + daysToNextClass) % 7);
  const rides = useRead(ridesApi.ofBranch, { id, weekday });
  const waiting = useRead(ridesApi.ofBranch, { id }).data?.items ?? [];
  const ofDay =
    rides.data?.items.filter(ride => ride.weekday === Number(weekday)) ?? [];
  const classes = [
    ...new Map(
      ofDay.map(ride => [ride.classId, `${ride.startTime} ${ride.title}`]),
    ),
  ];

  return (
    <Screen title={family('usual')} read={rides}>
      {waiting.length > 0 && (
        <Section title={t('waiting')}>
          {groupsOf(waiting, ride => ride.classId).map(ofClass => (
            <WaitingClass key={ofClass[0].classId} rides={ofClass} />
          ))}
        </Section>
      )}
      <Section title={t('byWeekday')}>
        <Row gap={4} role="radiogroup" aria-label={t('byWeekday')}>
          {WEEK.map(day => (
            <Cell
              key={day}
              role="radio"
              label={f.weekday(Number(day))}
              name={f.longWeekday(Number(day))}
              chosen={day === weekday}
              onPress={() => setWeekday(day)}
            />
          ))}
        </Row>
      </Section>
      <Loaded read={rides} skeleton={[240, 240]}>
        {() =>
          classes.length === 0 && (
            <EmptyState
              icon={Bus}
              title={t('noPupils')}
              hint={t('noPupilsHint')}
            />
          )
        }
      </Loaded>
      {classes.map(([classId, title]) => (
        <Section key={classId} title={title}>
          <Menu>
            {ofDay
              .filter(ride => ride.classId === classId)
              .map(ride => (
                <RideRow
                  key={ride.enrollmentId}
                  ride={ride}
                  hint={lines.plan(ride, false)}
                />
              ))}
          </Menu>
        </Section>
      ))}
    </Screen>
  );
}
