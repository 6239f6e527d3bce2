import { tuitionApi } from '@hoopbell/domain';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { usePagedRead } from '../../api/useRead';
import {
  Card,
  EmptyState,
  PagedList,
  Screen,
  Segmented,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';
import type { ScreenProps } from '../../navigation/routes';
import { LedgerEntry } from './LedgerEntry';

export function ClassLedgerScreen({ route }: ScreenProps<'ClassLedger'>) {
  const t = useText(ledgerText);
  const f = useFormats();
  const { classId, title = t('paymentStatus'), month } = route.params;
  const [tab, setTab] = useState(route.params.tab);
  const read = usePagedRead(tuitionApi.classLedger, {
    id: classId,
    month,
    status: tab === 'open' ? tab : undefined,
  });
  return (
    <Screen title={title} subtitle={f.monthYear(month)} read={read}>
      <Segmented
        tabs
        label={t('paymentStatus')}
        options={[
          { value: 'all', label: t('everyone') },
          { value: 'open', label: t('toSettle') },
        ]}
        value={tab}
        onChange={setTab}
      />
      <PagedList
        read={read}
        empty={
          <EmptyState
            icon={Check}
            tone="success"
            title={t('nothingOpen')}
            hint={t('nothingOpenHint')}
          />
        }
      >
        {row => (
          <Card flush>
            <LedgerEntry row={row} />
          </Card>
        )}
      </PagedList>
    </Screen>
  );
}
