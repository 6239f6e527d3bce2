import { invitationsApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { useWrite } from '../../api/useWrite';
import { useToast } from '../../components';
import { useOnward } from '../../hooks/useOnward';
import { useInvitationSender } from './useInvitationSending';

/** Invites a family that the desk entered, and opens the ready text message. Its link and code wait behind that, for a laptop that sends no texts. */
export function useFamilyInvitation(familyId: string, phone: string) {
  const navigation = useNavigation();
  const toast = useToast();
  const onward = useOnward();
  const sendingOf = useInvitationSender();
  const { run, pending } = useWrite(invitationsApi.inviteGuardian, {
    onSuccess: invitation =>
      onward(() => {
        navigation.navigate('InvitationMade', { invitation });
        void sendingOf(invitation).text();
      }),
    onError: error => toast(error.message, 'failure'),
  });
  return { pending, send: () => run({ id: familyId, phone, access: 'full' }) };
}
