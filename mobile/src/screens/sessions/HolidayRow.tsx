import { dayRange, type Holiday } from '@hoopbell/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { StyleSheet, View } from 'react-native';
import { Checkbox, IconBox, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { holidaysText } from '../../i18n/holidays';
import { space, tones } from '../../theme';
import { ReopenButton } from './ReopenButton';

interface Props {
  holiday: Holiday;
  ticked: boolean;
  onTick(ticked: boolean): void;
}

export function HolidayRow({ holiday, ticked, onTick }: Props) {
  const { name, firstDay, lastDay, lessons, closure } = holiday;
  const t = useText(holidaysText);
  const days = dayRange(firstDay, lastDay, useFormats());
  const meeting =
    lessons > 0 ? t('lessons', { count: lessons }) : t('noLessons');
  const words = (
    <Stack grow gap={0}>
      <Text bold>{name}</Text>
      <Text variant="secondary">
        {days} ·{' '}
        <Text
          variant="secondary"
          bold={Boolean(closure)}
          color={closure ? 'warning' : 'muted'}
        >
          {closure ? t('closed') : meeting.replace(' ', '\u00a0')}
        </Text>
      </Text>
    </Stack>
  );

  return closure ? (
    <Row gap={space.gap} style={[styles.row, styles.closed]}>
      <IconBox icon={CalendarOff} fill="yellow" size={26} />
      {words}
      <ReopenButton plain closure={closure} />
    </Row>
  ) : (
    <View style={styles.row}>
      <Checkbox label={`${name}, ${days}`} checked={ticked} onChange={onTick}>
        {words}
      </Checkbox>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.card, paddingVertical: 4 },
  closed: { backgroundColor: tones.warning.tint, paddingVertical: space.chip },
});
