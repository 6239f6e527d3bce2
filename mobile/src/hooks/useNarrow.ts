import { useWindowDimensions } from 'react-native';

/** The phone is small, or its text large, so that a line holds little. */
export function useNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}
