import {
  hasRidden,
  type Home,
  type Journey,
  journeyKey,
  journeysOf,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { Button } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { homeText } from '../../i18n/home';
import { JourneyCard } from '../rides/JourneyCard';
import { NextClass } from './NextClass';

/** A child who is off the van has no journey to follow, unless the family said so and may take that back. */
const isFollowed = (journey: Journey) =>
  journey.some(
    trip => trip.state !== 'not_riding' || trip.reason === 'announced',
  );

/** Today's journeys on the shuttle, and then each child's next class. */
export function ChildCards({
  family,
  trips = [],
}: {
  family: Home['children'];
  trips: Home['trips'];
}) {
  const t = useText(homeText);
  const navigation = useNavigation();
  const today = useToday();
  // A copy kept offline may be yesterday's.
  const journeys = journeysOf(trips.filter(trip => trip.date === today)).filter(
    isFollowed,
  );
  const journeyTo = ({ id, next }: Home['children'][number]) =>
    journeys.find(
      ([trip]) =>
        trip.childId === id &&
        trip.date === next?.date &&
        trip.session?.startTime === next.startTime,
    );
  const scans = (journey: Journey) =>
    family.some(
      child =>
        journeyTo(child) === journey &&
        !child.next?.checkedIn &&
        !child.next?.manual,
    );

  return (
    <>
      {journeys.map(journey => (
        <JourneyCard key={journeyKey(journey[0])} journey={journey}>
          {scans(journey) && (
            <Button
              small
              kind="secondary"
              icon={ScanLine}
              label={t('scan')}
              onPress={() => navigation.navigate('Scan')}
            />
          )}
        </JourneyCard>
      ))}
      {family.map((child, index) => {
        const followed = journeyTo(child);
        const leads =
          index === 0 &&
          !followed &&
          (journeys.length === 0 || child.next?.date === today);
        return (
          !(
            followed &&
            (child.next?.checkedIn || followed.some(hasRidden))
          ) && <NextClass key={child.id} child={child} leading={leads} />
        );
      })}
    </>
  );
}
