import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, Link, Row, Text } from '../../components';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { CallBranch } from './CallBranch';
import { useCodeChannels } from './useCodeChannels';

/** The server never says whether a code was sent, so the screen says what to do if none comes. */
export function NoCodeHelp({ identifier }: { identifier: string }) {
  const t = useText(authText);
  const navigation = useNavigation();
  const { whereToLook } = useCodeChannels();
  return (
    <Card tone="neutral" style={styles.card}>
      <Text bold>{t('noCode')}</Text>
      <Text variant="secondary">
        {[whereToLook, t('askBranch')].join(' ').trim()}
      </Text>
      <Row wrap style={styles.ways}>
        <CallBranch />
        <Link
          label={t('usePassword')}
          onPress={() =>
            navigation.dispatch(StackActions.popTo('SignIn', { identifier }))
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The links' own height spaces them.
  card: { gap: 2, paddingBottom: 2 },
  ways: { justifyContent: 'space-between' },
});
