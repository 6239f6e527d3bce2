import { useFocusEffect } from '@react-navigation/native';
import { useRuntime } from '../api/runtime';

/** Stops the display from dimming and locking while this screen is in front. */
export function useKeepAwake() {
  useFocusEffect(useRuntime().ports.keepAwake);
}
