import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store';
import { invitationHeld } from '../../store/session';

/** Goes back to the invitation that someone has signed in to accept. */
export function useHeldInvitation() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const code = useAppSelector(state => state.session.invitation);
  useEffect(() => {
    if (!code) return;
    dispatch(invitationHeld(undefined));
    navigation.navigate('Invitation', { code });
  }, [navigation, dispatch, code]);
}
