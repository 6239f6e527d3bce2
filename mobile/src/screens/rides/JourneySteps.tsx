import { hasHappened, type JourneyStep } from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Card, type Glyph, Icon, Row, Stack, Text } from '../../components';
import { useText } from '../../i18n';
import { ridesText } from '../../i18n/rides';
import { colors, cx, type Fill, outline, size, space } from '../../theme';
import { useStepText } from './useJourneyWords';

const BOX = 24;

function lookOf(
  step: JourneyStep,
  current: boolean,
): { icon?: Glyph; fill: Fill } {
  if (step.state === 'skipped') return { icon: Minus, fill: 'white' };
  if (step.state === 'missed') return { icon: X, fill: 'red' };
  if (step.state === 'returned') return { icon: Undo2, fill: 'yellow' };
  if (step.state !== 'done') return { fill: 'white' };
  return current && step.trip.state === 'aboard'
    ? { icon: Bus, fill: 'orange' }
    : { icon: Check, fill: 'green' };
}

/** What has happened has a filled box. A plan has an empty one, and grey words. */
export function JourneySteps({
  steps,
  current,
}: {
  steps: JourneyStep[];
  current: JourneyStep | undefined;
}) {
  const t = useText(ridesText);
  const stepText = useStepText();

  return (
    <Card style={styles.card}>
      {steps.map((step, index) => {
        const { icon, fill } = lookOf(step, step === current);
        return (
          <Row key={step.kind} accessible gap={10}>
            <View style={styles.rail}>
              <View style={cx(styles, 'link', { drawn: index > 0 })} />
              <View style={[styles.box, { backgroundColor: colors[fill] }]}>
                {icon && <Icon glyph={icon} size={13} />}
              </View>
              <View
                style={cx(styles, 'link', { drawn: index < steps.length - 1 })}
              />
            </View>
            <Stack grow gap={0} style={styles.words}>
              <Text
                bold={step === current}
                color={hasHappened(step) ? 'ink' : 'muted'}
              >
                {stepText(step)}
              </Text>
              {step.state === 'no_news' && (
                <Text variant="caption" color="warning">
                  {t('noNews')}
                </Text>
              )}
            </Stack>
            <Text variant="secondary">{step.time}</Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: space.gap, paddingVertical: 6 },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  link: { flexGrow: 1, minHeight: 6, width: size.border },
  drawn: { backgroundColor: colors.ink },
  box: {
    ...outline,
    width: BOX,
    height: BOX,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { paddingVertical: 3 },
});
