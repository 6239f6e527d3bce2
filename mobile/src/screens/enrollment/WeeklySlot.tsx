import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { useFormats } from '../../i18n';
import { colors, cx, outline, tones } from '../../theme';

interface Props {
  weekday: number;
  startTime: string;
  muted?: boolean;
}

/** The square that says when a class meets. */
export function WeeklySlot({ weekday, startTime, muted }: Props) {
  const f = useFormats();
  const color = muted ? 'muted' : 'white';
  return (
    <View style={cx(styles, 'slot', { muted })}>
      <Text variant="label" color={color}>
        {f.weekday(weekday)}
      </Text>
      <Text bold color={color}>
        {startTime}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    ...outline,
    minWidth: 58,
    minHeight: 58,
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.blue,
  },
  muted: { backgroundColor: tones.neutral.tint },
});
