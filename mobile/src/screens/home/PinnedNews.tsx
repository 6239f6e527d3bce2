import { excerptOf, type Home, seoulDay } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import { Card, IconBox, Row, Section, Stack, Text } from '../../components';
import { useDayName } from '../../hooks/useDayName';
import { useText } from '../../i18n';
import { homeText } from '../../i18n/home';
import { newsText } from '../../i18n/news';
import { space } from '../../theme';

export function PinnedNews({ pin }: { pin: NonNullable<Home['pin']> }) {
  const t = useText(homeText);
  const news = useText(newsText);
  const navigation = useNavigation();
  const dayName = useDayName();
  return (
    <Section title={t('pinned')}>
      <Card
        onPress={() =>
          navigation.navigate(
            'Tabs',
            {
              screen: 'News',
              params: { branchId: pin.branchId },
            },
            { pop: true },
          )
        }
      >
        <Row gap={space.gap} align="flex-start">
          <IconBox icon={Pin} fill="yellow" />
          <Stack grow gap={2}>
            <Text bold>{excerptOf(pin.body)}</Text>
            <Text variant="secondary">
              {[
                pin.authorName,
                pin.visitor && news('visitor'),
                dayName(seoulDay(pin.createdAt)),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Stack>
        </Row>
      </Card>
    </Section>
  );
}
