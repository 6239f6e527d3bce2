import type { Class } from '@hoopbell/domain';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { enrollmentText } from '../../i18n/enrollment';
import { colors, cx, outline, space, tones } from '../../theme';

const MOST_PIPS = 12;

/** When a class meets, whom it is for, and how full it is. */
export function ClassSummary({
  offer,
  muted,
}: {
  offer: Class;
  muted?: boolean;
}) {
  const t = useText(enrollmentText);
  const common = useText(commonText);
  const f = useFormats();
  const pips = Math.min(offer.capacity, MOST_PIPS);
  const taken = pips - Math.ceil((offer.seatsLeft / offer.capacity) * pips);
  const audience = [
    f.grades(offer.gradeMin, offer.gradeMax),
    common(offer.gender),
    offer.type === 'team' && offer.district,
  ];
  const color = muted ? 'muted' : 'white';
  return (
    <Row gap={space.gap}>
      <View style={cx(styles, 'slot', { muted })}>
        <Text variant="label" color={color}>
          {f.weekday(offer.weekday)}
        </Text>
        <Text bold color={color}>
          {offer.startTime}
        </Text>
      </View>
      <Stack grow gap={1}>
        <Text variant="title">{offer.title}</Text>
        <Text variant="secondary">{audience.filter(Boolean).join(' · ')}</Text>
        <Row wrap style={styles.seats}>
          <Row gap={2}>
            {Array.from({ length: pips }, (_, index) => (
              <View
                key={index}
                style={cx(styles, 'pip', { taken: index < taken })}
              />
            ))}
          </Row>
          <Text
            variant="secondary"
            bold
            color={offer.seatsLeft > 0 ? 'success' : 'danger'}
          >
            {t('seatsLeft', { count: offer.seatsLeft })}
          </Text>
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: {
    ...outline,
    minWidth: 58,
    minHeight: 58,
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.blue,
  },
  muted: { backgroundColor: tones.neutral.tint },
  seats: { rowGap: 2, marginTop: 2 },
  pip: { width: 10, height: 10, borderWidth: 1, borderColor: colors.ink },
  taken: { backgroundColor: colors.ink },
});
