import type { Session } from '@hoopbell/domain';
import { Callout } from '../../components';
import { useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { useHasUnsaved } from '../roster/useSaveOutcome';

export function UnsavedTicks({ session }: { session: Session }) {
  const { id, title, startTime, status } = session;
  const t = useText(sessionsText);
  const ticked = useHasUnsaved(id, change => change.shuttle);
  if (!ticked || status === 'cancelled') return null;
  return (
    <Callout
      tone="warning"
      text={t('unsavedRiders', { session: `${startTime} ${title}` })}
    />
  );
}
