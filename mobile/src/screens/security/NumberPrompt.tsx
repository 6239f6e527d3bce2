import { NO_NUMBER } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Card, MenuRow } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { lockedOutText } from '../../i18n/lockedOut';

/** Asks an account whose number was freed for its right one. */
export function NumberPrompt() {
  const t = useText(lockedOutText);
  const navigation = useNavigation();
  if (useAccount().phone !== NO_NUMBER) return null;
  return (
    <Card flush tone="warning">
      <MenuRow
        icon={Smartphone}
        fill="yellow"
        title={t('enterNumber')}
        hint={t('enterNumberWhy')}
        onPress={() => navigation.navigate('EditAccount')}
      />
    </Card>
  );
}
