import { branchesApi } from '@hoopbell/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useRead } from '../../api/useRead';
import {
  Badge,
  Button,
  Footer,
  Loaded,
  Menu,
  MenuRow,
  Screen,
} from '../../components';
import { useLatestAccount } from '../../hooks/useLatestAccount';
import { useText } from '../../i18n';
import { staffText } from '../../i18n/staff';
import type { ScreenProps } from '../../navigation/routes';

export function BranchesScreen({ navigation }: ScreenProps<'Branches'>) {
  const t = useText(staffText);
  // Reading the account again brings a new name to the header's switch.
  const { adminBranchId } = useLatestAccount();
  const branches = useRead(branchesApi.branches, {});

  return (
    <Screen
      title={t('branches')}
      read={branches}
      footer={
        <Footer>
          <Button
            main
            icon={Plus}
            label={t('addBranch')}
            onPress={() => navigation.navigate('BranchName')}
          />
        </Footer>
      }
    >
      <Loaded read={branches} skeleton={[190]}>
        {({ items }) => (
          <Menu>
            {items.map(({ id, name, district }) => (
              <MenuRow
                key={id}
                icon={MapPin}
                fill={id === adminBranchId ? 'blue' : 'white'}
                title={name}
                hint={district}
                trailing={
                  id === adminBranchId && (
                    <Badge fill="green" label={t('workingHere')} />
                  )
                }
                onPress={() =>
                  navigation.navigate('BranchName', { branchId: id })
                }
              />
            ))}
          </Menu>
        )}
      </Loaded>
    </Screen>
  );
}
