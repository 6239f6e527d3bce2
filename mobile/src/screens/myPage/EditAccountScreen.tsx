import {
  fold,
  normalizeMobile,
  problemText,
  securityApi,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Callout,
  FormField,
  FormFooter,
  Screen,
  useToast,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLanguage, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { myPageText } from '../../i18n/myPage';
import { securityText } from '../../i18n/security';
import { useAppDispatch } from '../../store';
import { accountUpdated } from '../../store/session';
import { ClaimNumber } from '../auth/ClaimNumber';
import { asTyped } from '../families/fieldsAt';
import { ParentFields } from '../families/ParentFields';

/** Sending a field that she left alone would undo a change made on another device. */
const changesTo = <V extends object>(
  shown: Record<string, string>,
  values: V,
) =>
  Object.fromEntries(
    Object.entries(values).filter(([key, value]) => value !== shown[key]),
  ) as Partial<V>;

export function EditAccountScreen() {
  const t = useText(myPageText);
  const common = useText(commonText);
  const security = useText(securityText);
  const toast = useToast();
  const dispatch = useAppDispatch();
  const { name, phone, email, birthDate } = useAccount();
  const [shown] = useState({
    name,
    phone,
    email: email ?? '',
    birthDate: asTyped(birthDate ?? ''),
    password: '',
  });

  const { form, control, submit, pending, error } = useWriteForm(
    securityApi.changeAccount,
    shown,
    saved => {
      dispatch(accountUpdated(saved));
      toast(t('accountSaved'));
      guard.leave();
    },
    { toInput: values => changesTo(shown, values) },
  );
  const guard = useLeaveGuard(form.formState.isDirty);
  const language = useLanguage();
  const numberTaken =
    form.formState.errors.phone?.message ===
    problemText('phone_taken', language);
  const needsPassword =
    normalizeMobile(form.watch('phone') ?? '') !== shown.phone ||
    fold(form.watch('email') ?? '') !== shown.email ||
    // The server may know of a change made on another device.
    Boolean(form.formState.errors.password ?? form.watch('password'));

  return (
    <Screen
      title={t('editAccount')}
      footer={
        <FormFooter
          error={error}
          label={common('save')}
          busy={pending}
          onPress={submit}
        />
      }
    >
      <ParentFields form={form} />
      {numberTaken && (
        <ClaimNumber
          phone={form.getValues('phone') ?? ''}
          onClaimed={phoneProof => {
            form.setValue('phoneProof', phoneProof);
            void submit();
          }}
        />
      )}
      {needsPassword && (
        <>
          <Callout tone="info" text={t('contactChange')} />
          <FormField
            secret
            control={control}
            name="password"
            label={security('currentPassword')}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        </>
      )}
      {guard.sheet}
    </Screen>
  );
}
