import Timer from 'lucide-react-native/icons/timer';
import type { ApiError } from '../api/ApiError';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useCountdown } from '../hooks/useCountdown';
import { useFailureText } from '../hooks/useFailureText';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { Callout } from './Callout';

/** Why a save failed, with a countdown when it was throttled. */
export function ErrorCallout({
  error,
}: {
  error: ApiError | null | undefined;
}) {
  const t = useText(commonText);
  const time = useCountdown(error?.retryAt);
  const text = useFailureText(error);
  useAnnouncement(text);
  if (!text) return null;
  if (!error?.retryAt) return <Callout tone="danger" text={text} />;
  return time ? (
    <Callout tone="warning" icon={Timer} text={t('waitFor', { time })} />
  ) : null;
}
