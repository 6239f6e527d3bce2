import { ACCESS_NAMES, type Guardian } from '@hoopbell/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Phone from 'lucide-react-native/icons/phone';
import Star from 'lucide-react-native/icons/star';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Badge,
  Button,
  Icon,
  Menu,
  Row,
  Sheet,
  SheetLayer,
  Stack,
  Text,
  Touch,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useDial } from '../../hooks/useDial';
import { useLanguage, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { guardiansText } from '../../i18n/guardians';
import { space } from '../../theme';
import { type Change, ChangeSheet } from './ChangeSheet';

const ICONS = { full: KeyRound, view: Eye, remove: UserMinus, leave: LogOut };

interface Props {
  familyId: string;
  guardians: Guardian[];
  changesFor(guardian: Guardian): Change[];
  /** Further buttons for a guardian's sheet. */
  extras?(guardian: Guardian, close: () => void): ReactNode;
}

function GuardianRow({
  guardian,
  onPress,
}: {
  guardian: Guardian;
  onPress(): void;
}) {
  const t = useText(guardiansText);
  const language = useLanguage();
  const { id, name, phone, access, first } = guardian;
  const own = useAccount().id === id;
  return (
    <Touch onPress={onPress}>
      <Row gap={space.gap} style={styles.row}>
        <Avatar name={name} fill={own ? 'blue' : 'yellow'} size={44} />
        <Stack grow gap={4}>
          <Stack gap={0}>
            <Text variant="title">{own ? t('you', { name }) : name}</Text>
            <Text variant="secondary">{phone}</Text>
          </Stack>
          <Row wrap gap={4}>
            {first ? (
              <Badge fill="orange" icon={Star} label={t('first')} />
            ) : (
              <Badge
                fill={access === 'full' ? 'green' : 'white'}
                icon={ICONS[access]}
                label={ACCESS_NAMES[access][language]}
              />
            )}
          </Row>
        </Stack>
        <Icon glyph={ChevronRight} />
      </Row>
    </Touch>
  );
}

/** A family's guardians, for one of them or for the desk. Each opens a sheet with what can be done about them. */
export function GuardianList({
  familyId,
  guardians,
  changesFor,
  extras,
}: Props) {
  const t = useText(guardiansText);
  const common = useText(commonText);
  const dial = useDial();
  const account = useAccount();
  const [opened, setOpened] = useState<{
    guardian: Guardian;
    change?: Change;
  }>();
  const close = () => setOpened(undefined);

  function choices(guardian: Guardian) {
    const { id, name, phone, access, first } = guardian;
    return (
      <Sheet title={name} onClose={close}>
        <Text>{t(first ? 'firstHint' : `${access}Hint`)}</Text>
        {phone && id !== account.id ? (
          <Button
            icon={Phone}
            label={common('call', { name })}
            onPress={() => dial(phone)}
          />
        ) : null}
        {extras?.(guardian, close)}
        {changesFor(guardian).map(change => (
          <Button
            key={change}
            kind="secondary"
            icon={ICONS[change]}
            label={t(change)}
            onPress={() => setOpened({ guardian, change })}
          />
        ))}
      </Sheet>
    );
  }

  return (
    <>
      <Menu>
        {guardians.map(guardian => (
          <GuardianRow
            key={guardian.id}
            guardian={guardian}
            onPress={() => setOpened({ guardian })}
          />
        ))}
      </Menu>
      {opened && (
        <SheetLayer>
          {opened.change ? (
            <ChangeSheet
              familyId={familyId}
              guardian={opened.guardian}
              change={opened.change}
              onClose={close}
            />
          ) : (
            choices(opened.guardian)
          )}
        </SheetLayer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.card, paddingVertical: space.gap },
});
