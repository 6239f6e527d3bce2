import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRuntime } from '../../api/runtime';
import { EmptyState } from '../../components';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { linksText } from '../../i18n/links';

/** For code that a browser failed to fetch. It asks for a module only once, so trying again takes a reload. */
export function NotDownloaded() {
  const t = useText(linksText);
  const common = useText(commonText);
  const { browser } = useRuntime().ports;
  return (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={common('loadFailed')}
      hint={t('checkConnection')}
      action={browser && { label: common('retry'), onPress: browser.reload }}
    />
  );
}
