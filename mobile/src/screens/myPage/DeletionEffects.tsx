import { type Deletion, guardiansApi } from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useRead } from '../../api/useRead';
import { Callout, Menu, MenuRow } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useFamiliesFor } from '../../hooks/useFamilies';
import { useFormats, useText } from '../../i18n';
import { guardiansText } from '../../i18n/guardians';
import { myPageText } from '../../i18n/myPage';
import { staffText } from '../../i18n/staff';
import { DeletionSums } from './DeletionSums';

interface Props {
  deletion: Deletion;
}

/** What should make someone think again before deleting their account. */
export function DeletionWarnings({ deletion }: Props) {
  const t = useText(myPageText);
  const staff = useText(staffText);
  const f = useFormats();
  return (
    <>
      {deletion.lastOwner && (
        <Callout tone="warning" text={staff('lastOwner')} />
      )}
      {deletion.lastAdminOf !== null && (
        <Callout
          tone="warning"
          text={t('lastAdmin', { branch: f.branch(deletion.lastAdminOf) })}
        />
      )}
      <DeletionSums deletion={deletion} of="Account" />
    </>
  );
}

/** The guardians who only view a family that ends with this account. */
function useViewersLeftOut() {
  const account = useAccount();
  const families = useRead(guardiansApi.families, {}).data?.items ?? [];
  return families
    .filter(family => family.access === 'full')
    .map(family => family.guardians.filter(({ id }) => id !== account.id))
    .filter(others => others.every(({ access }) => access === 'view'))
    .flatMap(others => others.map(({ name }) => name));
}

export function DeletionEffects({ deletion: { seats, autopay, kept } }: Props) {
  const t = useText(myPageText);
  const guardians = useText(guardiansText);
  const viewers = useViewersLeftOut();
  const pays = useFamiliesFor('tuition.pay').length > 0;
  const named = seats.map(seat => `${seat.childName} · ${seat.classTitle}`);
  return (
    <Menu>
      {kept.length > 0 && (
        <MenuRow
          icon={Users}
          fill="green"
          title={guardians('childrenStay')}
          hint={kept
            .map(({ childName: child, guardianName: guardian }) =>
              guardian ? guardians('staysWith', { child, guardian }) : child,
            )
            .join('\n')}
        />
      )}
      {autopay && (
        <MenuRow
          icon={RefreshCw}
          title={t('subscriptionsStop')}
          hint={t('subscriptionsStopHint')}
        />
      )}
      {seats.length > 0 && (
        <MenuRow
          icon={Bus}
          title={t('seatsGo')}
          hint={[...named, t('seatsGoHint')].join('\n')}
        />
      )}
      {viewers.length > 0 && (
        <MenuRow
          icon={Users}
          title={guardians('viewersGo')}
          hint={viewers.join(', ')}
        />
      )}
      <MenuRow
        icon={Trash}
        title={t('detailsGo')}
        hint={kept.length > 0 ? guardians('ownDetailsGo') : t('detailsGoHint')}
      />
      {pays && (
        <MenuRow
          icon={ReceiptText}
          title={t('booksStay')}
          hint={
            kept.length > 0 ? guardians('receiptsStay') : t('booksStayHint')
          }
        />
      )}
    </Menu>
  );
}
