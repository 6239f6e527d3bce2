import { StyleSheet, View } from 'react-native';
import { colors, type Fill, outline, textOn } from '../theme';
import { type Glyph, Icon } from './Icon';

export function IconBox({
  icon,
  fill = 'white',
  size = 36,
}: {
  icon: Glyph;
  fill?: Fill;
  size?: number;
}) {
  return (
    <View
      style={[
        styles.box,
        { width: size, height: size, backgroundColor: colors[fill] },
      ]}
    >
      <Icon glyph={icon} size={size / 2} color={textOn(fill)} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...outline, alignItems: 'center', justifyContent: 'center' },
});
