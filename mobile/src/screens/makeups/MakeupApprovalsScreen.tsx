import { makeupsApi } from '@hoopbell/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { usePagedRead } from '../../api/useRead';
import { EmptyState, PagedList, Screen, Segmented } from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';
import { ApprovalCard } from './ApprovalCard';
import { MakeupCard } from './MakeupCard';

const VIEWS = ['waiting', 'history'] as const;

export function MakeupApprovalsScreen() {
  const t = useText(makeupsText);
  const id = useAdminBranchId();
  const [view, setView] = useState<(typeof VIEWS)[number]>('waiting');
  const makeups = usePagedRead(makeupsApi.ofBranch, { id, view });
  return (
    <Screen title={t('approvals')} read={makeups}>
      <Segmented
        tabs
        label={t('approvals')}
        options={VIEWS.map(value => ({ value, label: t(value) }))}
        value={view}
        onChange={setView}
      />
      <PagedList
        read={makeups}
        empty={
          <EmptyState
            icon={Repeat}
            title={t(`no_${view}`)}
            hint={t(`no_${view}Hint`)}
          />
        }
      >
        {makeup =>
          view === 'waiting' ? (
            <ApprovalCard makeup={makeup} />
          ) : (
            <MakeupCard forStaff makeup={makeup} />
          )
        }
      </PagedList>
    </Screen>
  );
}
