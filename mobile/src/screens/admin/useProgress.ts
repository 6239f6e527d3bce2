import type { SessionSummary } from '@hoopbell/domain';
import { useText } from '../../i18n';
import { adminText } from '../../i18n/admin';
import { useAppSelector } from '../../store';

/** How far a session's attendance has come, in words, and whether this phone holds unsaved marks for it. */
export function useProgress({ id, children, marked, present }: SessionSummary) {
  const t = useText(adminText);
  const unsaved = useAppSelector(state => id in state.drafts.bySession);
  if (marked === 0)
    return { unsaved, progress: t('children', { count: children }) };
  return {
    unsaved,
    progress: t(marked < children ? 'markedOf' : 'presentOf', {
      marked,
      present,
      children,
    }),
  };
}
