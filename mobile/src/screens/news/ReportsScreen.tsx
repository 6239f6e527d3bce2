import { newsApi } from '@hoopbell/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { usePagedRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  EmptyState,
  Menu,
  MenuRow,
  PagedList,
  Screen,
  Segmented,
  useToast,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';
import { ReportCard } from './ReportCard';

export function ReportsScreen() {
  const t = useText(newsText);
  const toast = useToast();
  const id = useAdminBranchId();
  const [tab, setTab] = useState<'reported' | 'muted'>('reported');
  const reported = usePagedRead(newsApi.reports, { id });
  const muted = usePagedRead(newsApi.muted, { id });
  const unmute = useWrite(newsApi.unmute, {
    onSuccess: () => toast(t('unmuteDone')),
    onError: error => toast(error.message, 'failure'),
  });

  return (
    <Screen title={t('reports')} read={tab === 'muted' ? muted : reported}>
      <Segmented
        tabs
        label={t('reports')}
        value={tab}
        onChange={setTab}
        options={[
          { value: 'reported', label: t('messages') },
          { value: 'muted', label: t('mutedMembers') },
        ]}
      />
      {tab === 'reported' ? (
        <PagedList
          read={reported}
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
      ) : (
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
            <Menu>
              <MenuRow
                icon={VolumeX}
                title={member.name}
                trailing={
                  <Button
                    small
                    kind="secondary"
                    label={t('unmute')}
                    name={`${t('unmute')}: ${member.name}`}
                    onPress={() => unmute.run({ id, memberId: member.id })}
                  />
                }
              />
            </Menu>
          )}
        </PagedList>
      )}
    </Screen>
  );
}
