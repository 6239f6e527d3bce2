import { useNavigation } from '@react-navigation/native';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { Menu, MenuRow } from '../../components';
import { useText } from '../../i18n';
import { booksText } from '../../i18n/books';

export function FamilyBooksLink({ familyId }: { familyId: string }) {
  const t = useText(booksText);
  const navigation = useNavigation();
  return (
    <Menu>
      <MenuRow
        icon={PiggyBank}
        fill="green"
        title={t('familyBooks')}
        onPress={() => navigation.navigate('FamilyBooks', { familyId })}
      />
    </Menu>
  );
}
