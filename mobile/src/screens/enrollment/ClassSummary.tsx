import type { Class } from '@hoopbell/domain';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { enrollmentText } from '../../i18n/enrollment';
import { colors, cx, space } from '../../theme';
import { WeeklySlot } from './WeeklySlot';

const MOST_PIPS = 12;

/** When a class meets, whom it is for, and how full it is. */
export function ClassSummary({
  academyClass,
  muted,
}: {
  academyClass: Class;
  muted?: boolean;
}) {
  const t = useText(enrollmentText);
  const common = useText(commonText);
  const f = useFormats();
  const pips = Math.min(academyClass.capacity, MOST_PIPS);
  const taken =
    pips - Math.ceil((academyClass.seatsLeft / academyClass.capacity) * pips);
  const { nextGrades: next } = academyClass;
  const later = academyClass.laterSeats.find(
    each => each.seatsLeft > academyClass.seatsLeft,
  );
  const audience = [
    f.grades(academyClass.gradeMin, academyClass.gradeMax),
    common(academyClass.gender),
    academyClass.type === 'team' && academyClass.district,
  ];

  return (
    <Row gap={space.gap}>
      <WeeklySlot
        weekday={academyClass.weekday}
        startTime={academyClass.startTime}
        muted={muted}
      />
      <Stack grow gap={1}>
        <Text variant="title">{academyClass.title}</Text>
        {academyClass.type !== 'private' && (
          <Text variant="secondary">
            {audience.filter(Boolean).join(' · ')}
          </Text>
        )}
        {next && (
          <Text variant="secondary" bold color="blue">
            {t('gradesFrom', {
              grades: f.grades(next.gradeMin, next.gradeMax),
              month: f.month(next.month),
            })}
          </Text>
        )}
        <Row wrap style={styles.seats}>
          <Row gap={2}>
            {Array.from({ length: pips }, (_, index) => (
              <View
                key={index}
                style={cx(styles, 'pip', { taken: index < taken })}
              />
            ))}
          </Row>
          <Text
            variant="secondary"
            bold
            color={academyClass.seatsLeft > 0 ? 'success' : 'danger'}
          >
            {academyClass.seatsLeft > 0
              ? t('seatsLeft', { count: academyClass.seatsLeft })
              : t('noSeats')}
          </Text>
          {later && (
            <Text variant="secondary" bold color="success">
              {t('seatsFrom', {
                count: later.seatsLeft,
                month: f.month(later.month),
              })}
            </Text>
          )}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  seats: { rowGap: 2, marginTop: 2 },
  pip: { width: 10, height: 10, borderWidth: 1, borderColor: colors.ink },
  taken: { backgroundColor: colors.ink },
});
