import { type EnrollmentEntry, isOnLeave, monthOf } from '@hoopbell/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import { Badge } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { historyText } from '../../i18n/enrollmentHistory';

const LOOKS = {
  pending: { icon: Clock, fill: 'yellow' },
  active: { icon: Check, fill: 'green' },
  ended: { icon: Flag, fill: 'white' },
  cancelled: { icon: X, fill: 'white' },
  onLeave: { icon: Pause, fill: 'blue' },
  planned: { icon: Clock, fill: 'blue' },
  moved: { icon: ArrowRightLeft, fill: 'white' },
} as const;

function statusOf(
  { status, leaves, movedFrom, movedTo }: EnrollmentEntry,
  today: string,
) {
  if (status === 'ended' && movedTo) return 'moved';
  if (status !== 'active') return status;
  if (movedFrom?.planned) return 'planned';
  return isOnLeave(leaves, monthOf(today)) ? 'onLeave' : status;
}

export function EnrollmentBadge({ entry }: { entry: EnrollmentEntry }) {
  const t = useText(historyText);
  const status = statusOf(entry, useToday());
  return <Badge label={t(status)} {...LOOKS[status]} />;
}
