import Phone from 'lucide-react-native/icons/phone';
import { Button } from '../../components';
import { useDial } from '../../hooks/useDial';
import { useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';

export function CallBranch({ phone }: { phone: string | null }) {
  const t = useText(tuitionText);
  const dial = useDial();
  if (!phone) return null;
  return (
    <Button
      kind="secondary"
      icon={Phone}
      label={t('callBranch')}
      onPress={() => dial(phone)}
    />
  );
}
