import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { useRetry, useSomeReadFailed } from '../api/failedReads';
import type { Read } from '../api/useRead';
import { useFormats, useText } from '../i18n';
import { commonText } from '../i18n/common';
import { useAppSelector } from '../store';
import { colors, size, space } from '../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Link } from './Link';
import { Text } from './Text';

/** Says that the app is offline, or that a read has failed, and how old the data on screen is. */
export function StaleBanner({ read }: { read?: Read }) {
  const t = useText(commonText);
  const f = useFormats();
  const offline = useAppSelector(state => state.connection.offline);
  const skew = useAppSelector(state => state.device.clockSkewMs);
  const hasData = read?.data !== undefined;
  const incomplete = useSomeReadFailed();
  const retry = useRetry(read);
  if (!offline && !(hasData && (read.error?.status || incomplete))) return null;

  const time = hasData && f.moment(read.dataUpdatedAt + skew);
  const failure = read?.error ? 'notUpdated' : 'partMissing';
  return (
    <Row role="status" style={styles.banner}>
      <Icon glyph={offline ? WifiOff : TriangleAlert} size={16} />
      <Text variant="secondary" bold style={styles.words}>
        {time ? t(offline ? 'offlineSince' : failure, { time }) : t('offline')}
      </Text>
      {!offline && <Link label={t('refresh')} onPress={retry} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.yellow,
    paddingHorizontal: space.gutter,
    borderBottomWidth: size.border,
    borderColor: colors.ink,
  },
  words: { flex: 1, paddingVertical: 6 },
});
