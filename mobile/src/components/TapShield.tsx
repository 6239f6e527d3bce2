import { useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Prepared } from '../hooks/opening';

const DOUBLE_TAP_MS = 500;

/** Covers its parent for a moment, so that the second half of a double tap misses buttons that have just appeared. */
export function TapShield({ ms = DOUBLE_TAP_MS }) {
  const [raised, setRaised] = useState(true);
  const unseen = useContext(Prepared);
  useEffect(() => {
    if (unseen) return;
    const timer = setTimeout(() => setRaised(false), ms);
    return () => clearTimeout(timer);
  }, [unseen, ms]);
  return raised && <View style={StyleSheet.absoluteFill} collapsable={false} />;
}
