import { StyleSheet } from 'react-native';
import { Card, LanguageSwitch, Link, Text } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useLanguage, useText } from '../../i18n';
import { securityText } from '../../i18n/security';
import { useAppDispatch, useAppSelector } from '../../store';
import { languageChosen } from '../../store/device';

/** The app's language, and that of texts and pushes where it differs. */
export function LanguageChoice() {
  const t = useText(securityText);
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const account = useAccount();
  const chosen = useAppSelector(state => state.session.languageToSave);
  return (
    <>
      <LanguageSwitch />
      {(chosen ?? account.language) !== language && (
        <Card tone="neutral" style={styles.note}>
          <Text variant="secondary" center>
            {t('textsInOtherLanguage')}
          </Text>
          <Link
            label={t('textsInThisLanguage')}
            onPress={() => dispatch(languageChosen(language))}
          />
        </Card>
      )}
    </>
  );
}

// The link's own height spaces it.
const styles = StyleSheet.create({ note: { gap: 0, paddingBottom: 0 } });
