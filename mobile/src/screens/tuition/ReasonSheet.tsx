import { zodResolver } from '@hookform/resolvers/zod';
import { deskReason, issueCodes } from '@hoopbell/domain';
import { useForm } from 'react-hook-form';
import { FormField } from '../../components';
import { FormSheet, type SheetOptions } from '../../components/FormSheet';
import { useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';

interface Props extends SheetOptions {
  /** Says who will read the reason. */
  hint: string;
  /** The reason that it nearly always is. */
  usual?: string;
  onConfirm(reason: string): void;
}

/** Confirms something that is kept on record with its reason. */
export function ReasonSheet({
  hint,
  usual = '',
  onConfirm,
  children,
  ...sheet
}: Props) {
  const t = useText(ledgerText);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { reason: usual },
    resolver: zodResolver(deskReason, issueCodes),
  });
  const submit = handleSubmit(({ reason }) => onConfirm(reason));

  return (
    <FormSheet
      {...sheet}
      unsaved={formState.isDirty}
      onConfirm={() => submit()}
    >
      {children}
      <FormField
        control={control}
        name="reason"
        label={t('reason')}
        hint={hint}
      />
    </FormSheet>
  );
}
