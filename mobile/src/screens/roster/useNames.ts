import { useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';

/** Lists children's names for a sentence. One that was erased is empty. */
export function useNames() {
  const t = useText(sessionsText);
  return (names: string[]) =>
    names.map(name => name || t('formerMember')).join(', ');
}
