import {
  type InvitationPreview,
  invitationsApi,
  offerName,
  securityApi,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useContext, useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Callout,
  Checkbox,
  FieldError,
  Footer,
  FormFooter,
  HeroCard,
  Link,
  Menu,
  MenuRow,
  Screen,
  Text,
  useToast,
} from '../../components';
import { AccountContext, useAccount } from '../../hooks/useAccount';
import { useOnward } from '../../hooks/useOnward';
import { useFormats, useLanguage, useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { invitationsText } from '../../i18n/invitations';
import { signUpText } from '../../i18n/signUp';
import { useAppDispatch } from '../../store';
import { invitationHeld } from '../../store/session';

export type Found = InvitationPreview & { code: string };

interface Props {
  invitation: Found;
}

function Accept({ invitation: { code, access } }: Props) {
  const t = useText(invitationsText);
  const signUp = useText(signUpText);
  const toast = useToast();
  const { call } = useRuntime();
  const { role } = useAccount();
  const navigation = useNavigation();
  const onward = useOnward();
  const [consent, setConsent] = useState<boolean>();
  const accept = useWrite(invitationsApi.accept, {
    onSuccess() {
      toast(t('accepted'));
      const screen = role === 'admin' ? 'MyPage' : 'Home';
      onward(() => navigation.navigate('Tabs', { screen }, { pop: true }));
      // The session stores the answer. By then this screen has closed, so a new duty's fresh start does not reopen it.
      call(securityApi.account, {}).catch(() => undefined);
    },
  });
  const needsConsent = access === 'full';

  return (
    <FormFooter
      error={accept.error}
      label={t('accept')}
      busy={accept.pending}
      onPress={() =>
        needsConsent && !consent ? setConsent(false) : accept.run({ code })
      }
    >
      {needsConsent && (
        <Checkbox
          label={signUp('guardianConsent')}
          checked={Boolean(consent)}
          onChange={setConsent}
        >
          <Text>{signUp('guardianConsent')}</Text>
        </Checkbox>
      )}
      <FieldError error={consent === false ? 'consent_required' : undefined} />
    </FormFooter>
  );
}

function SignUpOrIn({ invitation: { code, access } }: Props) {
  const t = useText(invitationsText);
  const auth = useText(authText);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function signUp() {
    // Signing up accepts the invitation, so it must not be opened again afterwards.
    dispatch(invitationHeld(undefined));
    navigation.navigate('SignUp', {
      invited: { code, asGuardian: access === 'full' },
    });
  }

  function signIn() {
    dispatch(invitationHeld(code));
    navigation.navigate('SignIn');
  }

  return (
    <Footer>
      <Button main label={auth('createAccount')} onPress={signUp} />
      <Link label={t('haveAccount')} onPress={signIn} />
    </Footer>
  );
}

/** Who invites and to what, and the way to say yes. */
export function InvitationOffer({ invitation }: Props) {
  const t = useText(invitationsText);
  const f = useFormats();
  const account = useContext(AccountContext);
  const { access, duty, invitedBy, branchName, expiresAt } = invitation;
  const offer = offerName(invitation, useLanguage());

  return (
    <Screen
      title={t('invitation')}
      footer={
        account ? (
          <Accept invitation={invitation} />
        ) : (
          <SignUpOrIn invitation={invitation} />
        )
      }
    >
      <HeroCard
        label={t('from', { name: invitedBy })}
        title={t(duty ? 'asStaff' : 'asGuardian')}
        detail={`${offer} · ${f.branch(branchName)}`}
      />
      <Menu>
        {duty && (
          <MenuRow
            icon={BadgeCheck}
            fill="orange"
            title={offer}
            hint={t('dutyHint')}
          />
        )}
        {access && (
          <MenuRow
            icon={CalendarCheck}
            fill="green"
            title={t('follow')}
            hint={t('followHint')}
          />
        )}
        {access === 'full' && (
          <MenuRow
            icon={Wallet}
            fill="orange"
            title={t('manage')}
            hint={t('manageHint')}
          />
        )}
        {!account && (
          <MenuRow
            icon={KeyRound}
            fill="yellow"
            title={t('ownSignIn')}
            hint={t('ownSignInHint')}
          />
        )}
      </Menu>
      <Text variant="secondary">
        {t('useNumber', { time: f.moment(expiresAt) })}
      </Text>
      {account && (
        <Callout
          tone="neutral"
          text={t('signedInAs', { name: account.name, phone: account.phone })}
        />
      )}
    </Screen>
  );
}
