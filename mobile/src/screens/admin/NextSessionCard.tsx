import { endOf, MINUTE, type SessionSummary, startOf } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import { Badge, Button, HeroCard, Row } from '../../components';
import { useFormats, useText } from '../../i18n';
import { adminText } from '../../i18n/admin';
import { commonText } from '../../i18n/common';
import { useProgress } from './useProgress';

export function NextSessionCard({
  session,
  now,
}: {
  session: SessionSummary;
  now: Date;
}) {
  const t = useText(adminText);
  const common = useText(commonText);
  const f = useFormats();
  const navigation = useNavigation();
  const { progress, unsaved } = useProgress(session);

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
        f.grades(session.gradeMin, session.gradeMax),
        progress,
      ].join(' · ')}
    >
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
          onPress={() =>
            navigation.navigate('Roster', { sessionId: session.id })
          }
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
