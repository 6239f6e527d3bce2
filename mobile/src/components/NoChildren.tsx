import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { EmptyState } from './EmptyState';

export function NoChildren() {
  const t = useText(commonText);
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={UserPlus}
      title={t('noChildren')}
      hint={t('noChildrenHint')}
      action={{
        label: t('addChild'),
        onPress: () => navigation.navigate('ChildForm', {}),
      }}
    />
  );
}
