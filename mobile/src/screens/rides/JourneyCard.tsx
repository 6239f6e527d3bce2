import { type Journey, seoulDay, stepsOfJourney } from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  LiveText,
  Row,
  Stack,
  Text,
} from '../../components';
import { useDayName } from '../../hooks/useDayName';
import { useDial } from '../../hooks/useDial';
import { useNow } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { ridesText } from '../../i18n/rides';
import { colors } from '../../theme';
import { JourneySteps } from './JourneySteps';
import { NotRidingButtons } from './NotRiding';
import { useHeadline } from './useJourneyWords';

/** A child's way to one class and back, step by step. */
export function JourneyCard({
  journey,
  children,
}: {
  journey: Journey;
  children?: ReactNode;
}) {
  const [{ childName, date, branchPhone }] = journey;
  const t = useText(ridesText);
  const dayName = useDayName();
  const dial = useDial();
  const now = useNow();
  const today = seoulDay(now);
  const steps = stepsOfJourney(journey, now);
  const { title, detail, current, next, alarming } = useHeadline(steps);
  const onTheWay = date === today && current && next?.state === 'planned';
  const riding =
    [current, next].find(step => step && step.kind !== 'class')?.trip ??
    journey[0];
  const urgent = alarming && date === today;
  const silent = next?.state === 'no_news' && date === today;

  return (
    <Card
      main
      role="group"
      aria-label={`${childName}: ${t('shuttle')}`}
      style={styles.card}
    >
      <Stack gap={0}>
        <Row spread wrap gap={4}>
          <Text variant="label" color="white">
            {onTheWay
              ? t('now', { name: childName })
              : `${childName} · ${dayName(date)}`}
          </Text>
          <View style={styles.van}>
            <Badge fill="orange" icon={Bus} label={riding.vanName} />
          </View>
        </Row>
        <LiveText variant="figure" color="white">
          {title}
        </LiveText>
        {detail !== '' && urgent === alarming && (
          <Text color="white">{detail}</Text>
        )}
      </Stack>
      <JourneySteps steps={steps} current={current} />
      {(urgent || silent) && branchPhone ? (
        <Button
          kind={urgent ? 'accent' : 'secondary'}
          icon={Phone}
          label={t('callBranch')}
          onPress={() => dial(branchPhone)}
        />
      ) : null}
      {children}
      {date >= today && <NotRidingButtons journey={journey} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.blue, gap: 10 },
  van: { maxWidth: '100%' },
});
