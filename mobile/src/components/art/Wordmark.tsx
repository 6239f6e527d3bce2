import { StyleSheet, View } from 'react-native';
import Svg, { Text, TSpan } from 'react-native-svg';
import { colors, fonts, hardShadow, outline } from '../../theme';

/** `bare` is smaller, and off its plate. */
export function Wordmark({ bare }: { bare?: boolean }) {
  const scale = bare ? 0.78 : 1;
  return (
    <View
      accessible
      role="img"
      aria-label="HoopBell"
      style={!bare && styles.plate}
    >
      <Svg
        aria-hidden
        viewBox="0 0 174 48"
        width={174 * scale}
        height={48 * scale}
      >
        <Text
          x={17}
          y={35}
          fontFamily={fonts.en.bold}
          fontSize={32}
          fill={colors.blue}
        >
          Hoop<TSpan fill={colors.orange}>Bell</TSpan>
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { ...outline, ...hardShadow, backgroundColor: colors.white },
});
