import { NO_NUMBER } from '@hoopbell/domain';
import { useRuntime } from '../../api/runtime';
import { Callout, ConfirmSheet } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { lockedOutText } from '../../i18n/lockedOut';
import { runsText } from '../../i18n/runs';
import { securityText } from '../../i18n/security';
import { useAppSelector } from '../../store';
import { countUnsentEvents } from '../../store/runLog';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const t = useText(securityText);
  const lockedOut = useText(lockedOutText);
  const { phone } = useAccount();
  const { session } = useRuntime();
  const hasDrafts = useAppSelector(
    state => Object.keys(state.drafts.bySession).length > 0,
  );
  const hasUnsent = useAppSelector(
    ({ outbox }) =>
      outbox.unsent.length > 0 || Object.values(outbox.typed).some(Boolean),
  );
  const runs = useText(runsText);
  const count = useAppSelector(countUnsentEvents);
  return (
    <ConfirmSheet
      title={t('signOut')}
      message={t('signOutHere')}
      confirmLabel={t('signOut')}
      onConfirm={session.signOut}
      onClose={onClose}
    >
      {phone === NO_NUMBER && (
        <Callout tone="warning" text={lockedOut('noWayBack')} />
      )}
      {hasDrafts && <Callout tone="warning" text={t('signOutDrafts')} />}
      {hasUnsent && <Callout tone="warning" text={t('signOutUnsent')} />}
      {count > 0 && (
        <Callout tone="warning" text={runs('unsentKept', { count })} />
      )}
    </ConfirmSheet>
  );
}
