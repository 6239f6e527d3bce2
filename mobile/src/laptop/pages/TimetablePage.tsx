import { groupBy, type ManagedClass, WEEK, weekdayOf } from '@hoopbell/domain';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  Loaded,
  Screen,
  Text,
} from '../../components';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { closuresText } from '../../i18n/closures';
import { commonText } from '../../i18n/common';
import { laptopText } from '../../i18n/laptop';
import { reportsText } from '../../i18n/reports';
import { timetableText } from '../../i18n/timetable';
import { waitlistText } from '../../i18n/waitlist';
import type { ScreenProps } from '../../navigation/routes';
import { useTimetable } from '../../screens/classes/TimetableScreen';
import { SeatsBar } from '../../screens/reports/ClassFigures';
import { colors, cx, outline, space } from '../../theme';

const TONES = { team: 'info', open: 'success', private: 'warning' } as const;

function Slot({
  academyClass,
  onPress,
}: {
  academyClass: ManagedClass;
  onPress(): void;
}) {
  const t = useText(timetableText);
  const common = useText(commonText);
  const laptop = useText(laptopText);
  const reports = useText(reportsText);
  const f = useFormats();
  const {
    title,
    type,
    startTime,
    durationMin,
    gradeMin,
    gradeMax,
    capacity,
    seatsLeft,
    meetsUntil,
    active,
  } = academyClass;
  const seats = capacity - seatsLeft;
  return (
    <Card
      tone={active ? TONES[type] : 'neutral'}
      onPress={onPress}
      style={styles.slot}
    >
      <Text variant="caption">{f.timeSpan(startTime, durationMin)}</Text>
      <Text bold>{title}</Text>
      <Text variant="caption" bold={false}>
        {[common(type), type !== 'private' && f.grades(gradeMin, gradeMax)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <View style={styles.seats}>
        <SeatsBar seats={seats} capacity={capacity} />
      </View>
      <Text variant="caption">
        {[
          reports('seatsOf', { seats, capacity }),
          seatsLeft <= 0 && laptop('full'),
        ]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {meetsUntil && (
        <Text variant="caption" color="warning">
          {t('endsOn', { date: f.shortDate(meetsUntil) })}
        </Text>
      )}
    </Card>
  );
}

/** A column for each day, and a row for each hour in which a class starts. */
function Week({
  classes,
  open,
}: Pick<ReturnType<typeof useTimetable>, 'classes' | 'open'>) {
  const t = useText(laptopText);
  const f = useFormats();
  const today = weekdayOf(useToday());
  const hours = groupBy(
    [...classes].sort((a, b) => a.startTime.localeCompare(b.startTime)),
    each => `${each.startTime.slice(0, 2)}:00`,
  );
  return (
    <View role="table" aria-label={t('classes')} style={outline}>
      <View role="row" style={styles.head}>
        <View role="columnheader" style={styles.hour}>
          <Text variant="secondary" bold color="white">
            {t('time')}
          </Text>
        </View>
        {WEEK.map(weekday => (
          <View
            key={weekday}
            role="columnheader"
            style={cx(styles, 'day', { today: weekday === today })}
          >
            <Text
              variant="secondary"
              bold
              center
              color={weekday === today ? 'ink' : 'white'}
            >
              {weekday === today
                ? `${f.weekday(weekday)} · ${t('today')}`
                : f.weekday(weekday)}
            </Text>
          </View>
        ))}
      </View>
      {[...hours].map(([hour, starting]) => (
        <View key={hour} role="row" style={styles.row}>
          <View role="rowheader" style={styles.hour}>
            <Text variant="secondary" bold color="muted">
              {hour}
            </Text>
          </View>
          {WEEK.map(weekday => (
            <View key={weekday} role="cell" style={styles.day}>
              {starting
                .filter(each => each.weekday === weekday)
                .map(each => (
                  <Slot
                    key={each.id}
                    academyClass={each}
                    onPress={() => open(each)}
                  />
                ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function TimetablePage({ navigation }: ScreenProps<'Timetable'>) {
  const t = useText(timetableText);
  const { read, classes, open, sheet } = useTimetable();
  return (
    <Screen
      wide
      title={t('classes')}
      subtitle={classes.length > 0 && t('weekly', { count: classes.length })}
      read={read}
      actions={
        <>
          <Button
            small
            kind="secondary"
            label={useText(waitlistText)('title')}
            onPress={() => navigation.navigate('Waitlists')}
          />
          <Button
            small
            kind="secondary"
            label={useText(closuresText)('title')}
            onPress={() => navigation.navigate('Cancellations')}
          />
          <Button
            small
            main
            icon={Plus}
            label={t('newClass')}
            onPress={() => navigation.navigate('NewClass')}
          />
        </>
      }
    >
      <Loaded read={read} skeleton={[480]}>
        {() =>
          classes.length > 0 ? (
            <Week classes={classes} open={open} />
          ) : (
            <EmptyState
              icon={LayoutGrid}
              title={t('none')}
              hint={t('noneHint')}
            />
          )
        }
      </Loaded>
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', backgroundColor: colors.ink },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider },
  hour: { width: 56, alignItems: 'center', paddingVertical: 6 },
  day: {
    flex: 1,
    padding: 6,
    gap: 6,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
  today: { backgroundColor: colors.yellow },
  slot: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    padding: space.chip,
    gap: 1,
  },
  seats: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingTop: 4,
    paddingBottom: 2,
  },
});
