import { seoulTime, type SessionSummary } from '@hoopbell/domain';
import { useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { useHasUnsaved } from '../roster/useSaveOutcome';

/** How far a session's attendance has come, in words, and whether this phone holds unsaved marks for it. */
export function useProgress({
  id,
  children,
  marked,
  present,
  lateScans,
}: SessionSummary) {
  const t = useText(sessionsText);
  const scans = lateScans.map(
    ({ name, at }) => `${name || t('formerMember')} ${seoulTime(at)}`,
  );
  return {
    unsaved: useHasUnsaved(id),
    progress:
      marked === 0
        ? t('children', { count: children })
        : t(marked < children ? 'markedOf' : 'presentOf', {
            marked,
            present,
            children,
          }),
    late: scans.length > 0 ? t('lateScans', { scans: scans.join(', ') }) : null,
  };
}
