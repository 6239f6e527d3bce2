import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Text } from '../../components';
import { useText } from '../../i18n';
import { homeText } from '../../i18n/home';
import { space } from '../../theme';
import { useRecordScreens } from '../myPage/useRecordScreens';

const LINKS = [
  ['Payments', ReceiptText],
  ['Makeups', Repeat],
  ['Subscriptions', RefreshCw],
] as const;

export function QuickLinks() {
  const t = useText(homeText);
  const navigation = useNavigation();
  const shown = useRecordScreens();
  const links = LINKS.filter(([screen]) => shown[screen]);
  return (
    <Row align="stretch" style={styles.links}>
      {links.map(([screen, icon]) => (
        <Card
          key={screen}
          grow
          onPress={() => navigation.navigate(screen)}
          style={styles.link}
        >
          <Icon glyph={icon} size={22} color="blue" />
          <Text variant="secondary" bold center>
            {t(screen)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: space.chip },
  link: { alignItems: 'center', gap: 4, paddingHorizontal: 2 },
});
