import { barsApi, type ChatMember, newsApi } from '@hoopbell/domain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { usePagedRead } from '../../api/useRead';
import {
  EmptyState,
  PagedList,
  Screen,
  Segmented,
  Text,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { barsText } from '../../i18n/bars';
import { BarSheet } from './BarSheet';
import { PersonRow } from './PersonRow';

const TABS = ['visitors', 'barred'] as const;

export function VisitorsScreen() {
  const t = useText(barsText);
  const f = useFormats();
  const id = useAdminBranchId();
  const [tab, setTab] = useState<(typeof TABS)[number]>('visitors');
  const [chosen, setChosen] = useState<ChatMember>();
  const visitors = usePagedRead(newsApi.visitors, { id });
  const barred = usePagedRead(barsApi.list, { id });
  const on = (instant: string) => ({ date: f.moment(instant) });

  return (
    <Screen title={t('title')} read={tab === 'barred' ? barred : visitors}>
      <Segmented
        tabs
        label={t('title')}
        options={TABS.map(value => ({ value, label: t(value) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'visitors' && Boolean(visitors.data?.length) && (
        <Text variant="secondary">{t('visitorsHint')}</Text>
      )}
      {tab === 'visitors' ? (
        <PagedList
          read={visitors}
          empty={
            <EmptyState
              icon={DoorOpen}
              title={t('noVisitors')}
              hint={t('noVisitorsHint')}
            />
          }
        >
          {visitor => (
            <PersonRow
              person={visitor}
              hint={`${t('signedUp', on(visitor.signedUpAt))} · ${t('messages', { count: visitor.messages })}`}
              action={t('bar')}
              onPress={setChosen}
            />
          )}
        </PagedList>
      ) : (
        <PagedList
          read={barred}
          empty={
            <EmptyState
              icon={ShieldCheck}
              tone="success"
              title={t('noBarred')}
              hint={t('noBarredHint')}
            />
          }
        >
          {account => (
            <PersonRow
              person={account}
              hint={t('barredOn', on(account.barredAt))}
              action={t('lift')}
              onPress={setChosen}
            />
          )}
        </PagedList>
      )}
      {chosen && (
        <BarSheet
          person={chosen}
          barred={tab === 'barred'}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
}
