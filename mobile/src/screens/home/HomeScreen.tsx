import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { Menu, MenuRow, Screen } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { homeText } from '../../i18n/home';
import { ConfirmPrompt } from '../security/ConfirmPrompt';

export function HomeScreen() {
  const t = useText(homeText);
  const common = useText(commonText);
  const navigation = useNavigation();
  const { name } = useAccount();
  return (
    <Screen title={t('hello', { name })}>
      <ConfirmPrompt />
      <Menu>
        <MenuRow
          icon={LayoutGrid}
          title={common('Classes')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Classes' })}
        />
        <MenuRow
          icon={CalendarCheck}
          title={common('Attendance')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Attendance' })}
        />
      </Menu>
    </Screen>
  );
}
