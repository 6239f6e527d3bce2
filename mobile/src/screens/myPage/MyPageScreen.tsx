import { familiesApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bus from 'lucide-react-native/icons/bus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Avatar,
  Card,
  IconButton,
  Loaded,
  Menu,
  MenuRow,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components';
import { useLatestAccount } from '../../hooks/useLatestAccount';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { myPageText } from '../../i18n/myPage';
import { noticeSettingsText } from '../../i18n/noticeSettings';
import { securityText } from '../../i18n/security';
import { wrappingAddress } from '../../i18n/wholeWords';
import { space } from '../../theme';
import { OpenMakeups } from '../makeups/OpenMakeups';
import { NumberPrompt } from '../security/NumberPrompt';
import { SignOutSheet } from '../security/SignOutSheet';
import { AcademyMenu } from './AcademyMenu';
import { ChildrenMenu } from './ChildrenMenu';
import { LanguageChoice } from './LanguageChoice';
import { useRecordScreens } from './useRecordScreens';
import { WorkMenu } from './WorkMenu';

const RECORDS = [
  ['Enrollments', ClipboardList],
  ['Payments', ReceiptText],
  ['Subscriptions', RefreshCw],
  ['Makeups', Repeat],
  ['Rides', Bus],
] as const;

export function MyPageScreen() {
  const t = useText(myPageText);
  const common = useText(commonText);
  const security = useText(securityText);
  const notices = useText(noticeSettingsText);
  const navigation = useNavigation();
  const { name, phone, email } = useLatestAccount();
  const children = useRead(familiesApi.children, {});
  const shown = useRecordScreens();
  const records = RECORDS.filter(([screen]) => shown[screen]);
  const [leaving, setLeaving] = useState(false);

  return (
    <Screen
      title={common('MyPage')}
      read={children}
      actions={
        <IconButton
          icon={Pencil}
          label={t('editAccount')}
          onPress={() => navigation.navigate('EditAccount')}
        />
      }
    >
      <Card main onPress={() => navigation.navigate('EditAccount')}>
        <Row gap={space.gap}>
          <Avatar name={name} fill="blue" size={52} />
          <Stack grow gap={0}>
            <Text variant="header">{name}</Text>
            <Text color="muted">
              {[phone, wrappingAddress(email ?? '')].join('\n').trim()}
            </Text>
          </Stack>
        </Row>
      </Card>
      <NumberPrompt />
      <WorkMenu isParent={Boolean(children.data?.items.length)} />
      <OpenMakeups />
      <Section title={common('children')}>
        <Loaded read={children} skeleton={[120]}>
          {({ items }) => <ChildrenMenu family={items} />}
        </Loaded>
      </Section>
      <Section title={shown.Payments ? t('records') : common('Classes')}>
        <Menu>
          {records.map(([screen, icon]) => (
            <MenuRow
              key={screen}
              icon={icon}
              fill="blue"
              title={t(screen)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </Menu>
      </Section>
      <AcademyMenu />
      <Section title={t('account')}>
        <LanguageChoice />
        <Menu>
          <MenuRow
            icon={BellRing}
            title={notices('title')}
            hint={notices('menuHint')}
            onPress={() => navigation.navigate('NoticeSettings')}
          />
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
          <MenuRow
            danger
            icon={Trash}
            title={t('deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Menu>
      </Section>
      {leaving && <SignOutSheet onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
