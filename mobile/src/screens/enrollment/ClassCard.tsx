import type { Offer } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { enrollmentText } from '../../i18n/enrollment';
import { space } from '../../theme';
import { ClassSummary } from './ClassSummary';

interface Props {
  offer: Offer;
  startMonth: string;
  /** Why the chosen child cannot enroll. */
  barred: string | undefined;
}

export function ClassCard({ offer, startMonth, barred }: Props) {
  const t = useText(enrollmentText);
  const f = useFormats();
  const navigation = useNavigation();
  return (
    <Card flush role="group" aria-label={offer.title}>
      <View style={styles.top}>
        <ClassSummary offer={offer} muted={Boolean(barred)} />
      </View>
      <Divider />
      <Row style={styles.bottom}>
        <Stack grow gap={0}>
          <Text variant="title">
            {f.won(offer.monthlyFee)}{' '}
            <Text variant="secondary">{t('perMonth')}</Text>
          </Text>
          {barred !== undefined && (
            <Text variant="secondary" color="warning">
              {barred}
            </Text>
          )}
        </Stack>
        <Button
          label={t('enroll')}
          name={t('enrollIn', { title: offer.title })}
          disabled={Boolean(barred)}
          onPress={() =>
            navigation.navigate('Enroll', { classId: offer.id, startMonth })
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { padding: space.card, paddingBottom: space.gap },
  bottom: { paddingHorizontal: space.card, paddingVertical: space.chip },
});
