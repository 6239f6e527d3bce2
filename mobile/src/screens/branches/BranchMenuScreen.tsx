import { attendanceApi, branchesApi } from '@hoopbell/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Landmark from 'lucide-react-native/icons/landmark';
import { useRead } from '../../api/useRead';
import { Card, Menu, MenuRow, Screen } from '../../components';
import { useAdminBranchId, useMay } from '../../hooks/useAccount';
import { useLaptop } from '../../hooks/useLaptop';
import { useText } from '../../i18n';
import { branchText } from '../../i18n/branch';
import { commonText } from '../../i18n/common';
import { sessionsText } from '../../i18n/sessions';
import type { ScreenProps } from '../../navigation/routes';
import { Doors, doorsWhere } from './Doors';
import { useBranchDoors } from './useBranchDoors';

function useBranchMenu() {
  const common = useText(commonText);
  const desk = useRead(attendanceApi.desk, { id: useAdminBranchId() }).data;
  return {
    subtitle: desk && common('branch', { name: desk.branchName }),
    groups: useBranchDoors(desk),
  };
}

export function BranchMenuScreen({ navigation }: ScreenProps<'BranchMenu'>) {
  const t = useText(branchText);
  const admin = useText(sessionsText);
  const laptop = useLaptop();
  const id = useAdminBranchId();
  const manages = useMay('branch.manage');
  const details = useRead(branchesApi.details, manages ? { id } : null).data;
  const { subtitle, groups } = useBranchMenu();
  // A coach has few doors, and a laptop has room for all that its side menu lacks.
  const short = manages && !laptop;
  return (
    <Screen wide title={admin('manageBranch')} subtitle={subtitle}>
      {details?.bankAccount === null && (
        <Card main flush tone="warning">
          <MenuRow
            icon={Landmark}
            fill="yellow"
            title={t('noAccount')}
            hint={t('noAccountHint')}
            onPress={() => navigation.navigate('BranchDetails')}
          />
        </Card>
      )}
      <Doors
        groups={doorsWhere(groups, ({ to, daily, inUse }) =>
          short ? daily || inUse : !laptop?.sections.includes(to),
        )}
      />
      {short && (
        <Menu>
          <MenuRow
            icon={Ellipsis}
            fill="ink"
            title={t('more')}
            hint={t('moreHint')}
            onPress={() => navigation.navigate('BranchMore')}
          />
        </Menu>
      )}
    </Screen>
  );
}

export function BranchMoreScreen() {
  const t = useText(branchText);
  const { subtitle, groups } = useBranchMenu();
  return (
    <Screen wide title={t('more')} subtitle={subtitle}>
      <Doors groups={doorsWhere(groups, door => !door.daily)} />
    </Screen>
  );
}
