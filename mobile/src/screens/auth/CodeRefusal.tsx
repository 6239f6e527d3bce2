import type { ProblemCode } from '@hoopbell/domain';
import Timer from 'lucide-react-native/icons/timer';
import type { ApiError } from '../../api/ApiError';
import { Callout, ErrorCallout } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCountdown } from '../../hooks/useCountdown';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';

const LONG_WAITS: ProblemCode[] = ['codes_locked', 'too_many_codes'];

function LongWait({ error }: { error: ApiError }) {
  const t = useText(authText);
  const time = useCountdown(error.retryAt);
  useAnnouncement(error.message);
  return time ? (
    <Callout
      tone="warning"
      icon={Timer}
      text={`${error.message}\n${t('resendIn', { time })}`}
    />
  ) : null;
}

/** Why a code was not sent or accepted. A wait of hours comes with its reason and the way round it. */
export function CodeRefusal({ error }: { error: ApiError | null }) {
  return error && LONG_WAITS.includes(error.code) ? (
    <LongWait error={error} />
  ) : (
    <ErrorCallout error={error} />
  );
}
