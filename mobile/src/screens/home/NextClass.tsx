import type { Home } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Badge,
  Button,
  Card,
  HeroCard,
  Icon,
  Row,
  Stack,
  Text,
  Touch,
} from '../../components';
import { useDayName } from '../../hooks/useDayName';
import { useFamiliesFor } from '../../hooks/useFamilies';
import { useNarrow } from '../../hooks/useNarrow';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { absencesText } from '../../i18n/absences';
import { attendanceText } from '../../i18n/attendance';
import { guardiansText } from '../../i18n/guardians';
import { homeText } from '../../i18n/home';
import { useAppDispatch } from '../../store';
import { childChosen } from '../../store/session';
import { space } from '../../theme';
import { CantComeButton } from '../absences/CantComeButton';
import { NOT_COMING, statusLooks } from '../attendance/statusLooks';

const FLAGS = [
  { flag: 'checkedIn', icon: Check, fill: 'green' },
  { flag: 'makeup', icon: Repeat, fill: 'yellow' },
  { flag: 'shuttle', icon: Bus, fill: 'orange' },
] as const;

interface Props {
  child: Home['children'][number];
  /** The soonest class, which leads the screen. */
  leading: boolean;
}

export function NextClass({
  child: { id, name, next, backOn },
  leading,
}: Props) {
  const t = useText(homeText);
  const attendance = useText(attendanceText);
  const absences = useText(absencesText);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const dayName = useDayName();
  const today = useToday();
  const narrow = useNarrow();

  const guardians = useText(guardiansText);
  const mayEnroll = useFamiliesFor('enrollment.request').length > 0;
  const f = useFormats();
  const seeking = !next && !backOn && mayEnroll;
  const unenrolled = mayEnroll ? t('noClassHint') : guardians('othersEnroll');
  const noClassHint = backOn
    ? attendance('onLeaveUntil', { name, date: f.date(backOn) })
    : unenrolled;

  const label = t('nextClass', { name });
  const title = next
    ? t('when', { day: dayName(next.date), time: next.startTime })
    : t('noClass');
  const detail = next ? `${next.title} · ${next.branchName}` : noClassHint;
  const badges = FLAGS.filter(({ flag }) => next?.[flag]).map(
    ({ flag, ...look }) => <Badge key={flag} label={t(flag)} {...look} />,
  );
  if (next?.status && !next.checkedIn) {
    const { icon, fill } = statusLooks[next.status];
    badges.unshift(
      <Badge
        key="mark"
        icon={icon}
        fill={fill}
        label={attendance(next.status)}
      />,
    );
  }

  if (next?.absenceNotice && !next.status)
    badges.unshift(
      <Badge
        key="told"
        icon={NOT_COMING.icon}
        fill={NOT_COMING.fill}
        label={absences('notComing')}
      />,
    );
  const cantCome = next && !next.status && (
    <CantComeButton
      childId={id}
      name={name}
      session={next}
      flex={leading ? 2 : undefined}
    />
  );

  function open() {
    dispatch(childChosen(id));
    navigation.navigate(
      'Tabs',
      seeking
        ? { screen: 'Classes' }
        : {
            screen: 'Attendance',
            params: { childId: id, date: next?.date ?? today },
          },
    );
  }

  if (leading)
    return (
      <HeroCard label={label} title={title} detail={detail}>
        {badges.length > 0 && <Row wrap>{badges}</Row>}
        <Row align="stretch" style={styles.actions}>
          {next?.date === today && !next.checkedIn && !next.manual ? (
            <Button
              small
              kind="secondary"
              flex={3}
              icon={ScanLine}
              label={t('scan')}
              onPress={() => navigation.navigate('Scan')}
            />
          ) : (
            <Button
              small
              kind="secondary"
              flex={3}
              icon={seeking ? LayoutGrid : CalendarCheck}
              label={t(seeking ? 'findClass' : 'calendar')}
              onPress={open}
            />
          )}
          {cantCome}
        </Row>
      </HeroCard>
    );

  return (
    <Card>
      <Row>
        <Touch onPress={open} style={styles.child}>
          <Row gap={space.gap}>
            {!narrow && <Avatar name={name} />}
            <Stack grow gap={4}>
              <Stack gap={0}>
                <Text variant="label" color="muted">
                  {label}
                </Text>
                <Text variant="title">{title}</Text>
                <Text variant="secondary">{detail}</Text>
              </Stack>
              {badges.length > 0 && <Row wrap>{badges}</Row>}
            </Stack>
            {!cantCome && <Icon glyph={ChevronRight} />}
          </Row>
        </Touch>
        {cantCome}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: 340 },
  child: { flex: 1 },
});
