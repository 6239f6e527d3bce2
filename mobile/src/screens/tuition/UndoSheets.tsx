import {
  type DeskRecord,
  type Output,
  type Receipt,
  sentences,
  totalOf,
  tuitionApi,
} from '@hoopbell/domain';
import { useWrite } from '../../api/useWrite';
import { Button, Callout, ErrorCallout, useToast } from '../../components';
import { useFormats, useLanguage, useText } from '../../i18n';
import { correctionsText } from '../../i18n/corrections';
import { ledgerText } from '../../i18n/ledger';
import { KnockOnNote } from './KnockOnNote';
import { namesOfAll, namesOfPayment } from './names';
import { ReasonSheet } from './ReasonSheet';
import { useTakesCards } from './useCheckout';
import { useUndo } from './useUndo';

function Effects({
  effect,
  autopay,
  reopensReport,
}: Output<typeof tuitionApi.undoPreview>) {
  const t = useText(correctionsText);
  const takesCards = useTakesCards();
  return (
    <Callout
      tone="warning"
      text={sentences(
        t(effect),
        reopensReport && t('reportReopens'),
        autopay && takesCards && !reopensReport && t('autopayCharges'),
      )}
    />
  );
}

/** The button asks the server what undoing would do, and its sheet says so. */
export function UndoPayment({ receipt }: { receipt: Receipt }) {
  const t = useText(correctionsText);
  const ledger = useText(ledgerText);
  const f = useFormats();
  const language = useLanguage();
  const { id } = receipt;
  const { shown, preview, undo, open, close } = useUndo(
    tuitionApi.undoPreview,
    tuitionApi.undoPayment,
    { id },
  );
  const parts = receipt.together.length > 0 ? receipt.together : [receipt];
  // The usual case is said by one sentence, and needs no list.
  const [first, ...more] = shown?.owedAgain ?? [];
  const plain =
    first?.id === receipt.invoiceId &&
    first.amount === receipt.amount &&
    more.length === 0;
  return (
    <>
      <ErrorCallout error={preview.error} />
      <Button
        kind="secondary"
        label={t('undoPayment')}
        busy={preview.pending}
        onPress={open}
      />
      {shown && (
        <ReasonSheet
          title={t('undoPaymentTitle')}
          message={t('undoPaymentMessage', {
            amount: f.won(totalOf(parts)),
            names:
              parts.length > 1
                ? namesOfAll(parts, f)
                : namesOfPayment(receipt, language),
          })}
          hint={ledger('reasonHint')}
          confirmLabel={t('undoPayment')}
          action={undo}
          onConfirm={reason =>
            undo.run({
              id,
              reason,
              shownEffect: shown.effect,
              shownOwed: totalOf(shown.owedAgain),
            })
          }
          onClose={close}
        >
          <Effects {...shown} />
          {!plain && <KnockOnNote {...shown} />}
        </ReasonSheet>
      )}
    </>
  );
}

export function UndoRefundSheet({
  receipt,
  refund,
  onClose,
}: {
  receipt: Receipt;
  refund: DeskRecord;
  onClose(): void;
}) {
  const t = useText(correctionsText);
  const ledger = useText(ledgerText);
  const f = useFormats();
  const language = useLanguage();
  const toast = useToast();
  const undo = useWrite(tuitionApi.undoRefund, {
    onSuccess() {
      toast(t('undone'));
      onClose();
    },
  });
  return (
    <ReasonSheet
      title={t('undoRefundTitle')}
      message={t('undoRefundMessage', {
        amount: f.won(refund.amount),
        names: namesOfPayment(receipt, language),
      })}
      hint={ledger('reasonHint')}
      confirmLabel={t('undoRefund')}
      action={undo}
      onConfirm={reason => undo.run({ id: refund.id, reason })}
      onClose={onClose}
    />
  );
}
