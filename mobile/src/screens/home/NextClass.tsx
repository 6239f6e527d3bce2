import type { Home } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanLine from 'lucide-react-native/icons/scan-line';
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
} from '../../components';
import { useDayName } from '../../hooks/useDayName';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { homeText } from '../../i18n/home';
import { useAppDispatch } from '../../store';
import { childChosen } from '../../store/session';
import { space } from '../../theme';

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

export function NextClass({ child: { id, name, next }, leading }: Props) {
  const t = useText(homeText);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const dayName = useDayName();
  const today = useToday();

  const label = t('nextClass', { name });
  const title = next
    ? t('when', { day: dayName(next.date), time: next.startTime })
    : t('noClass');
  const detail = next ? `${next.title} · ${next.branchName}` : t('noClassHint');
  const badges = FLAGS.filter(({ flag }) => next?.[flag]).map(
    ({ flag, ...look }) => <Badge key={flag} label={t(flag)} {...look} />,
  );

  function open() {
    dispatch(childChosen(id));
    navigation.navigate(
      'Tabs',
      next
        ? { screen: 'Attendance', params: { childId: id, date: next.date } }
        : { screen: 'Classes' },
    );
  }

  if (leading)
    return (
      <HeroCard label={label} title={title} detail={detail}>
        <Row wrap spread>
          {next?.date === today && !next.checkedIn && !next.manual ? (
            <Button
              kind="secondary"
              icon={ScanLine}
              label={t('scan')}
              onPress={() => navigation.navigate('Scan')}
            />
          ) : (
            <Button
              kind="secondary"
              icon={next ? CalendarCheck : LayoutGrid}
              label={t(next ? 'calendar' : 'findClass')}
              onPress={open}
            />
          )}
          {badges}
        </Row>
      </HeroCard>
    );

  return (
    <Card onPress={open}>
      <Row gap={space.gap}>
        <Avatar name={name} />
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
        <Icon glyph={ChevronRight} />
      </Row>
    </Card>
  );
}
