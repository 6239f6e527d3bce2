import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import type { Read } from '../api/useRead';
import { useFormats, useText } from '../i18n';
import { commonText } from '../i18n/common';
import { useAppSelector } from '../store';
import { colors, size, space } from '../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

/** Says that the app is offline, or that a read has failed, and how old the data on screen is. */
export function StaleBanner({ read }: { read?: Read }) {
  const t = useText(commonText);
  const f = useFormats();
  const offline = useAppSelector(state => state.connection.offline);
  const skew = useAppSelector(state => state.device.clockSkewMs);
  const hasData = read?.data !== undefined;
  if (!offline && !(hasData && read.error?.status)) return null;

  const time = hasData && f.moment(read.dataUpdatedAt + skew);
  return (
    <Row role="status" style={styles.banner}>
      <Icon glyph={WifiOff} size={16} />
      <Text variant="secondary" bold>
        {time
          ? t(offline ? 'offlineSince' : 'notUpdated', { time })
          : t('offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.yellow,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
    borderBottomWidth: size.border,
    borderColor: colors.ink,
  },
});
