import { type CalendarEntry, isRider } from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon, Row, Text, Touch } from '../../components';
import { useFormats, useText } from '../../i18n';
import { absencesText } from '../../i18n/absences';
import { attendanceText } from '../../i18n/attendance';
import { colors, cx, size, type Tone, tones } from '../../theme';
import { useShownDay } from './MonthView';
import { NOT_COMING, rideText, statusLooks } from './statusLooks';

interface BoxProps {
  day: string;
  tone: Tone;
  looks: { icon: Glyph; tone: Tone }[];
  /** What the icons say, for screen readers. */
  words: string[];
  /** Today, with its class still to come. */
  ahead: boolean;
  rides?: boolean;
}

const Box = memo(
  ({
    day,
    tone,
    looks,
    words,
    ahead,
    rides,
    selected,
    onShow,
  }: BoxProps & { selected: boolean; onShow(day: string): void }) => {
    const f = useFormats();
    const { text, tint } = tones[tone];
    return (
      <Touch
        aria-label={`${f.day(day)}: ${words.join(', ')}`}
        aria-current={selected}
        hitSlop={4}
        onPress={() => onShow(day)}
        style={[
          { backgroundColor: tint, borderColor: colors[text] },
          cx(styles, 'classDay', { ahead, selected }),
        ]}
      >
        <Text variant="secondary" bold color={ahead ? 'ink' : text}>
          {Number(day.slice(8))}
        </Text>
        <Row gap={0} wrap>
          {looks.map((look, index) => (
            <Icon
              key={index}
              glyph={look.icon}
              size={13}
              color={ahead ? 'ink' : tones[look.tone].text}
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
  },
);

export function DayBox(box: BoxProps) {
  const { day, show } = useShownDay();
  return <Box {...box} selected={box.day === day} onShow={show} />;
}

export const PlainDay = memo(
  ({ day, isToday }: { day: string; isToday: boolean }) => (
    <View style={cx(styles, 'plain', { today: isToday })}>
      <Text variant="secondary" color="ink" bold={isToday}>
        {Number(day.slice(8))}
      </Text>
    </View>
  ),
);

const isTold = (entry: CalendarEntry) =>
  entry.status === 'upcoming' && entry.absenceNotice;
const lookOf = (entry: CalendarEntry) =>
  isTold(entry) ? NOT_COMING : statusLooks[entry.status];

export function DayCell({
  day,
  entries,
  isToday,
}: {
  day: string;
  entries: CalendarEntry[];
  isToday: boolean;
}) {
  const t = useText(attendanceText);
  const absences = useText(absencesText);
  // With two classes on one day, an absence is what the parent must not miss.
  const lead = entries.find(entry => entry.status === 'absent') ?? entries[0];
  if (!lead) return <PlainDay day={day} isToday={isToday} />;
  const ride = entries.find(isRider);
  return (
    <DayBox
      day={day}
      tone={lookOf(lead).tone}
      looks={entries.map(lookOf)}
      words={[
        ...entries.map(entry =>
          isTold(entry) ? absences('notComing') : t(entry.status),
        ),
        ...(ride ? [t(rideText(ride))] : []),
      ]}
      ahead={isToday && lead.status === 'upcoming'}
      rides={Boolean(ride)}
    />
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
