import { StyleSheet, View } from 'react-native';
import { Row, Section, Stack, Text } from '../../components';
import { useLaptop } from '../../hooks/useLaptop';
import { useText } from '../../i18n';
import { laptopText } from '../../i18n/laptop';
import { colors, tones } from '../../theme';

export function KeyCap({ name = '' }: { name?: string }) {
  return (
    <View style={styles.cap}>
      <Text variant="caption" color="muted">
        {name}
      </Text>
    </View>
  );
}

export function KeyGuide() {
  const t = useText(laptopText);
  const names = useLaptop()?.keyNames;
  const keys = [
    ['keySearch', names?.search],
    ['keyMenu', names?.menu],
    ['keyMove', '↑ ↓'],
    ['keyOpen', 'Enter'],
    ['keyClose', 'Esc'],
  ] as const;
  return (
    <Section title={t('keys')}>
      <Stack gap={6}>
        {keys.map(([does, name]) => (
          <Row key={does} spread>
            <Text variant="secondary" color="ink">
              {t(does)}
            </Text>
            <KeyCap name={name} />
          </Row>
        ))}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  cap: {
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: tones.neutral.tint,
    paddingHorizontal: 5,
    paddingVertical: 1,
  },
});
