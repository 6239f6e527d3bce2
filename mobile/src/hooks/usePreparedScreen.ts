import {
  CommonActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRuntime } from '../api/runtime';

type Routes = ReactNavigation.RootParamList;

const REST_MS = 50;

/**
 * Draws the screen that this one's main action opens, before the tap. It reads nothing
 * until it is opened, so it waits until `kept`, the read that it shows, has been fetched for offline use.
 */
export function usePreparedScreen<Name extends keyof Routes>(
  name: Name,
  params: Routes[Name] | null,
  kept?: QueryKey,
) {
  const navigation = useNavigation();
  const { queries } = useRuntime();
  // Equal params and keys are new objects at each render.
  const written = params && JSON.stringify({ params, kept });
  useFocusEffect(
    useCallback(() => {
      if (!written) return;
      const wanted: { params: object; kept?: QueryKey } = JSON.parse(written);
      const timer = setInterval(() => {
        if (wanted.kept && !queries.getQueryData(wanted.kept)) return;
        clearInterval(timer);
        navigation.dispatch(CommonActions.preload(name, wanted.params));
      }, REST_MS);
      return () => clearInterval(timer);
    }, [navigation, queries, name, written]),
  );
}
