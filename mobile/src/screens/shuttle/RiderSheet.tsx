import {
  hasRidden,
  lastStepOf,
  notRidingText,
  seoulTime,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Button, Callout, Card, Detail, Sheet } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useLanguage, useText } from '../../i18n';
import { runsText } from '../../i18n/runs';
import { CareNoteCard } from '../care/CareNoteCard';
import { CallFamily } from './CallSheet';
import type { RiderSheetProps } from './runSheet';
import { useEventName } from './useEventName';
import { undoing } from './useRun';

/** All that can be done for one rider, beyond the row's own taps. */
export function RiderSheet({
  rider,
  run,
  conclude,
  onOpen,
  onClose,
}: RiderSheetProps) {
  const { childId, sessionId, state, reason, boardedAt } = rider;
  const t = useText(runsText);
  const language = useLanguage();
  const navigation = useNavigation();
  const eventName = useEventName(run);
  const today = useToday();
  const lastStep = lastStepOf(run.events, childId);

  function changeRide(id: string) {
    onClose();
    navigation.navigate('DayRide', { sessionId: id, childId });
  }

  return (
    <Sheet title={rider.name} onClose={onClose}>
      {state === 'not_riding' && reason && (
        <Callout
          tone="neutral"
          text={`${t('not_riding')}: ${notRidingText(reason, language, rider.absenceReason)}`}
        />
      )}
      <Card>
        {rider.title !== null && (
          <Detail
            label={t('lesson')}
            value={`${rider.startTime} ${rider.title}`}
          />
        )}
        <Detail
          label={t('stop')}
          value={
            rider.stopName ? `${rider.time} ${rider.stopName}` : t('noStop')
          }
        />
        {boardedAt !== null && (
          <Detail label={t('boarded')} value={seoulTime(boardedAt)} />
        )}
      </Card>
      <CareNoteCard childId={childId} />
      {!hasRidden(rider) && run.date <= today && (
        <Button
          icon={LogIn}
          label={t('boarded')}
          onPress={() => conclude([{ type: 'boarded', childId }])}
        />
      )}
      {state === 'aboard' &&
        (run.direction === 'home' ? (
          <Button
            icon={Handshake}
            label={t('handToSomeone')}
            onPress={() => onOpen({ kind: 'handOver', childId })}
          />
        ) : (
          <Button
            icon={LogOut}
            label={t('got_off')}
            onPress={() => conclude([{ type: 'got_off', childId }])}
          />
        ))}
      {lastStep[0] && (
        <Button
          kind="secondary"
          icon={Undo2}
          label={t('undoStep', { what: eventName(lastStep[0]) })}
          onPress={() => conclude(undoing(lastStep))}
        />
      )}
      <CallFamily rider={rider} />
      {sessionId &&
        rider.planned &&
        reason !== 'unticked' &&
        run.date >= today && (
          <Button
            kind="secondary"
            icon={MapPin}
            label={t('changeDay')}
            onPress={() => changeRide(sessionId)}
          />
        )}
    </Sheet>
  );
}
