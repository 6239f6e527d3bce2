import { StyleSheet, View } from 'react-native';
import Svg, { Text, TSpan } from 'react-native-svg';
import { colors, fonts, hardShadow, outline } from '../../theme';

export function Wordmark() {
  return (
    <View accessible role="img" aria-label="HoopBell" style={styles.plate}>
      <Svg aria-hidden width={174} height={48}>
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
