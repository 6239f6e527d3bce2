import { isOwed, tuitionApi } from '@hoopbell/domain';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Button,
  Card,
  Detail,
  HeroCard,
  Loaded,
  Screen,
  Section,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';
import { useTuitionWords } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';
import { DebtActions } from './DebtActions';
import { useStanding } from './LedgerEntry';
import { namesOf } from './names';
import { PaymentCard } from './PaymentCard';
import { RecordPaymentSheet } from './RecordPaymentSheet';

export function InvoiceLedgerScreen({ route }: ScreenProps<'InvoiceLedger'>) {
  const t = useText(ledgerText);
  const word = useTuitionWords();
  const f = useFormats();
  const standingOf = useStanding();
  const read = useRead(tuitionApi.invoiceLedger, {
    id: route.params.invoiceId,
  });
  const [recording, setRecording] = useState(false);
  return (
    <Screen title={t('invoice')} read={read}>
      <Loaded read={read} skeleton={[110, 120, 110]}>
        {row => (
          <>
            <HeroCard
              label={f.monthYear(row.month)}
              title={f.won(row.amount)}
              detail={namesOf(row)}
            />
            <Card>
              <Detail label={word('status')} value={standingOf(row)[0]} />
              <Detail
                label={word('parent')}
                value={row.parentPhone ? row.parentName : t('formerMember')}
              />
              {row.parentPhone && (
                <Detail label={word('phone')} value={row.parentPhone} />
              )}
              {isOwed(row) && <DebtActions row={row} />}
            </Card>
            {!isOwed(row) && (
              <Section title={t('received')}>
                {row.payments.map(payment => (
                  <PaymentCard key={payment.id} payment={payment} />
                ))}
                <Button
                  kind="secondary"
                  label={t('recordSurplus')}
                  onPress={() => setRecording(true)}
                />
              </Section>
            )}
            {recording && (
              <RecordPaymentSheet
                surplus
                row={row}
                onClose={() => setRecording(false)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
