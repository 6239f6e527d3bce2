import { useState } from 'react';
import { useAction } from '../../api/useWrite';
import { Link, Text, useToast } from '../../components';
import { useCountdown } from '../../hooks/useCountdown';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { CodeRefusal } from './CodeRefusal';
import type { CodeRequest } from './useCodeRequest';

/** Counts down to when a new code may be asked for, and then offers it. */
export function Resend({
  firstAt,
  request,
  onSent,
}: {
  firstAt: number | undefined;
  request(): Promise<CodeRequest>;
  onSent(): void;
}) {
  const t = useText(authText);
  const toast = useToast();
  const [allowedAt, setAllowedAt] = useState(firstAt);
  const time = useCountdown(allowedAt);
  const resend = useAction<void, CodeRequest>(request, {
    onSuccess({ resendAt }) {
      setAllowedAt(resendAt);
      onSent();
      toast(t('resent'));
    },
  });
  const refused = useCountdown(resend.error?.retryAt);
  return (
    <>
      <CodeRefusal error={resend.error} />
      {time ? (
        <Text color="muted" center>
          {t('resendIn', { time })}
        </Text>
      ) : (
        !refused && <Link label={t('resend')} onPress={resend.run} />
      )}
    </>
  );
}
