import { branchesApi, problemText } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { ScrollView, StyleSheet } from 'react-native';
import { useRead } from '../../api/useRead';
import { Button, EmptyState } from '../../components';
import { useDial } from '../../hooks/useDial';
import { useFormats, useLanguage, useText } from '../../i18n';
import { newsText } from '../../i18n/news';
import { space } from '../../theme';
import { useRooms } from './useRooms';

interface Props {
  branchId: string;
  barred: boolean;
  onSwitch(branchId: string): void;
}

/** Stands in for a room that the account has left or is barred from, so that no other room passes for it. */
export function ClosedRoom({ branchId, barred, onSwitch }: Props) {
  const t = useText(newsText);
  const f = useFormats();
  const language = useLanguage();
  const navigation = useNavigation();
  const dial = useDial();
  const { rooms } = useRooms();
  const branches = useRead(branchesApi.branches, {}).data?.items;
  const { name, phone } = branches?.find(({ id }) => id === branchId) ?? {};
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      <EmptyState
        icon={DoorClosed}
        tone="warning"
        title={
          name ? t('roomClosedAt', { branch: f.branch(name) }) : t('roomClosed')
        }
        hint={barred ? problemText('barred', language) : t('roomLeft')}
        action={
          barred && phone
            ? { label: t('callBranch'), onPress: () => dial(phone) }
            : {
                label: t('chooseBranch'),
                onPress: () => navigation.navigate('BranchPicker'),
              }
        }
      />
      {rooms.map(room => (
        <Button
          key={room.branchId}
          kind="secondary"
          label={t('openRoom', { branch: f.branch(room.name) })}
          onPress={() => onSwitch(room.branchId)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.gutter, gap: space.gap },
});
