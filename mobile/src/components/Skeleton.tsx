import { StyleSheet, View } from 'react-native';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { colors, size, space, tones } from '../theme';
import { Stack } from './layout';

/** Grey cards of the heights that the real ones will have. */
export function Skeleton({ heights = [88, 88, 88] }: { heights?: number[] }) {
  const t = useText(commonText);
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]}>
          <View style={styles.line} />
          {height > 60 && <View style={[styles.line, styles.short]} />}
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: size.border,
    borderColor: colors.divider,
    backgroundColor: tones.neutral.tint,
    padding: space.card,
    gap: space.chip,
  },
  line: { width: '60%', height: 12, backgroundColor: colors.divider },
  short: { width: '35%' },
});
