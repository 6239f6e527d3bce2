import {
  type Input,
  type LedgerRow,
  manualMethod,
  tuitionApi,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { ConfirmSheet, Segmented, useToast } from '../../components';
import { useFormats, useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';
import { useTuitionWords } from '../../i18n/tuition';
import { namesOf } from './names';
import { methodLooks } from './PaymentCard';

interface Props {
  row: LedgerRow;
  /** A transfer that came although nothing is owed. */
  surplus?: boolean;
  onClose(): void;
}

export function RecordPaymentSheet({ row, surplus, onClose }: Props) {
  const t = useText(ledgerText);
  const word = useTuitionWords();
  const f = useFormats();
  const toast = useToast();
  const [method, setMethod] =
    useState<Input<typeof tuitionApi.recordPayment>['method']>('bank_transfer');
  const record = useWrite(tuitionApi.recordPayment, {
    onSuccess() {
      toast(t('recorded'));
      onClose();
    },
    // A colleague or the card got there first, and the row is about to take this sheet away with it.
    onError: error =>
      error.code === 'nothing_owed' && toast(error.message, 'failure'),
  });
  return (
    <ConfirmSheet
      kind="primary"
      title={t(surplus ? 'recordSurplus' : 'recordPayment')}
      message={t(surplus ? 'surplusMessage' : 'recordMessage', {
        amount: f.won(row.amount),
        names: namesOf(row, f.month(row.month)),
      })}
      confirmLabel={t('recordPayment')}
      action={record}
      onConfirm={() => record.run({ id: row.id, method, onlyIfOwed: !surplus })}
      onClose={onClose}
    >
      {!surplus && (
        <Segmented
          label={word('method')}
          options={manualMethod.options.map(value => ({
            value,
            label: word(value),
            icon: methodLooks[value].icon,
          }))}
          value={method}
          onChange={setMethod}
        />
      )}
    </ConfirmSheet>
  );
}
