import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../api/runtime';
import { DiscardSheet } from '../components/DiscardSheet';
import { useOnward } from './useOnward';

/**
 * Asks before a screen with unsaved input is left. The screen renders `sheet`.
 * While `stepBack` is given, going back calls it and the screen stays.
 */
export function useLeaveGuard(unsaved: boolean, stepBack?: () => void) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const onward = useOnward();
  const [held, setHeld] = useState<NavigationAction>();
  const free = useRef(false);
  const { browser } = useRuntime().ports;

  useEffect(
    () => (unsaved ? browser?.holdPage() : undefined),
    [unsaved, browser],
  );
  // In a browser, a screen outlasts its route by a frame.
  const stacked = navigation
    .getState()
    ?.routes.some(route => route.key === key);
  usePreventRemove(unsaved && Boolean(stacked), ({ data: { action } }) => {
    if (free.current) navigation.dispatch(action);
    else if (stepBack) stepBack();
    else {
      comeToFront();
      setHeld(action);
    }
  });

  /** The side menu, or an alert, can try to close a covered screen, whose question nobody would see. */
  function comeToFront() {
    if (navigation.isFocused()) return;
    const above = [...(navigation.getState()?.routes ?? [])]
      .reverse()
      .findIndex(route => route.key === key);
    if (above > 0) navigation.dispatch(StackActions.pop(above));
  }

  /** Leaves without asking, as after a save. */
  function leave(go = () => navigation.goBack()) {
    free.current = true;
    setHeld(undefined);
    onward(go);
  }

  return {
    leave,
    sheet: held && (
      <DiscardSheet
        onConfirm={() => leave(() => navigation.dispatch(held))}
        onClose={() => setHeld(undefined)}
      />
    ),
  };
}
