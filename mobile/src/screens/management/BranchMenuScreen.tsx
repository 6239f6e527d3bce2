import { attendanceApi, managementApi } from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Flag from 'lucide-react-native/icons/flag';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useRead } from '../../api/useRead';
import {
  Card,
  CountBadge,
  Menu,
  MenuRow,
  Screen,
  Section,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { adminText } from '../../i18n/admin';
import { branchText } from '../../i18n/branch';
import { closuresText } from '../../i18n/closures';
import { commonText } from '../../i18n/common';
import { directoryText } from '../../i18n/directory';
import { ledgerText } from '../../i18n/ledger';
import { makeupsText } from '../../i18n/makeups';
import { newsText } from '../../i18n/news';
import { timetableText } from '../../i18n/timetable';
import type { ScreenProps } from '../../navigation/routes';

const waiting = (count = 0) => count > 0 && <CountBadge count={count} />;

export function BranchMenuScreen({ navigation }: ScreenProps<'BranchMenu'>) {
  const t = useText(branchText);
  const admin = useText(adminText);
  const common = useText(commonText);
  const timetable = useText(timetableText);
  const closures = useText(closuresText);
  const directory = useText(directoryText);
  const ledger = useText(ledgerText);
  const makeups = useText(makeupsText);
  const news = useText(newsText);
  const date = useToday();
  const id = useAdminBranchId();
  const desk = useRead(attendanceApi.desk, { id }).data;
  const details = useRead(managementApi.details, { id }).data;
  return (
    <Screen
      title={admin('manageBranch')}
      subtitle={desk && common('branch', { name: desk.branchName })}
    >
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
      <Section title={t('timetable')}>
        <Menu>
          <MenuRow
            icon={LayoutGrid}
            fill="blue"
            title={timetable('classes')}
            hint={t('classesHint')}
            onPress={() => navigation.navigate('Timetable')}
          />
          <MenuRow
            icon={CalendarOff}
            fill="blue"
            title={closures('title')}
            hint={t('closuresHint')}
            onPress={() => navigation.navigate('Cancellations')}
          />
        </Menu>
      </Section>
      <Section title={t('members')}>
        <Menu>
          <MenuRow
            icon={Users}
            fill="green"
            title={directory('families')}
            hint={t('familiesHint')}
            onPress={() => navigation.navigate('Families')}
          />
          <MenuRow
            icon={Wallet}
            fill="orange"
            title={ledger('paymentStatus')}
            hint={t('paymentsHint')}
            trailing={waiting(desk?.unpaidInvoices)}
            onPress={() => navigation.navigate('PaymentStatus')}
          />
          <MenuRow
            icon={Repeat}
            fill="yellow"
            title={makeups('approvals')}
            hint={t('makeupsHint')}
            trailing={waiting(desk?.pendingMakeups)}
            onPress={() => navigation.navigate('MakeupApprovals')}
          />
        </Menu>
      </Section>
      <Section title={t('running')}>
        <Menu>
          <MenuRow
            icon={Bus}
            title={admin('shuttleList')}
            hint={t('shuttleHint')}
            onPress={() => navigation.navigate('Shuttle', { date })}
          />
          <MenuRow
            icon={Flag}
            title={news('reports')}
            hint={t('reportsHint')}
            onPress={() => navigation.navigate('Reports')}
          />
          <MenuRow
            icon={MapPin}
            title={t('details')}
            hint={t('detailsHint')}
            onPress={() => navigation.navigate('BranchDetails')}
          />
        </Menu>
      </Section>
    </Screen>
  );
}
