import { type Makeup, makeupsApi, startOf } from '@hoopbell/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useWrite } from '../../api/useWrite';
import { Button, ErrorCallout, useToast } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';
import { DeclineButton } from './DeclineButton';
import { MakeupCard } from './MakeupCard';

/** A request that waits for no decision, with the way back from the one that was made. */
export function DecidedCard({ makeup }: { makeup: Makeup }) {
  const t = useText(makeupsText);
  const toast = useToast();
  const now = useNow();
  const { id, status, target, turnedDownSessionId } = makeup;
  const reconsider = useWrite(makeupsApi.reconsiderSlot, {
    onSuccess: () => toast(t('reconsidered')),
  });
  return (
    <MakeupCard forStaff makeup={makeup}>
      <ErrorCallout error={reconsider.error} />
      {status === 'pending' && turnedDownSessionId !== null && (
        <Button
          small
          kind="secondary"
          icon={Undo2}
          label={t('reconsider')}
          busy={reconsider.pending}
          onPress={() => reconsider.run({ id })}
        />
      )}
      {status === 'approved' && target && now < startOf(target) && (
        <DeclineButton kind="another" makeup={makeup} />
      )}
    </MakeupCard>
  );
}
