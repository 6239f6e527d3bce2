import { DEPOSIT_RESULTS, type DepositRow } from '@hoopbell/domain';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Minus from 'lucide-react-native/icons/minus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Callout,
  Counter,
  Menu,
  Row,
  Stack,
  Text,
  Touch,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { depositsText } from '../../i18n/deposits';
import { space } from '../../theme';
import { useDepositWords } from './useDepositWords';
import { standingOfDeposit, type StatementView } from './useStatement';

export const DEPOSIT_TONES = {
  matched: 'success',
  choose: 'warning',
  unknown: 'neutral',
  booked: 'info',
} as const;

const BADGES = {
  matched: { fill: 'green', icon: Check },
  choose: { fill: 'yellow', icon: CircleQuestionMark },
  unknown: {},
  booked: { fill: 'blue', icon: CheckCheck },
  aside: { icon: Minus },
} as const;

const AT_A_TIME = 50;

export function DepositBadge({ row }: { row: DepositRow }) {
  const standing = standingOfDeposit(row);
  return (
    <Badge label={useText(depositsText)(standing)} {...BADGES[standing]} />
  );
}

export function DepositCounters({ view }: { view: StatementView }) {
  const t = useText(depositsText);
  return (
    <Row gap={6} align="stretch">
      {DEPOSIT_RESULTS.map(result => (
        <Counter
          key={result}
          count={view.countOf(result)}
          label={t(`count_${result}`)}
          tone={DEPOSIT_TONES[result]}
          selected={view.filter === result}
          onPress={() => view.toggleFilter(result)}
        />
      ))}
    </Row>
  );
}

export function DepositList({
  view: { rows, select },
}: {
  view: StatementView;
}) {
  const t = useText(depositsText);
  const common = useText(commonText);
  const f = useFormats();
  const words = useDepositWords();
  const [count, setCount] = useState(AT_A_TIME);
  if (rows.length === 0)
    return <Callout tone="neutral" text={t('noneLikeThis')} />;

  return (
    <>
      <Menu>
        {rows.slice(0, count).map(row => (
          <Touch key={row.id} style={styles.row} onPress={() => select(row.id)}>
            <Stack gap={2}>
              <Row spread align="flex-start">
                <Text variant="title">{words.sender(row)}</Text>
                <Text variant="title" style={styles.amount}>
                  {f.won(row.amount)}
                </Text>
              </Row>
              <Row>
                <Stack grow gap={0}>
                  <Text variant="secondary" color="ink">
                    {words.purpose(row)}
                  </Text>
                  <Text variant="secondary">{words.when(row)}</Text>
                </Stack>
                <DepositBadge row={row} />
              </Row>
            </Stack>
          </Touch>
        ))}
      </Menu>
      {rows.length > count && (
        <Button
          kind="secondary"
          label={common('showMore')}
          onPress={() => setCount(count + AT_A_TIME)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.card, paddingVertical: 10 },
  amount: { flexShrink: 0 },
});
