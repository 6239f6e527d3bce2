import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import {
  Avatar,
  Card,
  LanguageSwitch,
  Menu,
  MenuRow,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { securityText } from '../../i18n/security';
import { space } from '../../theme';
import { SignOutSheet } from '../security/SignOutSheet';

export function MyPageScreen() {
  const common = useText(commonText);
  const security = useText(securityText);
  const navigation = useNavigation();
  const account = useAccount();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen title={common('MyPage')}>
      <Card main>
        <Row gap={space.gap}>
          <Avatar name={account.name} size={52} />
          <Stack grow gap={0}>
            <Text variant="header">{account.name}</Text>
            <Text color="muted">{account.phone}</Text>
          </Stack>
        </Row>
      </Card>
      <LanguageSwitch />
      <Menu>
        <MenuRow
          icon={ShieldCheck}
          title={security('security')}
          hint={security('securityHint')}
          onPress={() => navigation.navigate('Security')}
        />
        <MenuRow
          icon={LogOut}
          title={security('signOut')}
          onPress={() => setLeaving(true)}
        />
      </Menu>
      {leaving && <SignOutSheet onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
