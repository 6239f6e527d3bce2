import type { Home } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { Card, MenuRow } from '../../components';
import { useText } from '../../i18n';
import { childrenText } from '../../i18n/children';

/** Asks a family that has joined for the details that the desk left out. */
export function MissingDetails({
  child: { id, name, incomplete },
}: {
  child: Home['children'][number];
}) {
  const t = useText(childrenText);
  const navigation = useNavigation();
  if (!incomplete) return null;
  return (
    <Card flush tone="warning">
      <MenuRow
        icon={Pencil}
        fill="yellow"
        title={t('finishDetails', { name })}
        hint={t('finishHint')}
        onPress={() => navigation.navigate('ChildForm', { childId: id })}
      />
    </Card>
  );
}
