import { useText } from '../../i18n';
import { absencesText } from '../../i18n/absences';

/** "Not coming", with the family's reason if it gave one. */
export function useNotComing() {
  const t = useText(absencesText);
  return ({ reason }: { reason: string | null }) =>
    reason ? t('notComingBecause', { reason }) : t('notComing');
}
