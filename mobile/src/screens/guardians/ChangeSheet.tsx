import { type Guardian, guardiansApi, type Removal } from '@hoopbell/domain';
import Handshake from 'lucide-react-native/icons/handshake';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import { useQuote } from '../../api/useQuote';
import { useWrite } from '../../api/useWrite';
import {
  ConfirmSheet,
  Loaded,
  Menu,
  MenuRow,
  Sheet,
  useToast,
} from '../../components';
import { useText } from '../../i18n';
import { guardiansText } from '../../i18n/guardians';

export type Change = 'full' | 'view' | 'remove' | 'leave';

const NOTHING_STOPS: Removal = { autopay: [], invitations: 0, successor: null };

interface Props {
  familyId: string;
  guardian: Guardian;
  change: Change;
  onClose(): void;
}

function Effects({
  name,
  going,
  removal,
}: {
  name: string;
  going: boolean;
  removal: Removal;
}) {
  const t = useText(guardiansText);
  const { autopay, invitations, successor } = removal;
  if (!going && autopay.length + invitations === 0) return null;
  return (
    <Menu>
      {autopay.length > 0 && (
        <MenuRow
          icon={RefreshCw}
          fill="orange"
          title={t('autopayStops', { name })}
          hint={autopay
            .map(each => `${each.childName} · ${each.classTitle}`)
            .join('\n')}
        />
      )}
      {invitations > 0 && (
        <MenuRow
          icon={Ticket}
          title={t('invitationsGo', { count: invitations })}
        />
      )}
      {successor !== null && (
        <MenuRow icon={Star} title={t('successor', { name: successor })} />
      )}
      {going && <MenuRow icon={Handshake} title={t('collectorsAsked')} />}
    </Menu>
  );
}

/** States what a change to a guardian does, and then makes it. */
export function ChangeSheet({
  familyId: id,
  guardian,
  change,
  onClose,
}: Props) {
  const t = useText(guardiansText);
  const toast = useToast();
  const { id: parentId, name } = guardian;
  // A guardian who only views has no card here and no invitations.
  const mayLose = guardian.access === 'full';
  const quote = useQuote(
    guardiansApi.removal,
    mayLose ? { id, parentId } : null,
  );
  const removal = mayLose ? quote.data : NOTHING_STOPS;

  const closing = {
    onSuccess() {
      toast(t(`${change}Done`, { name }));
      onClose();
    },
  };
  const remove = useWrite(guardiansApi.remove, closing);
  const leave = useWrite(guardiansApi.leave, closing);
  const setAccess = useWrite(guardiansApi.setAccess, closing);
  const going = change === 'remove' || change === 'leave';
  const frame = { title: t(`${change}Title`, { name }), onClose };

  if (!removal)
    return (
      <Sheet {...frame}>
        <Loaded read={quote} skeleton={[64, 48]}>
          {() => null}
        </Loaded>
      </Sheet>
    );

  const shown = { id, parentId, shownAutopays: removal.autopay.length };
  return (
    <ConfirmSheet
      {...frame}
      kind={going ? 'danger' : 'primary'}
      message={t(`${change}Effect`, { name })}
      confirmLabel={t(change)}
      action={going ? { remove, leave }[change] : setAccess}
      onConfirm={() =>
        going
          ? { remove, leave }[change].run(shown)
          : setAccess.run({ ...shown, access: change })
      }
    >
      <Effects name={name} going={going} removal={removal} />
    </ConfirmSheet>
  );
}
