import { Linking } from 'react-native';
import { useToast } from '../components/Toast';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';

export function useDial() {
  const t = useText(commonText);
  const toast = useToast();
  return (phone: string) =>
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      toast(t('cannotCall', { phone }), 'failure'),
    );
}
