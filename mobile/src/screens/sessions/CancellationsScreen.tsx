import { attendanceApi, classesApi, scheduleHorizon } from '@hoopbell/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Button,
  EmptyState,
  Footer,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Segmented,
  Stepper,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { closuresText } from '../../i18n/closures';
import { holidaysText } from '../../i18n/holidays';
import { sessionsText } from '../../i18n/sessions';
import type { ScreenProps } from '../../navigation/routes';
import { CancellableCard } from './CancellableCard';
import { ClosureCard } from './ClosureCard';

const TABS = ['closedDays', 'oneSession'] as const;

export function CancellationsScreen({
  navigation,
}: ScreenProps<'Cancellations'>) {
  const t = useText(closuresText);
  const admin = useText(sessionsText);
  const holidays = useText(holidaysText);
  const id = useAdminBranchId();
  const today = useToday();
  const [tab, setTab] = useState<(typeof TABS)[number]>('closedDays');
  const [date, setDate] = useState(today);
  const byDays = tab === 'closedDays';
  const closures = useRead(classesApi.closures, { id });
  const sessions = useRead(
    attendanceApi.sessions,
    byDays ? null : { id, date },
  );
  return (
    <Screen
      title={t('title')}
      read={byDays ? closures : sessions}
      footer={
        byDays && (
          <Footer>
            <Button
              main
              icon={CalendarOff}
              label={t('closeDays')}
              onPress={() => navigation.navigate('CloseDays')}
            />
          </Footer>
        )
      }
    >
      <Segmented
        tabs
        label={t('title')}
        options={TABS.map(value => ({ value, label: t(value) }))}
        value={tab}
        onChange={setTab}
      />
      {byDays && (
        <Menu>
          <MenuRow
            icon={CalendarHeart}
            fill="red"
            title={holidays('title')}
            hint={holidays('menuHint')}
            onPress={() => navigation.navigate('Holidays')}
          />
        </Menu>
      )}
      {byDays ? (
        <Loaded read={closures}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon={CalendarOff}
                title={t('none')}
                hint={t('noneHint')}
              />
            ) : (
              items.map(item => <ClosureCard key={item.id} closure={item} />)
            )
          }
        </Loaded>
      ) : (
        <>
          <Stepper
            unit="day"
            value={date}
            last={scheduleHorizon(today)}
            onChange={setDate}
          />
          <Loaded read={sessions}>
            {({ items }) =>
              items.length === 0 ? (
                <EmptyState
                  icon={CalendarDays}
                  title={admin('noSessions')}
                  hint={admin('noSessionsHint')}
                />
              ) : (
                items.map(item => (
                  <CancellableCard key={item.id} session={item} />
                ))
              )
            }
          </Loaded>
        </>
      )}
    </Screen>
  );
}
