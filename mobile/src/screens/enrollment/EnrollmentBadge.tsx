import type { Enrollment } from '@hoopbell/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import { Badge } from '../../components';
import { useText } from '../../i18n';
import { historyText } from '../../i18n/enrollmentHistory';

const LOOKS = {
  pending: { icon: Clock, fill: 'yellow' },
  active: { icon: Check, fill: 'green' },
  ended: { icon: Flag, fill: 'white' },
  cancelled: { icon: X, fill: 'white' },
} as const;

export function EnrollmentBadge({ status }: Pick<Enrollment, 'status'>) {
  const t = useText(historyText);
  return <Badge label={t(status)} {...LOOKS[status]} />;
}
