import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void) {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

export const useAppState = () =>
  useSyncExternalStore(watchAppState, () => AppState.currentState);
