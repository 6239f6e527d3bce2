import { StyleSheet, View } from 'react-native';
import { Wordmark } from '../../components/art/Wordmark';
import { colors } from '../../theme';

/** Continues the native launch screen until we know who is signed in. */
export function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <Wordmark />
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
