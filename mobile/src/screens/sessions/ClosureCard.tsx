import { type Closure, dayRange, daysBetween } from '@hoopbell/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { Card, IconBox, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { closuresText } from '../../i18n/closures';
import { space } from '../../theme';
import { ReopenButton } from './ReopenButton';

export function ClosureCard({ closure }: { closure: Closure }) {
  const { firstDay, lastDay, reason, credited } = closure;
  const t = useText(closuresText);
  const f = useFormats();
  const count = daysBetween(firstDay, lastDay) + 1;
  return (
    <Card>
      <Row gap={space.gap}>
        <IconBox icon={CalendarOff} fill="yellow" />
        <Stack grow gap={0}>
          <Text variant="title">{dayRange(firstDay, lastDay, f)}</Text>
          <Text variant="secondary">
            {[reason, t('days', { count }), credited && t('credited')]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stack>
      </Row>
      <ReopenButton closure={closure} />
    </Card>
  );
}
