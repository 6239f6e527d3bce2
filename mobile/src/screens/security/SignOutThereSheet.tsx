import { type Device, securityApi } from '@hoopbell/domain';
import { useRuntime } from '../../api/runtime';
import { useWrite } from '../../api/useWrite';
import { Callout, ConfirmSheet, useToast } from '../../components';
import { useText } from '../../i18n';
import { securityText } from '../../i18n/security';

interface Props {
  leaving: Device | 'others';
  names: string[];
  onClose(): void;
}

/** "All others" is never refused for a changed list, or an intruder could stay by signing in again and again. */
export function SignOutThereSheet({ leaving, names, onClose }: Props) {
  const t = useText(securityText);
  const toast = useToast();
  const { reread } = useRuntime();
  const named = names.join(', ');
  const all = leaving === 'others';

  function onSuccess() {
    onClose();
    toast(t('signedOutThere'));
  }
  const others = useWrite(securityApi.signOutOthers, { onSuccess });
  const one = useWrite(securityApi.signOutDevice, {
    onSuccess,
    onError({ code }) {
      // A device that has signed itself out meanwhile is what she wanted.
      if (code !== 'not_found') return;
      void reread();
      onSuccess();
    },
  });

  return (
    <ConfirmSheet
      title={all ? t('signOutOthers') : t('signOutDevice', { name: named })}
      message={t('signOutWarning')}
      confirmLabel={t('signOut')}
      action={all ? others : one}
      onConfirm={() => (all ? others.run({}) : one.run({ id: leaving.id }))}
      onClose={onClose}
    >
      {all && (
        <Callout tone="info" text={t('signOutReach', { names: named })} />
      )}
    </ConfirmSheet>
  );
}
