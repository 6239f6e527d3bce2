import { familyApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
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
  LanguageSwitch,
  Loaded,
  Menu,
  MenuRow,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useDial } from '../../hooks/useDial';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { legalText } from '../../i18n/legal';
import { myPageText } from '../../i18n/myPage';
import { securityText } from '../../i18n/security';
import { space } from '../../theme';
import { useCurrentBranch } from '../family/useCurrentBranch';
import { OpenMakeups } from '../makeups/OpenMakeups';
import { SignOutSheet } from '../security/SignOutSheet';
import { ChildrenMenu } from './ChildrenMenu';

const RECORDS = [
  ['Enrollments', ClipboardList],
  ['Payments', ReceiptText],
  ['Subscriptions', RefreshCw],
  ['Makeups', Repeat],
] as const;

const DOCUMENTS = [
  ['terms', FileText],
  ['privacy', Lock],
] as const;

export function MyPageScreen() {
  const t = useText(myPageText);
  const common = useText(commonText);
  const security = useText(securityText);
  const legal = useText(legalText);
  const navigation = useNavigation();
  const dial = useDial();
  const { name, phone, email } = useAccount();
  const branch = useCurrentBranch();
  const desk = branch?.phone;
  const children = useRead(familyApi.children, {});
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
            <Text color="muted">{[phone, email].join('\n').trim()}</Text>
          </Stack>
        </Row>
      </Card>
      <OpenMakeups />
      <Section title={common('children')}>
        <Loaded read={children} skeleton={[120]}>
          {({ items }) => <ChildrenMenu family={items} />}
        </Loaded>
      </Section>
      <Section title={t('records')}>
        <Menu>
          {RECORDS.map(([screen, icon]) => (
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
      <Section title={t('academy')}>
        <Menu>
          <MenuRow
            icon={MapPin}
            title={t('branch')}
            hint={branch?.name}
            onPress={() => navigation.navigate('BranchPicker')}
          />
          {desk ? (
            <MenuRow
              icon={Phone}
              title={t('callBranch')}
              hint={desk}
              onPress={() => dial(desk)}
            />
          ) : null}
          {DOCUMENTS.map(([document, icon]) => (
            <MenuRow
              key={document}
              icon={icon}
              title={legal(document)}
              onPress={() => navigation.navigate('Legal', { document })}
            />
          ))}
        </Menu>
      </Section>
      <Section title={t('account')}>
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
