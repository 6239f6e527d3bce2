import type { LedgerRow } from '@hoopbell/domain';
import { Callout } from '../../components';
import { useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';

/** Stands in each form that can settle the last that a deleted account owes or is owed. */
export function ErasureWarning({
  of: { accountDeleted, parentPhone },
}: {
  of: Pick<LedgerRow, 'accountDeleted' | 'parentPhone'>;
}) {
  const t = useText(ledgerText);
  return (
    accountDeleted &&
    parentPhone !== null && <Callout tone="warning" text={t('erasesDebtor')} />
  );
}
