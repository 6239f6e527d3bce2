import {
  isOwed,
  type LedgerRow,
  sentences,
  totalOf,
  tuitionApi,
} from '@hoopbell/domain';
import { useWrite } from '../../api/useWrite';
import { ConfirmSheet, Detail, useToast } from '../../components';
import { useShown } from '../../hooks/useShown';
import { useFormats, useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';
import { useTuitionWords } from '../../i18n/tuition';
import { ErasureWarning } from './ErasureWarning';
import { namesOfAll } from './names';
import { useTakesCards } from './useCheckout';

interface Props {
  row: LedgerRow;
  onClose(): void;
}

export function RejectSheet({ row: current, onClose }: Props) {
  const t = useText(ledgerText);
  const word = useTuitionWords();
  const f = useFormats();
  const toast = useToast();
  const takesCards = useTakesCards();
  const reject = useWrite(tuitionApi.rejectClaim, {
    onSuccess() {
      toast(t('rejected'));
      onClose();
    },
  });
  const row = useShown(current, reject.error);
  const { id, claimedAt } = row;
  const leavesDays = isOwed(row) && !row.graceUntil;
  return (
    <ConfirmSheet
      title={t('rejectTitle')}
      message={sentences(
        t('rejectMessage', {
          amount: f.won(totalOf(row.reported)),
          names: namesOfAll(row.reported, f),
        }),
        row.seatHeldUntil && t(leavesDays ? 'seatGrace' : 'noMoreGrace'),
        leavesDays && row.autopay && takesCards && t('cardGrace'),
      )}
      confirmLabel={t('reject')}
      action={reject}
      onConfirm={() => reject.run({ id, claimedAt: claimedAt ?? undefined })}
      onClose={onClose}
    >
      {!row.accountDeleted && (
        <Detail label={word('parent')} value={row.parentName} />
      )}
      {claimedAt && (
        <Detail label={t('reportedAt')} value={f.moment(claimedAt)} />
      )}
      {!isOwed(row) && <ErasureWarning of={row} />}
    </ConfirmSheet>
  );
}
