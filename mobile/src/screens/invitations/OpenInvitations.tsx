import {
  type Invitation,
  invitationsApi,
  type MadeInvitation,
  offerName,
  seoulDay,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  ErrorCallout,
  Menu,
  MenuRow,
  Row,
  Section,
  Sheet,
  Text,
  useToast,
} from '../../components';
import { useFormats, useLanguage, useText } from '../../i18n';
import { invitationsText } from '../../i18n/invitations';

function InvitationSheet({
  invitation,
  onClose,
}: {
  invitation: Invitation;
  onClose(): void;
}) {
  const t = useText(invitationsText);
  const toast = useToast();
  const navigation = useNavigation();
  const { id, phone, branchId, familyId, access, duty } = invitation;

  const showing = {
    onSuccess(made: MadeInvitation) {
      onClose();
      navigation.navigate('InvitationMade', { invitation: made });
    },
  };
  const toFamily = useWrite(invitationsApi.inviteGuardian, showing);
  const toStaff = useWrite(invitationsApi.inviteStaff, showing);
  const revoke = useWrite(invitationsApi.revoke, {
    onSuccess() {
      toast(t('revoked'));
      onClose();
    },
  });

  function sendAgain() {
    if (duty) toStaff.run({ id: branchId, phone, duty });
    else if (familyId && access) toFamily.run({ id: familyId, phone, access });
  }

  return (
    <Sheet title={phone} onClose={onClose}>
      <Text>{t('notYet')}</Text>
      <ErrorCallout error={revoke.error ?? toFamily.error ?? toStaff.error} />
      <Row gap={10} align="stretch">
        <Button
          kind="danger"
          flex={1}
          label={t('revoke')}
          busy={revoke.pending}
          onPress={() => revoke.run({ id })}
        />
        <Button
          main
          flex={2}
          icon={Send}
          label={t('sendAgain')}
          busy={toFamily.pending || toStaff.pending}
          onPress={sendAgain}
        />
      </Row>
    </Sheet>
  );
}

/** Invitations that nobody has accepted yet; nothing when there are none. */
export function OpenInvitations({ items }: { items: Invitation[] }) {
  const t = useText(invitationsText);
  const f = useFormats();
  const language = useLanguage();
  const [opened, setOpened] = useState<Invitation>();

  return (
    <>
      {items.length > 0 && (
        <Section title={t('waiting')}>
          <Menu>
            {items.map(invitation => (
              <MenuRow
                key={invitation.id}
                icon={Hourglass}
                fill="yellow"
                title={invitation.phone}
                hint={t('until', {
                  offer: offerName(invitation, language),
                  date: f.shortDate(seoulDay(invitation.expiresAt)),
                })}
                onPress={() => setOpened(invitation)}
              />
            ))}
          </Menu>
        </Section>
      )}
      {opened && (
        <InvitationSheet
          invitation={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
