import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { MOTION_MS } from '../theme';

/** Goes from 0 to 1 as soon as it is `ready`; at once for someone who has asked for less motion. */
export function useEntrance(ready = true) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (!ready) return;
    void AccessibilityInfo.isReduceMotionEnabled().then(reduced =>
      Animated.timing(progress, {
        toValue: 1,
        duration: reduced ? 0 : MOTION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
    return () => progress.stopAnimation();
  }, [progress, ready]);
  return progress;
}
