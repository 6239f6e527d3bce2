import type { CalendarEntry } from '@hoopbell/domain';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Shield from 'lucide-react-native/icons/shield';
import X from 'lucide-react-native/icons/x';
import type { Glyph } from '../../components';
import type { Fill, Tone } from '../../theme';

/** Each status has its own icon, so colour is never the only signal. */
export const statusLooks: Record<
  CalendarEntry['status'],
  { icon: Glyph; tone: Tone; fill: Fill }
> = {
  present: { icon: Check, tone: 'success', fill: 'green' },
  absent: { icon: X, tone: 'danger', fill: 'red' },
  excused: { icon: Shield, tone: 'info', fill: 'blue' },
  upcoming: { icon: Clock, tone: 'neutral', fill: 'white' },
  cancelled: { icon: Ban, tone: 'warning', fill: 'yellow' },
  not_recorded: { icon: Minus, tone: 'neutral', fill: 'white' },
};

/** A session still to be marked, to which the family has said that the child can't come. */
export const NOT_COMING = {
  icon: CalendarX,
  tone: 'warning',
  fill: 'yellow',
} as const;

/** Korean tells a ride that is planned from one that was taken. */
export const rideText = ({ status }: CalendarEntry) =>
  status === 'upcoming' ? 'ridePlanned' : 'ridesShuttle';
