import {
  Button,
  Callout,
  Divider,
  LanguageSwitch,
  Link,
} from '../../components';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { invitationsText } from '../../i18n/invitations';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store';
import { CourtPage } from './CourtPage';

export function StartScreen({ navigation }: ScreenProps<'Welcome'>) {
  const t = useText(authText);
  const invitations = useText(invitationsText);
  const expired = useAppSelector(state => state.session.expired);
  return (
    <CourtPage first title={t('tagline')} hint={t('pitch')}>
      {expired && <Callout tone="warning" text={t('expired')} />}
      <Button
        main
        label={t('signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button
        kind="secondary"
        label={t('createAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Link
        label={invitations('haveCode')}
        onPress={() => navigation.navigate('Invitation')}
      />
      <Divider />
      <LanguageSwitch />
    </CourtPage>
  );
}
