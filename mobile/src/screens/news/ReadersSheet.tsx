import type { Room } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Users from 'lucide-react-native/icons/users';
import { Button, Callout, Menu, MenuRow, Sheet } from '../../components';
import { useBranchFor } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { barsText } from '../../i18n/bars';
import { newsText } from '../../i18n/news';

/** Says who can read a room, and how much of it. */
export function ReadersSheet({
  room,
  onClose,
}: {
  room: Room;
  onClose(): void;
}) {
  const t = useText(newsText);
  const bars = useText(barsText);
  const navigation = useNavigation();
  const managed = useBranchFor('families.manage');
  return (
    <Sheet title={t('whoReads')} onClose={onClose}>
      {room.visitor && <Callout tone="info" text={t('youVisit')} />}
      <Menu>
        <MenuRow icon={Users} title={t('members')} hint={t('membersRead')} />
        <MenuRow
          icon={DoorOpen}
          title={bars('visitors')}
          hint={t('visitorsRead')}
        />
      </Menu>
      {room.branchId === managed && (
        <Button
          kind="secondary"
          label={bars('title')}
          onPress={() => {
            onClose();
            navigation.navigate('Visitors');
          }}
        />
      )}
    </Sheet>
  );
}
