import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useLaptop } from '../hooks/useLaptop';
import type { Key } from '../ports/laptop';

/** Acts on keys while this screen is in front. An open sheet takes them all. */
export function useKeys(
  actions: Partial<Record<Key, () => void>>,
  { ofSheet = false } = {},
) {
  const laptop = useLaptop();
  const navigation = useNavigation();
  const act = useEffectEvent((key: Key, inSheet: boolean) => {
    const action =
      navigation.isFocused() && inSheet === ofSheet && actions[key];
    if (action) action();
    return Boolean(action);
  });
  useEffect(
    () => laptop?.watchKeys((key, inSheet) => act(key, inSheet)),
    [laptop],
  );
}
