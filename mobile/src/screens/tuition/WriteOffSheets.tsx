import { type DeskRecord, type LedgerRow, tuitionApi } from '@hoopbell/domain';
import { useWrite } from '../../api/useWrite';
import { Callout, useToast } from '../../components';
import { useShown } from '../../hooks/useShown';
import { useFormats, useText } from '../../i18n';
import { correctionsText } from '../../i18n/corrections';
import { ErasureWarning } from './ErasureWarning';
import { namesOf } from './names';
import { ReasonSheet } from './ReasonSheet';
import { useTakesCards } from './useCheckout';

interface Props {
  row: LedgerRow;
  onClose(): void;
}

export function WriteOffSheet({ row: current, onClose }: Props) {
  const t = useText(correctionsText);
  const f = useFormats();
  const toast = useToast();
  const writeOff = useWrite(tuitionApi.writeOff, {
    onSuccess() {
      toast(t('writtenOff'));
      onClose();
    },
  });
  const row = useShown(current, writeOff.error);
  return (
    <ReasonSheet
      title={t('writeOffTitle')}
      message={t('writeOffMessage', {
        amount: f.won(row.balance),
        names: namesOf(row, f.month(row.month)),
      })}
      hint={t(row.accountDeleted ? 'reasonErased' : 'staffOnly')}
      confirmLabel={t('writeOff')}
      action={writeOff}
      onConfirm={reason =>
        writeOff.run({ id: row.id, reason, shownAmount: row.balance })
      }
      onClose={onClose}
    >
      <ErasureWarning of={row} />
    </ReasonSheet>
  );
}

export function UndoWriteOffSheet({
  row,
  writeOff,
  onClose,
}: Props & { writeOff: DeskRecord }) {
  const t = useText(correctionsText);
  const f = useFormats();
  const toast = useToast();
  const takesCards = useTakesCards();
  const undo = useWrite(tuitionApi.undoWriteOff, {
    onSuccess() {
      toast(t('undone'));
      onClose();
    },
  });
  return (
    <ReasonSheet
      title={t('undoWriteOffTitle')}
      message={t('undoWriteOffMessage', {
        amount: f.won(writeOff.amount),
        names: namesOf(row, f.month(row.month)),
      })}
      hint={t(row.accountDeleted ? 'reasonErased' : 'staffOnly')}
      confirmLabel={t('undoWriteOff')}
      action={undo}
      onConfirm={reason => undo.run({ id: writeOff.id, reason })}
      onClose={onClose}
    >
      {row.autopay && takesCards && (
        <Callout tone="warning" text={t('autopayCharges')} />
      )}
    </ReasonSheet>
  );
}
