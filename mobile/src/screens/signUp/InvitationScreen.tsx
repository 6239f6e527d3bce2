import { invitationsApi } from '@hoopbell/domain';
import Ticket from 'lucide-react-native/icons/ticket';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWriteForm } from '../../api/useWriteForm';
import { EmptyState, FormField, FormFooter, Screen } from '../../components';
import { useText } from '../../i18n';
import { invitationsText } from '../../i18n/invitations';
import type { ScreenProps } from '../../navigation/routes';
import { type Found, InvitationOffer } from './InvitationOffer';

/** Where an invitation's link opens and its code is typed, whether or not anyone is signed in. */
export function InvitationScreen({ route }: ScreenProps<'Invitation'>) {
  const t = useText(invitationsText);
  const linked = route.params?.code;
  const [invitation, setInvitation] = useState<Found>();
  const { form, control, submit, pending, error } = useWriteForm(
    invitationsApi.preview,
    { code: '' },
    (preview, { code }) => setInvitation({ ...preview, code }),
  );

  const lookUp = useEffectEvent((code: string) => {
    setInvitation(undefined);
    form.setValue('code', code);
    void submit();
  });
  useEffect(() => {
    if (linked) lookUp(linked);
  }, [linked]);

  if (invitation) return <InvitationOffer invitation={invitation} />;
  return (
    <Screen
      title={t('invitation')}
      footer={
        <FormFooter
          error={error}
          label={t('next')}
          busy={pending}
          onPress={submit}
        />
      }
    >
      <EmptyState
        icon={Ticket}
        title={t('wasInvited')}
        hint={t('wasInvitedHint')}
      />
      <FormField
        control={control}
        name="code"
        label={t('code')}
        hint={t('codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
