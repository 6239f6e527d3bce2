import { securityApi } from '@hoopbell/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useRead } from '../../api/useRead';
import {
  Badge,
  Button,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Section,
} from '../../components';
import { useLatestAccount } from '../../hooks/useLatestAccount';
import { useText } from '../../i18n';
import { securityText } from '../../i18n/security';
import { wrappingAddress } from '../../i18n/wholeWords';
import type { ScreenProps } from '../../navigation/routes';
import { CodeRefusal } from '../auth/CodeRefusal';
import { DeviceList } from './DeviceList';
import { useChannels } from './useChannels';

export function SecurityScreen({ navigation }: ScreenProps<'Security'>) {
  const t = useText(securityText);
  const devices = useRead(securityApi.devices, {});
  useLatestAccount();
  const { channels, confirm, canAddEmail } = useChannels();
  return (
    <Screen title={t('security')} read={devices}>
      <Menu>
        <MenuRow
          icon={KeyRound}
          fill="yellow"
          title={t('changePassword')}
          hint={t('changePasswordHint')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Menu>
      {(channels.length > 0 || canAddEmail) && (
        <Section title={t('recovery')}>
          <Menu>
            {channels.map(({ channel, address, confirmed }) => (
              <MenuRow
                key={channel}
                icon={channel === 'sms' ? MessageSquareText : Mail}
                title={t(channel)}
                hint={wrappingAddress(address)}
                trailing={
                  confirmed ? (
                    <Badge fill="green" label={t('confirmed')} />
                  ) : (
                    <Button
                      small
                      label={t('confirm')}
                      name={t(`confirm_${channel}`)}
                      onPress={() => confirm.run(channel)}
                    />
                  )
                }
              />
            ))}
            {canAddEmail && (
              <MenuRow
                icon={Mail}
                title={t('addEmail')}
                onPress={() => navigation.navigate('EditAccount')}
              />
            )}
          </Menu>
          <CodeRefusal error={confirm.error} />
        </Section>
      )}
      <Section title={t('devices')}>
        <Loaded read={devices} skeleton={[120]}>
          {({ items }) => <DeviceList devices={items} />}
        </Loaded>
      </Section>
    </Screen>
  );
}
