import { type Makeup, makeupsApi } from '@hoopbell/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import { useGivenRecord } from '../../api/useGivenRecord';
import { usePagedRead, useRead } from '../../api/useRead';
import { EmptyState, PagedList, Screen } from '../../components';
import { useMayForChild } from '../../hooks/useFamilies';
import { useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';
import type { ScreenProps } from '../../navigation/routes';
import { FamilyActions } from './FamilyActions';
import { MakeupCard } from './MakeupCard';
import { Unrequested } from './Unrequested';

const isReplaced = (
  { childId, missedSessionId }: Makeup,
  requests: Makeup[] = [],
) =>
  requests.some(
    other =>
      other.childId === childId &&
      other.missedSessionId === missedSessionId &&
      !other.withdrawnByFamily,
  );

export function MakeupsScreen({ navigation, route }: ScreenProps<'Makeups'>) {
  const t = useText(makeupsText);
  const makeups = usePagedRead(makeupsApi.list, {});
  const absences = useRead(makeupsApi.unrequested, {}).data?.items ?? [];
  const mayRequest = useMayForChild('makeup.request');
  const given = useGivenRecord(makeupsApi.list, {}, route.params?.makeupId);
  return (
    <Screen title={t('makeups')} read={makeups}>
      {!route.params?.makeupId && <Unrequested items={absences} />}
      <PagedList
        read={makeups}
        given={given}
        empty={
          absences.length === 0 && (
            <EmptyState
              icon={Repeat}
              title={t('none')}
              hint={t('noneHint')}
              action={{
                label: t('openCalendar'),
                onPress: () =>
                  navigation.popTo('Tabs', { screen: 'Attendance' }),
              }}
            />
          )
        }
      >
        {makeup => (
          <MakeupCard makeup={makeup}>
            {mayRequest(makeup.childId) && (
              <FamilyActions
                makeup={makeup}
                replaced={isReplaced(makeup, makeups.data)}
              />
            )}
          </MakeupCard>
        )}
      </PagedList>
    </Screen>
  );
}
