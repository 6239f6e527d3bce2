import {
  isOwed,
  type LedgerRow,
  type ManualMethod,
  tuitionApi,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { useToast } from '../../components';
import { useShown } from '../../hooks/useShown';
import { useFormats, useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';
import { ErasureWarning } from './ErasureWarning';
import { namesOfAll } from './names';
import { PaymentSheet } from './PaymentSheet';

export function RecordPaymentSheet({
  row: current,
  onClose,
}: {
  row: LedgerRow;
  onClose(): void;
}) {
  const t = useText(ledgerText);
  const f = useFormats();
  const toast = useToast();
  const record = useWrite(tuitionApi.recordPayment, {
    onSuccess() {
      toast(t('recorded'));
      onClose();
    },
    // A colleague or the card got there first, and the row is about to take this sheet away with it.
    onError: error =>
      error.code === 'nothing_owed' && toast(error.message, 'failure'),
  });
  const row = useShown(current, record.error);
  const [wasOwed] = useState(isOwed(current));
  const { reported } = row;
  const invoices = (method: ManualMethod) =>
    row.claimOpen && method === 'bank_transfer'
      ? reported.map(each => ({ ...each, reported }))
      : [row];

  return (
    <PaymentSheet
      title={t(wasOwed ? 'recordPayment' : 'recordSurplus')}
      message={t('recordMessage', {
        names: namesOfAll(invoices('bank_transfer'), f),
      })}
      confirmLabel={t('recordPayment')}
      invoices={invoices}
      refunded={row.status === 'void'}
      action={record}
      onConfirm={payment =>
        record.run({
          id: row.id,
          ...payment,
          onlyIfOwed: wasOwed,
          onlyIfReported: row.claimOpen,
          shownAmount: row.balance,
        })
      }
      onClose={onClose}
    >
      {wasOwed && <ErasureWarning of={row} />}
    </PaymentSheet>
  );
}
