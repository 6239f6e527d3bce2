import type { DayPupil } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Button, Card, Icon, Row, Stack, Text } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { runsText } from '../../i18n/runs';

/** Ticked children who have no stop, and so are on no run. */
export function Unplaced({
  pupils,
  date,
}: {
  pupils: DayPupil[];
  date: string;
}) {
  const t = useText(runsText);
  const navigation = useNavigation();
  const today = useToday();
  if (pupils.length === 0 || date < today) return null;

  return (
    <Card tone="warning">
      <Row>
        <Icon glyph={MapPinOff} color="warning" />
        <Text variant="secondary" bold color="warning">
          {t('unplaced', { count: pupils.length })}
        </Text>
      </Row>
      {pupils.map(({ sessionId, childId, name, startTime, title }) => (
        <Row key={sessionId + childId}>
          <Stack grow gap={0}>
            <Text bold>{name}</Text>
            <Text variant="secondary">
              {startTime} {title}
            </Text>
          </Stack>
          <Button
            small
            kind="accent"
            label={t('place')}
            name={t('forRider', { name, what: t('place') })}
            onPress={() =>
              navigation.navigate('DayRide', { sessionId, childId })
            }
          />
        </Row>
      ))}
    </Card>
  );
}
