import { StyleSheet, View } from 'react-native';
import { colors, type Fill, outline, textOn } from '../theme';
import { Text } from './Text';

export function Avatar({
  name,
  fill = 'yellow',
  size = 40,
}: {
  name: string;
  fill?: Fill;
  size?: number;
}) {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[fill] },
      ]}
    >
      <Text
        bold
        variant={size > 44 ? 'header' : 'body'}
        color={textOn(fill)}
        allowFontScaling={false}
      >
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    ...outline,
    borderRadius: 999,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
