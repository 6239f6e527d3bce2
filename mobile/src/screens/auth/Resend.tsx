import { useState } from 'react';
import { useAction } from '../../api/useWrite';
import { ErrorCallout, Link, Text, useToast } from '../../components';
import { useCountdown } from '../../hooks/useCountdown';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';

interface CodeSent {
  resendAfter: number;
}

export const resendTime = ({ resendAfter }: CodeSent) =>
  Date.now() + resendAfter * 1000;

/** Counts down to when a new code may be asked for, and then offers it. */
export function Resend({
  firstAt,
  request,
}: {
  firstAt: number | undefined;
  request(): Promise<CodeSent>;
}) {
  const t = useText(authText);
  const toast = useToast();
  const [allowedAt, setAllowedAt] = useState(firstAt);
  const time = useCountdown(allowedAt);
  const resend = useAction<void, CodeSent>(request, {
    onSuccess(answer) {
      setAllowedAt(resendTime(answer));
      toast(t('resent'));
    },
  });
  return (
    <>
      <ErrorCallout error={resend.error} />
      {time ? (
        <Text color="muted" center>
          {t('resendIn', { time })}
        </Text>
      ) : (
        <Link label={t('resend')} onPress={resend.run} />
      )}
    </>
  );
}
