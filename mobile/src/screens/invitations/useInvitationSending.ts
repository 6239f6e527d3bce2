import {
  dialledDigits,
  invitationMessage,
  type MadeInvitation,
} from '@hoopbell/domain';
import { Linking } from 'react-native';
import { useRuntime } from '../../api/runtime';
import { useToast } from '../../components';
import { useLanguage, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { invitationsText } from '../../i18n/invitations';

/** Hands an invitation to any messenger, or to a ready text message, so that the server needs no SMS provider. */
export function useInvitationSender() {
  const t = useText(invitationsText);
  const common = useText(commonText);
  const toast = useToast();
  const { http, sharing } = useRuntime().ports;
  const language = useLanguage();

  return (invitation: MadeInvitation) => {
    // A server that has not been told its public address gives only the path.
    const url = http.getUri({ url: invitation.url });
    const message = invitationMessage({ ...invitation, url }, language);
    // Android reads the body after a question mark, and iOS after an ampersand.
    const sms = `sms:${dialledDigits(invitation.phone)}?&body=${encodeURIComponent(message)}`;

    return {
      url,
      share: () =>
        sharing
          .shareText(message)
          .catch(() => toast(common('cannotShare'), 'failure')),
      text: () =>
        Linking.openURL(sms).catch(() => toast(t('cannotText'), 'failure')),
    };
  };
}
