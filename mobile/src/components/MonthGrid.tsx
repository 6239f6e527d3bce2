import { daysOf, firstDayOf, weekdayOf } from '@hoopbell/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../i18n';
import { Text } from './Text';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

interface Props {
  month: string;
  children(day: string): ReactNode;
}

const Weekdays = memo(() => {
  const f = useFormats();
  return (
    <View aria-hidden style={styles.week}>
      {WEEKDAYS.map(weekday => (
        <Text
          key={weekday}
          variant="label"
          color="muted"
          center
          style={styles.cell}
        >
          {f.weekday(weekday).slice(0, 1)}
        </Text>
      ))}
    </View>
  );
});

export function MonthGrid({ month, children }: Props) {
  const days = daysOf(month);
  const blanks = weekdayOf(firstDayOf(month));
  return (
    <View style={styles.grid}>
      <Weekdays />
      {Array.from(
        { length: Math.ceil((blanks + days.length) / 7) },
        (_, week) => (
          <View key={week} style={styles.week}>
            {WEEKDAYS.map(weekday => {
              const day = days[week * 7 + weekday - blanks];
              return (
                <View key={weekday} style={styles.cell}>
                  {day && children(day)}
                </View>
              );
            })}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 6, paddingBottom: 8, gap: 4 },
  week: { flexDirection: 'row', gap: 4 },
  cell: { flex: 1 },
});
