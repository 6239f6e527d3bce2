import {
  distinctChildName,
  isOwed,
  type LedgerRow,
  tuitionApi,
} from '@hoopbell/domain';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { Button, IconButton, Row, useToast } from '../../components';
import { useMay } from '../../hooks/useAccount';
import { useDial } from '../../hooks/useDial';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { ledgerText } from '../../i18n/ledger';
import { RecordPaymentSheet } from './RecordPaymentSheet';
import { RejectSheet } from './RejectSheet';

/** Call, remind and record; for a reported transfer, call, reject and confirm. */
export function DebtActions({ row }: { row: LedgerRow }) {
  const t = useText(ledgerText);
  const common = useText(commonText);
  const toast = useToast();
  const dial = useDial();
  const { id, parentPhone, claimOpen } = row;
  const reminded = row.remindedOn === useToday();
  const [sheet, setSheet] = useState<'record' | 'reject'>();
  const close = () => setSheet(undefined);

  const remind = useWrite(tuitionApi.remind, {
    onSuccess: () => toast(t('remindedDone')),
    onError: error => toast(error.message, 'failure'),
  });
  const labelled = (key: Parameters<typeof t>[0]) => ({
    small: true,
    flex: 1,
    label: t(key),
    name: `${t(key)}: ${distinctChildName(row)}`,
  });

  if (!useMay('money.record') || !(isOwed(row) || claimOpen)) return null;

  return (
    <Row>
      {parentPhone && (
        <IconButton
          icon={Phone}
          label={common('call', {
            name: row.accountDeleted ? row.childName : row.parentName,
          })}
          onPress={() => dial(parentPhone)}
        />
      )}
      {claimOpen && (
        <Button
          {...labelled('reject')}
          kind="secondary"
          onPress={() => setSheet('reject')}
        />
      )}
      {!claimOpen && !row.accountDeleted && row.parentId !== null && (
        <Button
          {...labelled(reminded ? 'reminded' : 'remind')}
          kind="secondary"
          disabled={reminded}
          busy={remind.pending}
          onPress={() => remind.run({ id })}
        />
      )}
      <Button
        {...labelled(claimOpen ? 'confirm' : 'record')}
        onPress={() => setSheet('record')}
      />
      {sheet === 'record' && <RecordPaymentSheet row={row} onClose={close} />}

      {sheet === 'reject' && <RejectSheet row={row} onClose={close} />}
    </Row>
  );
}
