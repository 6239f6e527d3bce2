import { useRuntime } from '../../api/runtime';
import { Callout, ConfirmSheet } from '../../components';
import { useText } from '../../i18n';
import { securityText } from '../../i18n/security';
import { useAppSelector } from '../../store';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const t = useText(securityText);
  const { session } = useRuntime();
  const hasDrafts = useAppSelector(
    state => Object.keys(state.drafts.bySession).length > 0,
  );
  return (
    <ConfirmSheet
      title={t('signOut')}
      message={t('signOutHere')}
      confirmLabel={t('signOut')}
      onConfirm={session.signOut}
      onClose={onClose}
    >
      {hasDrafts && <Callout tone="warning" text={t('signOutDrafts')} />}
    </ConfirmSheet>
  );
}
