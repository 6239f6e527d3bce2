import {
  type FamilyTrip,
  type Journey,
  ridesApi,
  shuttleWords,
} from '@hoopbell/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import House from 'lucide-react-native/icons/house';
import School from 'lucide-react-native/icons/school';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  ErrorCallout,
  Menu,
  MenuRow,
  Sheet,
  Text,
  useToast,
} from '../../components';
import { useDayName } from '../../hooks/useDayName';
import { useToday } from '../../hooks/useNow';
import { useLanguage, useText } from '../../i18n';
import { ridesText } from '../../i18n/rides';

/** "Not riding today" for the trips still to come, and the way back from it. */
export function NotRidingButtons({ journey }: { journey: Journey }) {
  const [{ childId, childName, date, session }] = journey;
  const t = useText(ridesText);
  const word = shuttleWords(useLanguage());
  const toast = useToast();
  const dayName = useDayName();
  const label = t(date === useToday() ? 'notRidingToday' : 'notRidingThen');
  const [asking, setAsking] = useState(false);
  const say = useWrite(ridesApi.skip, {
    onSuccess() {
      setAsking(false);
      toast(t('skipSaved'));
    },
  });
  if (!session) return null;

  const waiting = journey.filter(trip => trip.state === 'waiting');
  const skipped = journey.filter(
    trip => trip.state === 'not_riding' && trip.reason === 'announced',
  );
  const send = (trips: FamilyTrip[], notRiding: boolean) =>
    say.run({
      id: childId,
      sessionId: session.id,
      date,
      directions: trips.map(trip => trip.direction),
      notRiding,
    });

  function ask() {
    say.reset();
    setAsking(true);
  }

  return (
    <>
      {waiting.length > 0 && (
        <Button
          small
          kind="secondary"
          label={label}
          name={`${childName}: ${label}`}
          onPress={ask}
        />
      )}
      {skipped.map(trip => (
        <Button
          key={trip.direction}
          small
          kind="secondary"
          icon={Undo2}
          label={t(`after_${trip.direction}`)}
          busy={say.pending}
          onPress={() => send([trip], false)}
        />
      ))}
      {asking ? (
        <Sheet
          title={t('whichWay', { name: childName })}
          onClose={() => setAsking(false)}
        >
          <Text color="muted">
            {t('whichWayHint', { day: dayName(date), title: session.title })}
          </Text>
          <ErrorCallout error={say.error} />
          <Menu>
            {waiting.map(trip => (
              <MenuRow
                key={trip.direction}
                icon={trip.direction === 'home' ? House : School}
                fill="orange"
                title={word(trip.direction)}
                hint={`${trip.time} ${trip.stopName}`}
                onPress={() => send([trip], true)}
              />
            ))}
            {waiting.length > 1 && (
              <MenuRow
                icon={ArrowLeftRight}
                fill="orange"
                title={t('bothWays')}
                onPress={() => send(waiting, true)}
              />
            )}
          </Menu>
        </Sheet>
      ) : (
        <ErrorCallout error={say.error} />
      )}
    </>
  );
}
