import { tuitionApi } from '@hoopbell/domain';
import { useFocusEffect } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useCallback } from 'react';
import { useRuntime } from '../../api/runtime';
import { Outcome } from '../../components';
import { useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';

/** After the last of these, the server's own checks bring the result as a notice. */
const ASK_AT_SECONDS = [2, 5, 10, 20, 40];

/** A card payment with no known outcome. While in view, it has the server ask the provider. */
export function Checking({ enrollmentId }: { enrollmentId: string }) {
  const t = useText(tuitionText);
  const { call, reread } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      const ask = () =>
        call(tuitionApi.checkPayment, { id: enrollmentId }).then(
          reread,
          reread,
        );
      const timers = ASK_AT_SECONDS.map(seconds =>
        setTimeout(ask, seconds * 1000),
      );
      return () => timers.forEach(clearTimeout);
    }, [call, reread, enrollmentId]),
  );
  return (
    <Outcome
      icon={Hourglass}
      fill="yellow"
      title={t('checking')}
      hint={t('checkingHint')}
    />
  );
}
