import type { Makeup } from '@hoopbell/domain';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { Badge } from '../../components';
import { useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';

const looks = {
  pending: { icon: Clock, fill: 'yellow' },
  needsSlot: { icon: CircleAlert, fill: 'orange' },
  approved: { icon: Check, fill: 'green' },
  declined: { icon: X, fill: 'red' },
  withdrawn: { icon: Minus, fill: 'white' },
} as const;

export function MakeupBadge({ makeup }: { makeup: Makeup }) {
  const t = useText(makeupsText);
  const { status, target } = makeup;
  const state = status === 'pending' && !target ? 'needsSlot' : status;
  return <Badge {...looks[state]} label={t(state)} />;
}
