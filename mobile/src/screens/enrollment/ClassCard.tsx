import type { ReactNode } from 'react';
import type { CatalogClass } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { enrollmentText } from '../../i18n/enrollment';
import { space } from '../../theme';
import { ClassSummary } from './ClassSummary';

interface Props {
  academyClass: CatalogClass;
  startMonth: string;
  /** It has no session left in the month that the list is showing. */
  later: boolean;
  /** Why the chosen child cannot enroll. */
  barred: string | undefined;
  children?: ReactNode;
}

export function ClassCard({
  academyClass,
  startMonth,
  later,
  barred,
  children,
}: Props) {
  const t = useText(enrollmentText);
  const f = useFormats();
  const navigation = useNavigation();
  return (
    <Card flush role="group" aria-label={academyClass.title}>
      <View style={styles.top}>
        <ClassSummary academyClass={academyClass} muted={Boolean(barred)} />
      </View>
      <Divider />
      <Row style={styles.bottom}>
        <Stack grow gap={0}>
          <Text variant="title">
            {f.won(academyClass.monthlyFee)}{' '}
            <Text variant="secondary">{t('perMonth')}</Text>
          </Text>
          {later && !barred && (
            <Text variant="secondary">
              {t('from', { month: f.month(startMonth) })}
            </Text>
          )}
          {barred !== undefined && (
            <Text variant="secondary" color="warning">
              {barred}
            </Text>
          )}
        </Stack>
        <Button
          label={t('enroll')}
          name={t('enrollIn', { title: academyClass.title })}
          disabled={Boolean(barred)}
          onPress={() =>
            navigation.navigate('Enroll', {
              classId: academyClass.id,
              startMonth,
            })
          }
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { padding: space.card, paddingBottom: space.gap },
  bottom: { paddingHorizontal: space.card, paddingVertical: space.chip },
});
