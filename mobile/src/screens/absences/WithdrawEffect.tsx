import { absenceApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { Callout, Text } from '../../components';
import { useText } from '../../i18n';
import { absencesText } from '../../i18n/absences';

interface Props {
  childId: string;
  name: string;
  /** Left out, every notice is being taken back. */
  sessionId?: string;
}

/** What taking an absence back does, which for a van that has set off is not enough. */
export function WithdrawEffect({ childId, name, sessionId }: Props) {
  const t = useText(absencesText);
  const late = useRead(absenceApi.comingSessions, {
    id: childId,
  }).data?.vanLeftFor.some(id => id === (sessionId ?? id));
  return (
    <>
      <Text variant="secondary">{t('withdrawEffect', { name })}</Text>
      {late && <Callout tone="warning" text={t('vanHasLeft')} />}
    </>
  );
}
