import { attendanceApi } from '@hoopbell/domain';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useRead } from '../../api/useRead';
import { IconButton } from '../../components';
import { useAdminBranchId, useMay } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { fleetText } from '../../i18n/fleet';
import type { ScreenProps } from '../../navigation/routes';
import { ShuttleDay } from './ShuttleDay';

export function ShuttleScreen({ navigation, route }: ScreenProps<'Shuttle'>) {
  const t = useText(fleetText);
  const plans = useMay('shuttle.plan');
  const id = useAdminBranchId();
  const hasVans = useRead(attendanceApi.desk, plans ? { id } : null).data
    ?.hasVans;
  return (
    <ShuttleDay
      date={route.params.date}
      onDate={date => navigation.setParams({ date })}
      actions={
        hasVans && (
          <IconButton
            icon={Settings2}
            label={t('fleet')}
            onPress={() => navigation.navigate('Fleet')}
          />
        )
      }
    />
  );
}
