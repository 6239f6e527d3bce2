import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Ball } from '../../components/art/Ball';
import { colors } from '../../theme';

/** Continues the native launch screen until we know who is signed in. */
export function LaunchScreen() {
  return (
    <View accessible role="img" aria-label="HoopBell" style={styles.screen}>
      <Svg width={144} height={144} viewBox="0 0 96 96">
        <Ball x={48} y={48} radius={42} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.blue,
  },
});
