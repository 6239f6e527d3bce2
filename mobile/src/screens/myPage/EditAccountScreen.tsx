import { familyApi, fold, normalizeMobile } from '@hoopbell/domain';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Button,
  Callout,
  ErrorCallout,
  Footer,
  FormField,
  Screen,
  useToast,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { myPageText } from '../../i18n/myPage';
import { securityText } from '../../i18n/security';
import { useAppDispatch } from '../../store';
import { accountUpdated } from '../../store/session';
import { asTyped } from '../family/fieldsAt';
import { ParentFields } from '../family/ParentFields';

export function EditAccountScreen() {
  const t = useText(myPageText);
  const common = useText(commonText);
  const security = useText(securityText);
  const toast = useToast();
  const dispatch = useAppDispatch();
  const { name, phone, ...account } = useAccount();
  const email = account.email ?? '';
  const birthDate = asTyped(account.birthDate ?? '');

  const { form, control, submit, pending, error } = useWriteForm(
    familyApi.editAccount,
    { name, phone, email, birthDate, password: '' },
    saved => {
      dispatch(accountUpdated(saved));
      toast(t('accountSaved'));
      guard.leave();
    },
  );
  const guard = useLeaveGuard(form.formState.isDirty);
  const needsPassword =
    normalizeMobile(form.watch('phone')) !== phone ||
    fold(form.watch('email') ?? '') !== email ||
    // The server may know of a change made on another device.
    Boolean(form.formState.errors.password ?? form.watch('password'));

  return (
    <Screen
      title={t('editAccount')}
      footer={
        <Footer>
          <ErrorCallout error={error} />
          <Button main label={common('save')} busy={pending} onPress={submit} />
        </Footer>
      }
    >
      <ParentFields form={form} />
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
