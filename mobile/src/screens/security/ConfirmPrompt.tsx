import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Card, MenuRow } from '../../components';
import { useText } from '../../i18n';
import { securityText } from '../../i18n/security';
import { CodeRefusal } from '../auth/CodeRefusal';
import { useChannels } from './useChannels';

/** Asks, without blocking anything, until a code has a way to reach the account's owner. */
export function ConfirmPrompt() {
  const t = useText(securityText);
  const navigation = useNavigation();
  const { channels, confirm, canAddEmail } = useChannels();
  const [first] = channels;
  if (channels.some(each => each.confirmed) || !(first || canAddEmail))
    return null;
  return (
    <>
      <Card flush tone="info">
        <MenuRow
          icon={ShieldCheck}
          fill="blue"
          title={t(first ? `confirm_${first.channel}` : 'addEmail')}
          hint={t('confirmWhy')}
          onPress={() =>
            first
              ? confirm.run(first.channel)
              : navigation.navigate('EditAccount')
          }
        />
      </Card>
      <CodeRefusal error={confirm.error} />
    </>
  );
}
