import Bus from 'lucide-react-native/icons/bus';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { IconButton, Loaded, Screen } from '../../components';
import { useLaptop } from '../../hooks/useLaptop';
import { useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import type { ScreenProps } from '../../navigation/routes';
import { RosterTable } from './RosterTable';
import { SaveBar } from './SaveBar';
import { useRoster } from './useRoster';

export function RosterScreen({ navigation, route }: ScreenProps<'Roster'>) {
  const t = useText(sessionsText);
  const { roster, session, when } = useRoster(route.params.sessionId);
  const { data } = roster;
  const laptop = useLaptop();
  return (
    <Screen
      bare={Boolean(data)}
      title={session?.title ?? t('takeAttendance')}
      subtitle={when}
      read={roster}
      actions={
        session && (
          <>
            {laptop && data && <laptop.PrintRoster roster={data} />}
            <IconButton
              icon={History}
              label={t('history')}
              onPress={() => navigation.navigate('RosterHistory', route.params)}
            />
            <IconButton
              icon={Bus}
              label={t('shuttleList')}
              onPress={() =>
                navigation.navigate('Shuttle', { date: session.date })
              }
            />
          </>
        )
      }
      footer={
        data && data.session.status !== 'cancelled' && <SaveBar roster={data} />
      }
    >
      <Loaded read={roster} skeleton={[44, 54, 44, 320]}>
        {loaded => <RosterTable roster={loaded} />}
      </Loaded>
    </Screen>
  );
}
