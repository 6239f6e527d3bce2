import type { Room } from '@hoopbell/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Icon, Row, Text } from '../../components';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { newsText } from '../../i18n/news';
import { useAppSelector } from '../../store';

/** The line under the title: which room this is, or that it cannot be heard just now. */
export function RoomStatus({ room }: { room: Room | undefined }) {
  const t = useText(newsText);
  const common = useText(commonText);
  const { live, offline } = useAppSelector(state => state.connection);
  if (live && !offline)
    return (
      room && (
        <Text variant="secondary">{common('branch', { name: room.name })}</Text>
      )
    );
  return (
    <Row role="status" gap={4}>
      <Icon glyph={RefreshCw} size={13} color="warning" />
      <Text variant="secondary" bold color="warning">
        {t('reconnecting')}
      </Text>
    </Row>
  );
}
