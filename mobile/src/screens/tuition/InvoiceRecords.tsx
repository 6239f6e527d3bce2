import {
  type DeskRecord,
  type LedgerRow,
  lineLabel,
  type Output,
  signedAmount,
  totalOf,
  tuitionApi,
} from '@hoopbell/domain';
import { useState } from 'react';
import { Card, ErrorCallout } from '../../components';
import { useMay } from '../../hooks/useAccount';
import { useFormats, useLanguage, useText } from '../../i18n';
import { booksText } from '../../i18n/books';
import { correctionsText } from '../../i18n/corrections';
import { useTuitionWords } from '../../i18n/tuition';
import { DeskRecordLine } from './DeskRecordLine';
import { KnockOnNote } from './KnockOnNote';
import { namesOfAll } from './names';
import { ReasonSheet } from './ReasonSheet';
import { useUndo } from './useUndo';
import { UndoWriteOffSheet } from './WriteOffSheets';

const UNDOING = {
  adjustment: [tuitionApi.undoAdjustmentPreview, tuitionApi.undoAdjustment],
  conversion: [tuitionApi.undoConversionPreview, tuitionApi.undoConversion],
} as const;

interface Props {
  kind: keyof typeof UNDOING;
  label: string;
  record: DeskRecord;
  row: LedgerRow;
}

function CreditRecord({ kind, label, record, row }: Props) {
  const t = useText(booksText);
  const corrections = useText(correctionsText);
  const f = useFormats();
  const language = useLanguage();
  const atDesk = useMay('money.record');
  const { id, amount } = record;
  const { shown, preview, undo, open, close } = useUndo(
    UNDOING[kind][0],
    UNDOING[kind][1],
    { id },
  );

  return (
    <Card>
      <DeskRecordLine
        label={label}
        record={record}
        by={amount}
        undo={
          atDesk
            ? { label: t(`undo_${kind}`), busy: preview.pending, onPress: open }
            : undefined
        }
      />
      <ErrorCallout error={preview.error} />
      {shown && (
        <ReasonSheet
          title={t('undoTitle')}
          message={t(`undoMessage_${kind}`, {
            amount: signedAmount(amount, language),
            names: namesOfAll([row], f),
          })}
          hint={corrections('staffOnly')}
          confirmLabel={t(`undo_${kind}`)}
          action={undo}
          onConfirm={reason =>
            undo.run({ id, reason, shownOwed: totalOf(shown.owedAgain) })
          }
          onClose={close}
        >
          <KnockOnNote {...shown} />
        </ReasonSheet>
      )}
    </Card>
  );
}

/** What staff have done to an invoice, each with its way back. */
export function InvoiceRecords({
  row,
}: {
  row: Output<typeof tuitionApi.invoiceLedger>;
}) {
  const corrections = useText(correctionsText);
  const word = useTuitionWords();
  const language = useLanguage();
  const atDesk = useMay('money.record');
  const [undoing, setUndoing] = useState<DeskRecord>();

  return (
    <>
      {row.adjustments.map(({ kind, date, ...record }) => (
        <CreditRecord
          key={record.id}
          kind="adjustment"
          label={lineLabel(
            { kind, amount: record.amount, date: date ?? undefined },
            language,
          )}
          record={record}
          row={row}
        />
      ))}
      {row.conversions.map(record => (
        <CreditRecord
          key={record.id}
          kind="conversion"
          label={word('credited')}
          record={record}
          row={row}
        />
      ))}
      {row.writeOffs.map(record => (
        <Card key={record.id}>
          <DeskRecordLine
            label={word('writtenOff')}
            record={record}
            undo={
              atDesk
                ? {
                    label: corrections('undoWriteOff'),
                    onPress: () => setUndoing(record),
                  }
                : undefined
            }
          />
        </Card>
      ))}
      {undoing && (
        <UndoWriteOffSheet
          row={row}
          writeOff={undoing}
          onClose={() => setUndoing(undefined)}
        />
      )}
    </>
  );
}
