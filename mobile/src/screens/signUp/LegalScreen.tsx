import { TERMS_VERSION } from '@hoopbell/domain';
import { StyleSheet } from 'react-native';
import { Screen, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { CLAUSES, legalText } from '../../i18n/legal';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const t = useText(legalText);
  const f = useFormats();
  const { document } = route.params;
  return (
    <Screen
      title={t(document)}
      subtitle={t('version', { month: f.monthYear(TERMS_VERSION) })}
    >
      {CLAUSES[document].map((clause, index) => (
        <Stack key={clause} gap={4} style={styles.clause}>
          <Text role="heading" variant="title" color="blue">
            {index + 1}. {t(clause)}
          </Text>
          <Text selectable>{t(`${clause}Text`)}</Text>
        </Stack>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ clause: { marginBottom: space.chip } });
