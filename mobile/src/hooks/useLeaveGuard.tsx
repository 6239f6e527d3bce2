import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { useText } from '../i18n';
import { familyText } from '../i18n/family';
import { useOnward } from './useOnward';

/**
 * Asks before a screen with unsaved input is left. The screen renders `sheet`.
 * While `stepBack` is given, going back calls it and the screen stays.
 */
export function useLeaveGuard(unsaved: boolean, stepBack?: () => void) {
  const t = useText(familyText);
  const navigation = useNavigation();
  const onward = useOnward();
  const [held, setHeld] = useState<NavigationAction>();
  const free = useRef(false);

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (free.current) navigation.dispatch(action);
    else if (stepBack) stepBack();
    else setHeld(action);
  });

  /** Leaves without asking, as after a save. */
  function leave(go = () => navigation.goBack()) {
    free.current = true;
    setHeld(undefined);
    onward(go);
  }

  return {
    leave,
    sheet: held && (
      <ConfirmSheet
        title={t('leaveTitle')}
        message={t('leaveMessage')}
        confirmLabel={t('leave')}
        onConfirm={() => leave(() => navigation.dispatch(held))}
        onClose={() => setHeld(undefined)}
      />
    ),
  };
}
