import { attendanceApi, type RosterEvent } from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import Pointer from 'lucide-react-native/icons/pointer';
import QrCode from 'lucide-react-native/icons/qr-code';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { usePagedRead } from '../../api/useRead';
import {
  Badge,
  EmptyState,
  Menu,
  MenuRow,
  PagedList,
  Screen,
  Stack,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { attendanceText } from '../../i18n/attendance';
import type { ScreenProps } from '../../navigation/routes';
import { statusLooks } from '../attendance/statusLooks';
import { useRoster } from './useRoster';

function ChangeRow({ name, status, shuttle }: RosterEvent['changes'][number]) {
  const t = useText(sessionsText);
  const attendance = useText(attendanceText);
  const { fill, icon } = statusLooks[status?.to ?? 'not_recorded'];
  return (
    <MenuRow
      title={name || t('formerMember')}
      hint={
        status?.from ? t('was', { status: attendance(status.from) }) : undefined
      }
      trailing={
        <Stack gap={4} align="flex-end">
          {status && (
            <Badge
              fill={fill}
              icon={icon}
              label={status.to ? attendance(status.to) : t('unmarked')}
            />
          )}
          {shuttle && (
            <Badge
              fill={shuttle.to ? 'orange' : 'white'}
              icon={Bus}
              label={t(shuttle.to ? 'onShuttle' : 'offShuttle')}
            />
          )}
        </Stack>
      }
    />
  );
}

export function RosterHistoryScreen({ route }: ScreenProps<'RosterHistory'>) {
  const t = useText(sessionsText);
  const f = useFormats();
  const { session } = useRoster(route.params.sessionId);
  const history = usePagedRead(attendanceApi.history, {
    id: route.params.sessionId,
  });
  return (
    <Screen
      title={t('history')}
      subtitle={session && `${session.title} · ${f.day(session.date)}`}
      read={history}
    >
      <PagedList
        read={history}
        empty={
          <EmptyState
            icon={History}
            title={t('noHistory')}
            hint={t('noHistoryHint')}
          />
        }
      >
        {({ by, at, method, changes }) => (
          <Menu>
            <MenuRow
              icon={method === 'qr' ? QrCode : Pointer}
              fill="ink"
              title={by || t('formerMember')}
              hint={`${f.moment(at)} · ${t(method)}`}
            />
            {changes.map(change => (
              <ChangeRow key={change.childId} {...change} />
            ))}
          </Menu>
        )}
      </PagedList>
    </Screen>
  );
}
