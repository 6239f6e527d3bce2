import { StyleSheet, View } from 'react-native';
import { colors, type Fill, outline, textOn } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

export function Badge({
  label,
  fill = 'white',
  icon,
}: {
  label: string;
  fill?: Fill;
  icon?: Glyph;
}) {
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {icon && <Icon glyph={icon} size={13} color={textOn(fill)} />}
      <Text variant="label" color={textOn(fill)}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }) {
  return (
    <View style={[styles.pill, styles.count]}>
      <Text variant="caption">{count > 99 ? '99+' : count}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...outline,
    borderRadius: 999,
    paddingHorizontal: 8,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  count: {
    backgroundColor: colors.orange,
    paddingHorizontal: 5,
    paddingVertical: 0,
  },
});
