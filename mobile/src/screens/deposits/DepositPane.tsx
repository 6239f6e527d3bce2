import type { DepositDoubt } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Callout,
  Card,
  ErrorCallout,
  Row,
  Stack,
  Text,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { depositsText } from '../../i18n/deposits';
import { DepositChooser } from './DepositChooser';
import { DEPOSIT_TONES, DepositBadge } from './DepositList';
import { type DepositProps, useDecision } from './useDepositChoice';
import { useDepositWords } from './useDepositWords';
import { isUndecided } from './useStatement';

/** The doubts that the chooser's cards do not explain by themselves. */
const WARNINGS: (DepositDoubt | null)[] = [
  'other_branch',
  'early',
  'repeated',
  'reversed',
  'undone',
  'bad_day',
];

/** A deposit that needs nothing more, with its way back. */
function Settled(props: DepositProps) {
  const t = useText(depositsText);
  const navigation = useNavigation();
  const words = useDepositWords();
  const decision = useDecision(props);
  const { row } = props;
  const { bookedBy, paymentId } = row;
  const aside = row.decision === 'aside';
  const reopened = aside ? null : 'held';
  const wayBack =
    (aside && 'putBack') ||
    (bookedBy === 'hand' && 'notThatRecord') ||
    (!bookedBy && 'change');

  return (
    <>
      <Card tone={aside ? 'neutral' : DEPOSIT_TONES[row.result]}>
        <Row>
          <DepositBadge row={row} />
        </Row>
        <Stack gap={2}>
          {bookedBy !== 'another_branch' && (
            <Text variant="title">{words.purpose(row)}</Text>
          )}
          <Text variant="secondary">
            {t(bookedBy ?? (aside ? 'asideHint' : 'willBook'))}
          </Text>
        </Stack>
      </Card>
      <ErrorCallout error={decision.error} />
      {paymentId !== null && (
        <Button
          kind="secondary"
          label={t('receipt')}
          onPress={() => navigation.navigate('Receipt', { paymentId })}
        />
      )}
      {wayBack && (
        <Button
          kind="secondary"
          label={t(wayBack)}
          busy={decision.isSaving(reopened)}
          onPress={() => decision.save(reopened)}
        />
      )}
    </>
  );
}

/** One deposit and what can be done about it. Give it the row's id as its key. */
export function DepositPane(props: DepositProps) {
  const t = useText(depositsText);
  const f = useFormats();
  const words = useDepositWords();
  const { row } = props;
  const undecided = isUndecided(row);

  return (
    <Stack>
      <Stack gap={0}>
        <Text variant="label" color="muted">
          {words.when(row)}
        </Text>
        <Text variant="figure">{f.won(row.amount)}</Text>
        <Text>
          {t(undecided ? 'whose' : 'from', { sender: words.sender(row) })}
        </Text>
      </Stack>
      {undecided && WARNINGS.includes(row.doubt) && (
        <Callout tone="warning" text={words.purpose(row)} />
      )}
      {undecided ? <DepositChooser {...props} /> : <Settled {...props} />}
    </Stack>
  );
}
