import { barsApi } from '@hoopbell/domain';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { ConfirmSheet, Text, useToast } from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { barsText } from '../../i18n/bars';

interface Props {
  person: { id: string; name: string };
  barred: boolean;
  onClose(): void;
}

/** Bars an account from the administrator's branch, or lifts its bar. */
export function BarSheet({ person, barred, onClose }: Props) {
  const t = useText(barsText);
  const toast = useToast();
  const id = useAdminBranchId();
  // Fixed on opening, so that a colleague's change cannot turn the button into its opposite.
  const [measure] = useState<'lift' | 'bar'>(barred ? 'lift' : 'bar');
  const { id: parentId, name } = person;
  const action = useWrite(barsApi[measure], {
    onSuccess() {
      toast(t(`${measure}Done`, { name }));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={t(`${measure}Title`, { name })}
      message={t(`${measure}Warning`, { name })}
      kind={measure === 'bar' ? 'danger' : 'primary'}
      confirmLabel={t(measure)}
      action={action}
      onConfirm={() => action.run({ id, parentId })}
      onClose={onClose}
    >
      {measure === 'bar' && <Text color="muted">{t('barLeaves')}</Text>}
    </ConfirmSheet>
  );
}
