import {
  attendanceApi,
  endOf,
  MINUTE,
  type SessionSummary,
  startOf,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import { readKey } from '../../api/useRead';
import { Badge, Button, Callout, HeroCard, Row } from '../../components';
import { usePreparedScreen } from '../../hooks/usePreparedScreen';
import { useFormats, useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { commonText } from '../../i18n/common';
import { useProgress } from './useProgress';

export function NextSessionCard({
  session,
  now,
}: {
  session: SessionSummary;
  now: Date;
}) {
  const t = useText(sessionsText);
  const common = useText(commonText);
  const f = useFormats();
  const navigation = useNavigation();
  const { progress, unsaved, late } = useProgress(session);
  const roster = { sessionId: session.id };
  usePreparedScreen(
    'Roster',
    roster,
    readKey(attendanceApi.roster, { id: session.id }),
  );

  function timing() {
    const minutes = Math.ceil(
      (startOf(session).getTime() - now.getTime()) / MINUTE,
    );
    if (minutes <= 0) return t(now < endOf(session) ? 'now' : 'ended');
    return minutes < 60
      ? t('nextInMinutes', { count: minutes })
      : t('nextInHours', { count: Math.round(minutes / 60) });
  }

  return (
    <HeroCard
      label={timing()}
      title={`${session.startTime} ${session.title}`}
      detail={[
        common(session.type),
        session.type !== 'private' &&
          f.grades(session.gradeMin, session.gradeMax),
        progress,
      ]
        .filter(Boolean)
        .join(' · ')}
    >
      {late !== null && <Callout tone="warning" text={late} />}
      {unsaved && (
        <Row>
          <Badge fill="yellow" label={t('unsaved')} />
        </Row>
      )}
      <Row align="stretch">
        <Button
          kind="accent"
          flex={1}
          label={t('takeAttendance')}
          onPress={() => navigation.navigate('Roster', roster)}
        />
        <Button
          small
          kind="secondary"
          icon={Bus}
          label={t('riders', { count: session.riders })}
          onPress={() => navigation.navigate('Shuttle', { date: session.date })}
        />
      </Row>
    </HeroCard>
  );
}
