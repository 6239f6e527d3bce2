import { type ChatMember, newsApi } from '@hoopbell/domain';
import UserX from 'lucide-react-native/icons/user-x';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  ErrorCallout,
  Menu,
  MenuRow,
  Sheet,
  Text,
  useToast,
} from '../../components';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';

export function BlockedSheet({
  blocked,
  onClose,
}: {
  blocked: ChatMember[];
  onClose(): void;
}) {
  const t = useText(newsText);
  const toast = useToast();
  const unblock = useWrite(newsApi.unblock, {
    onSuccess() {
      toast(t('unblocked'));
      onClose();
    },
  });
  return (
    <Sheet title={t('blockedMembers')} onClose={onClose}>
      <Text color="muted">{t('blockedHint')}</Text>
      <ErrorCallout error={unblock.error} />
      <Menu>
        {blocked.map(({ id, name }) => (
          <MenuRow
            key={id}
            icon={UserX}
            title={name}
            trailing={
              <Button
                small
                kind="secondary"
                label={t('unblock')}
                name={`${t('unblock')}: ${name}`}
                onPress={() => unblock.run({ id })}
              />
            }
          />
        ))}
      </Menu>
    </Sheet>
  );
}
