import {
  type DeskRecord,
  type Receipt,
  receiptFacts,
  receiptLines,
  refundable,
} from '@hoopbell/domain';
import { useState } from 'react';
import { Card, Detail, Divider, Row, Text } from '../../components';
import { useFormats, useLanguage, useText } from '../../i18n';
import { correctionsText } from '../../i18n/corrections';
import { useTuitionWords } from '../../i18n/tuition';
import { DeskRecordLine } from './DeskRecordLine';
import { AmountRow } from './InvoiceLines';
import { PaymentBadge } from './PaymentCard';
import { UndoRefundSheet } from './UndoSheets';

/** A receipt: the payment, its invoice's lines, and its refunds. */
export function Slip({
  receipt,
  atDesk,
}: {
  receipt: Receipt;
  atDesk: boolean;
}) {
  const t = useText(correctionsText);
  const word = useTuitionWords();
  const f = useFormats();
  const language = useLanguage();
  const [undoing, setUndoing] = useState<DeskRecord>();
  const lines = receiptLines(receipt, language);
  const refunds = [...receipt.refunds, ...receipt.undoneRefunds];

  return (
    <Card>
      <Row spread wrap>
        <Text variant="figure">{f.won(receipt.amount)}</Text>
        <PaymentBadge payment={receipt} />
      </Row>
      <Divider />
      {receiptFacts(receipt, language).map(fact => (
        <Detail key={fact.label} {...fact} />
      ))}
      {lines.length > 0 && <Divider />}
      {lines.map((line, at) => (
        <AmountRow key={at} {...line} />
      ))}
      {refunds.length > 0 && <Divider />}
      {refunds.map(refund => (
        <DeskRecordLine
          key={refund.id}
          label={word('refund')}
          record={refund}
          undo={
            atDesk
              ? { label: t('undoRefund'), onPress: () => setUndoing(refund) }
              : undefined
          }
        />
      ))}
      {undoing && (
        <UndoRefundSheet
          receipt={receipt}
          refund={undoing}
          onClose={() => setUndoing(undefined)}
        />
      )}
      {receipt.refunded > 0 && (
        <>
          <Divider />
          <Detail
            total
            label={word('net')}
            value={f.won(refundable(receipt))}
          />
        </>
      )}
    </Card>
  );
}
