import {
  academyApi,
  clausesOf,
  givenDetails,
  TERMS_VERSION,
} from '@hoopbell/domain';
import { StyleSheet } from 'react-native';
import { useRead } from '../../api/useRead';
import { Card, Detail, Screen, Section, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { legalText } from '../../i18n/legal';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { useTakesCards } from '../tuition/useCheckout';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const t = useText(legalText);
  const f = useFormats();
  const takesCards = useTakesCards();
  const { document } = route.params;
  const academy = useRead(academyApi.details, {}).data;
  const details = academy ? givenDetails(academy) : [];
  return (
    <Screen
      title={t(document)}
      subtitle={t('version', { date: f.fullDate(TERMS_VERSION) })}
    >
      {clausesOf(document, takesCards).map(({ heading, paragraphs }, index) => (
        <Stack key={heading} gap={4} style={styles.clause}>
          <Text role="heading" variant="title" color="blue">
            {index + 1}. {t(heading)}
          </Text>
          {paragraphs.map(key => (
            <Text key={key} selectable>
              {t(key)}
            </Text>
          ))}
        </Stack>
      ))}
      {details.length > 0 && (
        <Section title={t('operator')}>
          <Card>
            {details.map(({ name, value }) => (
              <Detail key={name} label={t(name)} value={value} />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ clause: { marginBottom: space.chip } });
