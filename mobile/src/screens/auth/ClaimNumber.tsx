import { normalizeMobile, recoveryApi, serverApi } from '@hoopbell/domain';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useAction } from '../../api/useWrite';
import { useWriteForm } from '../../api/useWriteForm';
import { Button, CodeField, Link, Loaded, Sheet, Text } from '../../components';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { lockedOutText } from '../../i18n/lockedOut';
import { BranchNumbers } from './CallBranch';
import { CodeRefusal } from './CodeRefusal';
import { Resend } from './Resend';
import { type CodeRequest, useCodeRequest } from './useCodeRequest';

interface Props {
  phone: string;
  /** The number is free. Saving it with the proof also confirms it. */
  onClaimed(phoneProof: string): void;
}

function ByCode({ phone, onClaimed }: Props) {
  const t = useText(lockedOutText);
  const auth = useText(authText);
  const requestCode = useCodeRequest();
  const request = () => requestCode(recoveryApi.requestClaim, { phone });
  const ask = useAction<void, CodeRequest>(request);
  const { form, control, submit, pending, error } = useWriteForm(
    recoveryApi.claimNumber,
    { phone, code: '' },
    ({ phoneProof }) => onClaimed(phoneProof),
  );

  if (!ask.data)
    return (
      <>
        <Text>{t('claimByCode', { phone })}</Text>
        <CodeRefusal error={ask.error} />
        <Button
          main
          label={auth('sendCode')}
          busy={ask.pending}
          onPress={ask.run}
        />
      </>
    );
  return (
    <>
      <Text>{t('claimSent', { phone })}</Text>
      <CodeField
        control={control}
        name="code"
        label={auth('code')}
        onFilled={submit}
      />
      <CodeRefusal error={error} />
      {error?.code === 'number_in_use' ? (
        <BranchNumbers />
      ) : (
        <>
          <Button main label={t('claim')} busy={pending} onPress={submit} />
          <Resend
            firstAt={ask.data.resendAt}
            request={request}
            onSent={() => form.resetField('code')}
          />
        </>
      )}
    </>
  );
}

/** For someone told that her own number has an account, which she never made. */
export function ClaimNumber({ phone: typed, onClaimed }: Props) {
  const t = useText(lockedOutText);
  const capabilities = useRead(serverApi.capabilities, {});
  const [open, setOpen] = useState(false);
  const phone = normalizeMobile(typed);
  if (!phone) return null;

  function claimed(phoneProof: string) {
    setOpen(false);
    onClaimed(phoneProof);
  }

  return (
    <>
      <Link label={t('notMyAccount')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('claimTitle')} onClose={() => setOpen(false)}>
          <Loaded read={capabilities} skeleton={[120]}>
            {({ sms }) =>
              sms ? (
                <ByCode phone={phone} onClaimed={claimed} />
              ) : (
                <>
                  <Text>{t('claimAtDesk', { phone })}</Text>
                  <BranchNumbers />
                </>
              )
            }
          </Loaded>
        </Sheet>
      )}
    </>
  );
}
