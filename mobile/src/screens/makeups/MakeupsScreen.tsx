import { makeupsApi } from '@hoopbell/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import { usePagedRead } from '../../api/useRead';
import { Button, EmptyState, PagedList, Screen } from '../../components';
import { useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';
import type { ScreenProps } from '../../navigation/routes';
import { MakeupCard } from './MakeupCard';

export function MakeupsScreen({ navigation }: ScreenProps<'Makeups'>) {
  const t = useText(makeupsText);
  const makeups = usePagedRead(makeupsApi.list, {});
  return (
    <Screen title={t('makeups')} read={makeups}>
      <PagedList
        read={makeups}
        empty={
          <EmptyState
            icon={Repeat}
            title={t('none')}
            hint={t('noneHint')}
            action={{
              label: t('openCalendar'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Attendance' }),
            }}
          />
        }
      >
        {makeup => (
          <MakeupCard makeup={makeup}>
            {makeup.status === 'pending' && (
              <Button
                kind={makeup.target ? 'secondary' : 'primary'}
                label={t(makeup.target ? 'changeSlot' : 'pickAnother')}
                onPress={() =>
                  navigation.navigate('MakeupRequest', {
                    childId: makeup.childId,
                    missedSessionId: makeup.missedSessionId,
                  })
                }
              />
            )}
          </MakeupCard>
        )}
      </PagedList>
    </Screen>
  );
}
