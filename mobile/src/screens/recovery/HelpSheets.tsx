import { type DeskAccount, type DeskCode, recoveryApi } from '@hoopbell/domain';
import { useState } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useWriteForm } from '../../api/useWriteForm';
import { FormField, SheetLayer, useToast } from '../../components';
import { FormSheet } from '../../components/FormSheet';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { recoveryText } from '../../i18n/recovery';
import { DeskCodeSheet } from './DeskCodeSheet';

interface Props {
  account: DeskAccount;
  onClose(): void;
}

function CheckField<V extends { reason: string }>({
  control,
}: {
  control: Control<V>;
}) {
  const t = useText(recoveryText);
  return (
    <FormField
      control={control}
      name={'reason' as Path<V>}
      label={t('checked')}
      hint={t('checkedHint')}
    />
  );
}

const saving = <V extends FieldValues>(
  editor: ReturnType<typeof useWriteForm<V, unknown>>,
) => ({
  action: editor,
  onConfirm: editor.submit,
  unsaved: editor.form.formState.isDirty,
});

export function GiveCodeSheet({ account: { id, name }, onClose }: Props) {
  const t = useText(recoveryText);
  const [given, setGiven] = useState<DeskCode>();
  const giving = useWriteForm(
    recoveryApi.giveCode,
    { id: useAdminBranchId(), parentId: id, reason: '' },
    code => setGiven(code),
  );
  const sheet = { title: t('codeFor', { name }), onClose };
  return (
    <SheetLayer>
      {given ? (
        <DeskCodeSheet {...sheet} given={given} />
      ) : (
        <FormSheet
          {...sheet}
          kind="primary"
          message={t('giveMessage', { name })}
          confirmLabel={t('give')}
          {...saving(giving)}
        >
          <CheckField control={giving.control} />
        </FormSheet>
      )}
    </SheetLayer>
  );
}

export function CorrectNumberSheet({ account, onClose }: Props) {
  const t = useText(recoveryText);
  const toast = useToast();
  const correcting = useWriteForm(
    recoveryApi.correctNumber,
    {
      id: useAdminBranchId(),
      parentId: account.id,
      shownPhone: account.phone,
      phone: '',
      reason: '',
    },
    () => {
      toast(t('corrected'));
      onClose();
    },
  );
  return (
    <FormSheet
      kind="primary"
      title={t('correctTitle', { name: account.name })}
      message={t('correctMessage')}
      confirmLabel={t('correct')}
      {...saving(correcting)}
      onClose={onClose}
    >
      <FormField
        control={correcting.control}
        name="phone"
        label={t('rightNumber')}
        inputMode="tel"
        autoComplete="off"
      />
      <CheckField control={correcting.control} />
    </FormSheet>
  );
}

export function FreeNumberSheet({
  phone,
  onClose,
}: {
  phone: string;
  onClose(): void;
}) {
  const t = useText(recoveryText);
  const toast = useToast();
  const freeing = useWriteForm(
    recoveryApi.freeNumber,
    { id: useAdminBranchId(), phone, reason: '' },
    () => {
      toast(t('freed'));
      onClose();
    },
  );
  return (
    <FormSheet
      title={t('freeTitle', { phone })}
      message={t('freeMessage')}
      confirmLabel={t('free')}
      {...saving(freeing)}
      onClose={onClose}
    >
      <CheckField control={freeing.control} />
    </FormSheet>
  );
}
