import {
  type Notice,
  type NoticeLink,
  seoulDay,
  seoulTime,
} from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pin from 'lucide-react-native/icons/pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import {
  Badge,
  Card,
  type Glyph,
  Icon,
  IconBox,
  Row,
  Stack,
  Text,
} from '../../components';
import { useDayName } from '../../hooks/useDayName';
import { useText } from '../../i18n';
import { inboxText } from '../../i18n/inbox';
import { type Fill, space } from '../../theme';
import { useOpenLink } from './useOpenLink';

const looks: Record<NoticeLink['to'], { icon: Glyph; fill: Fill }> = {
  attendance: { icon: CalendarDays, fill: 'blue' },
  roster: { icon: CalendarDays, fill: 'blue' },
  family: { icon: Users, fill: 'blue' },
  guardians: { icon: Users, fill: 'green' },
  careNote: { icon: HeartPulse, fill: 'red' },
  enrollments: { icon: LayoutGrid, fill: 'blue' },
  changeRequests: { icon: LayoutGrid, fill: 'yellow' },
  waitlist: { icon: LayoutGrid, fill: 'yellow' },
  invoice: { icon: Wallet, fill: 'orange' },
  paymentStatus: { icon: Wallet, fill: 'orange' },
  subscriptions: { icon: RefreshCw, fill: 'orange' },
  rides: { icon: Bus, fill: 'orange' },
  usualRide: { icon: Bus, fill: 'orange' },
  run: { icon: Bus, fill: 'red' },
  receipt: { icon: ReceiptText, fill: 'green' },
  makeups: { icon: Repeat, fill: 'yellow' },
  makeupApprovals: { icon: Repeat, fill: 'yellow' },
  news: { icon: Pin, fill: 'yellow' },
  inbox: { icon: Megaphone, fill: 'yellow' },
  reports: { icon: Flag, fill: 'red' },
  myPage: { icon: UserRound, fill: 'ink' },
  editAccount: { icon: UserRound, fill: 'red' },
  bankHistory: { icon: Landmark, fill: 'red' },
  security: { icon: ShieldCheck, fill: 'ink' },
};

export function NoticeCard({
  notice: { title, body, link, workplaceId, createdAt },
  isNew,
}: {
  notice: Notice;
  isNew: boolean;
}) {
  const t = useText(inboxText);
  const dayName = useDayName();
  const open = useOpenLink();
  const leadsOn = link.to !== 'inbox';
  return (
    <Card
      tone={isNew ? 'info' : undefined}
      onPress={leadsOn ? () => open(link, workplaceId) : undefined}
    >
      <Row gap={space.gap} align="flex-start">
        <IconBox {...looks[link.to]} />
        <Row grow gap={4}>
          <Stack grow gap={2}>
            <Text variant="title">{title}</Text>
            <Text>{body}</Text>
            <Row wrap>
              <Text variant="secondary">
                {dayName(seoulDay(createdAt))} · {seoulTime(createdAt)}
              </Text>
              {isNew && <Badge fill="orange" label={t('new')} />}
            </Row>
          </Stack>
          {leadsOn && <Icon glyph={ChevronRight} />}
        </Row>
      </Row>
    </Card>
  );
}
