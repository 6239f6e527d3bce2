import { reasonsToCall } from '@hoopbell/domain';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Divider,
  EmptyState,
  Link,
  MenuRow,
  Row,
  Text,
} from '../../components';
import { useLanguage, useText } from '../../i18n';
import { reportsText } from '../../i18n/reports';
import { size, space } from '../../theme';
import { type ReportPart, useReportRows, useReportWords } from './useReport';

export function WorthACall({
  view,
  report: { calls, firstCalls },
}: ReportPart) {
  const t = useText(reportsText);
  const word = useReportWords();
  const language = useLanguage();
  const { nameOf, openerOf } = useReportRows();
  return (
    <Card flush style={styles.card}>
      <Row spread style={styles.top}>
        <Text role="heading" variant="title">
          {word('calls')}
        </Text>
        {calls > 0 && (
          <Link
            label={t('seeAll', { count: calls })}
            onPress={() => view.openList('calls')}
          />
        )}
      </Row>
      {calls === 0 && (
        <EmptyState
          icon={Check}
          tone="success"
          title={t('noCalls')}
          hint={t('noCallsHint')}
        />
      )}
      {firstCalls.map(row => (
        <View key={row.id}>
          <Divider />
          <MenuRow
            title={
              view.ofAll ? `${nameOf(row)} · ${row.branchName}` : nameOf(row)
            }
            hint={reasonsToCall(row, language)}
            onPress={openerOf(row)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  top: { minHeight: size.control, paddingHorizontal: space.card },
});
