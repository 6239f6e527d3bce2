import { type CalendarEntry, isRider, makeupDeadline } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import Repeat from 'lucide-react-native/icons/repeat';
import {
  Badge,
  Button,
  Callout,
  Card,
  Row,
  Stack,
  Text,
} from '../../components';
import { useMayForChild } from '../../hooks/useFamilies';
import { useFormats, useText } from '../../i18n';
import { absencesText } from '../../i18n/absences';
import { attendanceText } from '../../i18n/attendance';
import { CantComeButton } from '../absences/CantComeButton';
import { useNotComing } from '../absences/useNotComing';
import { NOT_COMING, rideText, statusLooks } from './statusLooks';

interface Props {
  entry: CalendarEntry;
  childId: string;
  today: string;
}

function MakeupOffer({ entry, childId, today }: Props) {
  const t = useText(attendanceText);
  const f = useFormats();
  const navigation = useNavigation();
  const mayRequest = useMayForChild('makeup.request')(childId);
  const deadline = makeupDeadline(entry.date);
  const date = f.date(deadline);

  if (entry.makeup) return <Text variant="secondary">{t('makeupMissed')}</Text>;
  if (entry.makeupRequest) {
    return (
      <Button
        kind="secondary"
        icon={Repeat}
        label={t(`makeup_${entry.makeupRequest}`)}
        onPress={() => navigation.navigate('Makeups')}
      />
    );
  }
  if (!mayRequest) return null;
  if (today > deadline)
    return <Text variant="secondary">{t('makeupClosed', { date })}</Text>;
  return (
    <>
      <Button
        icon={Repeat}
        label={t('requestMakeup')}
        onPress={() =>
          navigation.navigate('MakeupRequest', {
            childId,
            missedSessionId: entry.sessionId,
          })
        }
      />
      <Text variant="secondary" center>
        {t('makeupBy', { date })}
      </Text>
    </>
  );
}

export function EntryCard({ name, ...props }: Props & { name: string }) {
  const { entry, childId } = props;
  const absences = useText(absencesText);
  const notComing = useNotComing();
  const t = useText(attendanceText);
  const f = useFormats();
  const { fill, icon } = statusLooks[entry.status];
  const details = [
    f.timeSpan(entry.startTime, entry.durationMin),
    entry.makeup && t('makeup'),
    entry.cancelReason,
  ];
  return (
    <Card>
      <Row>
        <Stack grow gap={0}>
          <Text variant="title">
            {f.day(entry.date)} · {entry.title}
          </Text>
          <Text variant="secondary">{details.filter(Boolean).join(' · ')}</Text>
        </Stack>
        <Stack gap={4} align="flex-end">
          <Badge fill={fill} icon={icon} label={t(entry.status)} />
          {isRider(entry) && (
            <Badge fill="orange" icon={Bus} label={t(rideText(entry))} />
          )}
        </Stack>
      </Row>
      {entry.status === 'absent' && <MakeupOffer {...props} />}
      {entry.status === 'excused' && (
        <Text variant="secondary">{absences('excusedNoMakeup')}</Text>
      )}
      {entry.status === 'upcoming' && (
        <>
          {entry.absenceNotice && (
            <Callout
              tone="warning"
              icon={NOT_COMING.icon}
              text={notComing(entry.absenceNotice)}
            />
          )}
          <CantComeButton childId={childId} name={name} session={entry} />
        </>
      )}
    </Card>
  );
}
