import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Stack, Text } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useText } from '../../i18n';
import { signUpText } from '../../i18n/signUp';
import { colors, cx, outline } from '../../theme';
import { type Step, STEPS } from './useSignUp';

/** The three steps, and what the current one is for. */
export function StepTrail({ current }: { current: Step }) {
  const t = useText(signUpText);
  const at = STEPS.indexOf(current);
  const progress = t('progress', { number: at + 1, name: t(current) });
  useAnnouncement(progress);
  return (
    <Stack style={styles.trail}>
      <Row accessible role="img" aria-label={progress} align="flex-start">
        {STEPS.map((step, index) => (
          <Stack key={step} grow gap={6}>
            <View
              style={cx(styles, 'bar', { done: index < at, now: index === at })}
            />
            <Row gap={4}>
              <Text
                variant="secondary"
                bold
                color={index === at ? 'blue' : 'muted'}
              >
                {index + 1}. {t(step)}
              </Text>
              {index < at && <Icon glyph={Check} size={14} color="success" />}
            </Row>
          </Stack>
        ))}
      </Row>
      <Text color="muted">{t(`${current}Hint`)}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  trail: { marginBottom: 4 },
  bar: { ...outline, height: 12 },
  done: { backgroundColor: colors.green },
  now: { backgroundColor: colors.blue },
});
