import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { MOTION_MS } from '../theme';

/** Goes from 0 to 1 on mount; at once for someone who has asked for less motion. */
export function useEntrance() {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(reduced =>
      Animated.timing(progress, {
        toValue: 1,
        duration: reduced ? 0 : MOTION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
    return () => progress.stopAnimation();
  }, [progress]);
  return progress;
}
