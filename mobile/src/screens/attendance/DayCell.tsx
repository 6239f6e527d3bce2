import type { CalendarEntry } from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, Touch } from '../../components';
import { useFormats, useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { colors, cx, size, tones } from '../../theme';
import { statusLooks } from './statusLooks';

interface Props {
  day: string;
  entries: CalendarEntry[];
  isToday: boolean;
  selected: boolean;
  onPress(): void;
}

function ClassDay({
  day,
  entries,
  isToday,
  selected,
  onPress,
  lead,
}: Props & { lead: CalendarEntry }) {
  const t = useText(attendanceText);
  const f = useFormats();
  const { text, tint } = tones[statusLooks[lead.status].tone];
  const ahead = isToday && lead.status === 'upcoming';
  const rides = entries.some(entry => entry.shuttle);
  const words = [
    ...entries.map(entry => t(entry.status)),
    ...(rides ? [t('ridesShuttle')] : []),
  ];
  return (
    <Touch
      aria-label={`${f.day(day)}: ${words.join(', ')}`}
      hitSlop={4}
      onPress={onPress}
      style={[
        { backgroundColor: tint, borderColor: colors[text] },
        cx(styles, 'classDay', { ahead, selected }),
      ]}
    >
      <Text variant="secondary" bold color={ahead ? 'ink' : text}>
        {Number(day.slice(8))}
      </Text>
      <Row gap={0} wrap>
        {entries.map(({ sessionId, status }) => (
          <Icon
            key={sessionId}
            glyph={statusLooks[status].icon}
            size={13}
            color={ahead ? 'ink' : tones[statusLooks[status].tone].text}
          />
        ))}
      </Row>
      {rides && (
        <View style={styles.bus}>
          <Icon glyph={Bus} size={10} />
        </View>
      )}
    </Touch>
  );
}

export function DayCell(props: Props) {
  const { day, entries, isToday } = props;
  // With two classes on one day, an absence is what the parent must not miss.
  const lead = entries.find(entry => entry.status === 'absent') ?? entries[0];
  if (lead) return <ClassDay {...props} lead={lead} />;
  return (
    <View style={cx(styles, 'plain', { today: isToday })}>
      <Text variant="secondary" color="ink" bold={isToday}>
        {Number(day.slice(8))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plain: {
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.yellow },
  classDay: { minWidth: 0, borderWidth: size.border, alignItems: 'center' },
  ahead: { backgroundColor: colors.yellow, borderColor: colors.ink },
  selected: { boxShadow: `3px 3px 0 ${colors.ink}` },
  bus: {
    position: 'absolute',
    top: -5,
    right: -5,
    padding: 2,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.ink,
    backgroundColor: colors.orange,
  },
});
