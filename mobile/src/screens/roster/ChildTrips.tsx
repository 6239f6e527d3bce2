import {
  notRidingText,
  type RosterRow,
  runName,
  seoulTime,
  type Trip,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Button, Menu, MenuRow } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useLanguage, useText } from '../../i18n';
import { runsText } from '../../i18n/runs';

interface Props {
  row: RosterRow;
  sessionId: string;
  date: string;
  onLeave(): void;
}

/** A rider's stops for this session, and the way to change them. Nothing at a branch with no van. */
export function ChildTrips({
  row: { childId, trips, shuttle },
  sessionId,
  date,
  onLeave,
}: Props) {
  const t = useText(runsText);
  const language = useLanguage();
  const navigation = useNavigation();
  const today = useToday();
  if (!trips) return null;

  function standing({ state, direction, reason, at, metBy }: Trip) {
    if (state === 'waiting') return [];
    if (state === 'not_riding')
      return [t(state), reason && notRidingText(reason, language)];
    return [
      t(state === 'no_show' ? `noShow_${direction}` : state),
      at && seoulTime(at),
      metBy,
    ];
  }

  function change() {
    onLeave();
    navigation.navigate('DayRide', { sessionId, childId });
  }

  return (
    <>
      {trips.length > 0 && (
        <Menu>
          {trips.map(trip => (
            <MenuRow
              key={trip.direction}
              icon={Bus}
              fill={trip.state === 'not_riding' ? 'white' : 'orange'}
              title={runName(trip, language)}
              hint={[
                trip.stopName
                  ? `${trip.time} ${trip.stopName}`
                  : t('onTheSpot'),
                standing(trip).filter(Boolean).join(' · '),
              ]
                .join('\n')
                .trim()}
            />
          ))}
        </Menu>
      )}
      {shuttle && date >= today && (
        <Button
          kind="secondary"
          icon={MapPin}
          label={t(
            trips.some(trip => trip.planned) ? 'changeDay' : 'chooseStop',
          )}
          onPress={change}
        />
      )}
    </>
  );
}
