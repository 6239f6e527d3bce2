import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet } from 'react-native';
import { Card, IconBox, Row, Stack, Text } from '../../components';
import { useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { space } from '../../theme';

const tiles = [
  { name: 'makeups', icon: Repeat, fill: 'yellow', screen: 'MakeupApprovals' },
  { name: 'unpaid', icon: Wallet, fill: 'orange', screen: 'PaymentStatus' },
] as const;

export function DeskTiles(counts: { makeups: number; unpaid: number }) {
  const t = useText(sessionsText);
  const navigation = useNavigation();
  return (
    <Row gap={space.gap} align="stretch">
      {tiles.map(({ name, icon, fill, screen }) => (
        <Card
          key={name}
          grow
          style={styles.tile}
          onPress={() => navigation.navigate(screen)}
        >
          <Row>
            <IconBox icon={icon} fill={fill} />
            <Stack grow gap={0}>
              <Text variant="header">{counts[name]}</Text>
              <Text variant="secondary">{t(name)}</Text>
            </Stack>
          </Row>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: space.chip, paddingVertical: 7 },
});
