import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { Button } from '../../components';
import { useText } from '../../i18n';
import { classNoticesText } from '../../i18n/classNotices';

export function WriteToClass({ classId }: { classId: string }) {
  const t = useText(classNoticesText);
  const navigation = useNavigation();
  return (
    <Button
      small
      kind="secondary"
      icon={Megaphone}
      label={t('writeToClass')}
      onPress={() => navigation.navigate('NewClassNotice', { classId })}
    />
  );
}
