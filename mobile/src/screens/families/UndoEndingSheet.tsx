import { changesApi, type EnrollmentEntry } from '@hoopbell/domain';
import { useQuote } from '../../api/useQuote';
import { Callout } from '../../components';
import { useSheetWrite } from '../../hooks/useSheetWrite';
import { useFormats, useText } from '../../i18n';
import { termText } from '../../i18n/term';
import { EffectsSheet } from '../term/EffectsSheet';

interface Props {
  entry: EnrollmentEntry;
  onClose(): void;
}

export function UndoEndingSheet({ entry, onClose }: Props) {
  const t = useText(termText);
  const f = useFormats();
  const { id, childName: name, classTitle: title } = entry;
  const undo = useSheetWrite(changesApi.undoEnding, t('endingUndone'), onClose);
  return (
    <EffectsSheet
      read={useQuote(changesApi.undoEndingEffects, { id })}
      title={t('undoEnding')}
      message={t('undoEndingMessage', { name, title })}
      confirmLabel={t('undoEnding')}
      action={undo}
      onConfirm={shownEffects => undo.run({ id, shownEffects })}
      onClose={onClose}
    >
      {({ refundWithdrawn, autopayStopped, waitsAgain, rideEnds }) => (
        <>
          {refundWithdrawn > 0 && (
            <Callout
              tone="info"
              text={t('refundWithdrawn', { amount: f.won(refundWithdrawn) })}
            />
          )}
          {autopayStopped && (
            <Callout tone="warning" text={t('autopayStaysOff')} />
          )}
          {waitsAgain !== null && (
            <Callout
              tone="warning"
              text={t('waitsAgain', { name: waitsAgain })}
            />
          )}
          {rideEnds && <Callout tone="warning" text={t('rideRetired')} />}
        </>
      )}
    </EffectsSheet>
  );
}
