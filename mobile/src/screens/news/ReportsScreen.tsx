import { newsApi } from '@hoopbell/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useGivenRecord } from '../../api/useGivenRecord';
import { usePagedRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  EmptyState,
  PagedList,
  Screen,
  Segmented,
  useToast,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';
import type { ScreenProps } from '../../navigation/routes';
import { PersonRow } from '../bars/PersonRow';
import { RemovedList } from './RemovedList';
import { ReportCard } from './ReportCard';

export function ReportsScreen({ route, navigation }: ScreenProps<'Reports'>) {
  const t = useText(newsText);
  const toast = useToast();
  const id = useAdminBranchId();
  const [tab, setTab] = useState<'reported' | 'removed' | 'muted'>('reported');
  const reported = usePagedRead(newsApi.reports, { id });
  const given = useGivenRecord(
    newsApi.reports,
    { id },
    route.params?.messageId,
  );
  const removed = usePagedRead(newsApi.removed, { id });
  const muted = usePagedRead(newsApi.muted, { id });
  const unmute = useWrite(newsApi.unmute, {
    onSuccess: () => toast(t('unmuteDone')),
    onError: error => toast(error.message, 'failure'),
  });

  return (
    <Screen title={t('reports')} read={{ reported, removed, muted }[tab]}>
      <Segmented
        tabs
        label={t('reports')}
        value={tab}
        onChange={next => {
          setTab(next);
          navigation.setParams({ messageId: undefined });
        }}
        options={[
          { value: 'reported', label: t('reported') },
          { value: 'removed', label: t('removed') },
          { value: 'muted', label: t('mutedMembers') },
        ]}
      />
      {tab === 'reported' && (
        <PagedList
          read={reported}
          given={given}
          empty={
            <EmptyState
              icon={ShieldCheck}
              tone="success"
              title={t('noReports')}
              hint={t('noReportsHint')}
            />
          }
        >
          {message => <ReportCard message={message} />}
        </PagedList>
      )}
      {tab === 'removed' && <RemovedList read={removed} />}
      {tab === 'muted' && (
        <PagedList
          read={muted}
          empty={
            <EmptyState
              icon={Volume2}
              title={t('noMuted')}
              hint={t('noMutedHint')}
            />
          }
        >
          {member => (
            <PersonRow
              person={member}
              action={t('unmute')}
              onPress={() => unmute.run({ id, memberId: member.id })}
            />
          )}
        </PagedList>
      )}
    </Screen>
  );
}
