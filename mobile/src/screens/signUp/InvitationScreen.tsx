import { invitationsApi } from '@hoopbell/domain';
import Ticket from 'lucide-react-native/icons/ticket';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useWriteForm } from '../../api/useWriteForm';
import { EmptyState, FormField, FormFooter, Screen } from '../../components';
import { AccountContext } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { invitationsText } from '../../i18n/invitations';
import { linksText } from '../../i18n/links';
import type { ScreenProps } from '../../navigation/routes';
import { type Found, InvitationOffer } from './InvitationOffer';

/** Where an invitation's link opens and its code is typed, whether or not anyone is signed in. */
export function InvitationScreen({
  navigation,
  route,
}: ScreenProps<'Invitation'>) {
  const t = useText(invitationsText);
  const auth = useText(authText);
  const links = useText(linksText);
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

  const wayIn = useContext(AccountContext)
    ? { label: links('toStart'), onPress: navigation.popToTop }
    : { label: auth('signIn'), onPress: () => navigation.navigate('SignIn') };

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
      {/* The link in her messenger is how she comes back, long after it is used up. */}
      {linked && form.formState.errors.code ? (
        <EmptyState
          icon={Ticket}
          title={t('joinedBefore')}
          hint={t('joinedBeforeHint')}
          action={wayIn}
        />
      ) : (
        <EmptyState
          icon={Ticket}
          title={t('wasInvited')}
          hint={t('wasInvitedHint')}
        />
      )}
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
