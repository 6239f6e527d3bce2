import ExternalLink from 'lucide-react-native/icons/external-link';
import { Button } from '../../mobile/src/components';
import { useText } from '../../mobile/src/i18n';
import { browserText } from './text';

/** A browser built into another app, which may drop downloads and refuse the camera without a word. */
export const inMessenger =
  /KAKAOTALK|NAVER\(inapp|BAND\/|Line\/|Instagram|FBA[NV]|; wv\)/.test(
    navigator.userAgent,
  );

/** Only KakaoTalk lets a page hand itself to the phone's own browser. */
export function OpenOutside() {
  const t = useText(browserText);
  if (!navigator.userAgent.includes('KAKAOTALK')) return null;
  return (
    <Button
      small
      kind="secondary"
      icon={ExternalLink}
      label={t('openOutside')}
      onPress={() =>
        location.assign(
          `kakaotalk://web/openExternal?url=${encodeURIComponent(location.href)}`,
        )
      }
    />
  );
}
