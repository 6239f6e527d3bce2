import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Gives the Jest preset's inert AppState its documented behaviour, and returns a way to change it. */
export function playAppState() {
  const listeners = new Set();
  beforeEach(() => {
    AppState.currentState = 'active';
    AppState.addEventListener = (type, listener) => {
      if (type === 'change') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  });
  return state =>
    act(async () => {
      AppState.currentState = state;
      listeners.forEach(listener => listener(state));
    });
}
