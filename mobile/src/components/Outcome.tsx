import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { type Fill, hardShadow, space } from '../theme';
import type { Glyph } from './Icon';
import { IconBox } from './IconBox';
import { Stack } from './layout';
import { Text } from './Text';

/** The top of a screen that reports how something went. */
export function Outcome({
  icon,
  fill,
  title,
  hint,
}: {
  icon: Glyph;
  fill: Fill;
  title: string;
  hint: string;
}) {
  useAnnouncement(title);
  return (
    <Stack align="center" gap={space.gutter} style={styles.outcome}>
      <View style={hardShadow}>
        <IconBox icon={icon} fill={fill} size={72} />
      </View>
      <Stack gap={4}>
        <Text variant="figure" center>
          {title}
        </Text>
        <Text color="muted" center>
          {hint}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingVertical: space.gutter },
});
