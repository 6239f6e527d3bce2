import { makeupsApi } from '@hoopbell/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useGivenRecord } from '../../api/useGivenRecord';
import { usePagedRead } from '../../api/useRead';
import { EmptyState, PagedList, Screen, Segmented } from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';
import type { ScreenProps } from '../../navigation/routes';
import { ApprovalCard } from './ApprovalCard';
import { DecidedCard } from './DecidedCard';

const VIEWS = ['waiting', 'history'] as const;

export function MakeupApprovalsScreen({
  navigation,
  route,
}: ScreenProps<'MakeupApprovals'>) {
  const t = useText(makeupsText);
  const id = useAdminBranchId();
  const [view, setView] = useState<(typeof VIEWS)[number]>('waiting');
  const makeups = usePagedRead(makeupsApi.ofBranch, { id, view });
  const given = useGivenRecord(
    makeupsApi.ofBranch,
    { id },
    route.params?.makeupId,
  );
  return (
    <Screen title={t('approvals')} read={makeups}>
      <Segmented
        tabs
        label={t('approvals')}
        options={VIEWS.map(value => ({ value, label: t(value) }))}
        value={view}
        onChange={chosen => {
          setView(chosen);
          navigation.setParams({ makeupId: undefined });
        }}
      />
      <PagedList
        read={makeups}
        given={given}
        empty={
          <EmptyState
            icon={Repeat}
            title={t(`no_${view}`)}
            hint={t(`no_${view}Hint`)}
          />
        }
      >
        {makeup =>
          makeup.status === 'pending' && makeup.target ? (
            <ApprovalCard makeup={makeup} />
          ) : (
            <DecidedCard makeup={makeup} />
          )
        }
      </PagedList>
    </Screen>
  );
}
