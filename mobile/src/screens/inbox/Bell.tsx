import { useNavigation } from '@react-navigation/native';
import BellIcon from 'lucide-react-native/icons/bell';
import { IconButton } from '../../components';
import { useText } from '../../i18n';
import { inboxText } from '../../i18n/inbox';
import { usePushes } from './usePushes';
import { useUnreadCount } from './useUnreadCount';

/** For the header of the first tab, which stays mounted until sign-out and so hears every push. */
export function Bell() {
  const t = useText(inboxText);
  const navigation = useNavigation();
  const count = useUnreadCount();
  usePushes();
  return (
    <IconButton
      icon={BellIcon}
      label={count > 0 ? t('unread', { count }) : t('notices')}
      count={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
