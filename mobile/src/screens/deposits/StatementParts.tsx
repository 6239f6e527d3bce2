import { type BankStatement, depositsApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import {
  Button,
  Card,
  ConfirmSheet,
  IconButton,
  Row,
  Stack,
  Text,
} from '../../components';
import { useOnward } from '../../hooks/useOnward';
import { useSheetWrite } from '../../hooks/useSheetWrite';
import { useShown } from '../../hooks/useShown';
import { useFormats, useText } from '../../i18n';
import { depositsText } from '../../i18n/deposits';
import { ledgerText } from '../../i18n/ledger';
import { ReasonSheet } from '../tuition/ReasonSheet';
import type { StatementView } from './useStatement';

/** How many children the undo sheet names. */
const NAMED = 8;

export function BookButton({ view: { booking } }: { view: StatementView }) {
  const t = useText(depositsText);
  const f = useFormats();
  return (
    <Button
      main
      label={t('book', { count: booking.count, amount: f.won(booking.amount) })}
      busy={booking.pending}
      onPress={booking.run}
    />
  );
}

function UndoSheet({
  statement,
  onClose,
}: {
  statement: BankStatement;
  onClose(): void;
}) {
  const t = useText(depositsText);
  const ledger = useText(ledgerText);
  const f = useFormats();
  const undo = useSheetWrite(depositsApi.undo, t('undoneToast'), onClose);
  const { id, rows, bookedAmount } = useShown(statement, undo.error);
  const children = rows
    .filter(row => row.bookedBy === 'this_statement')
    .flatMap(row => row.childNames);
  const names = children.slice(0, NAMED).join(', ');

  return (
    <ReasonSheet
      title={t('undoTitle')}
      message={t('undoMessage', {
        amount: f.won(bookedAmount),
        names:
          children.length > NAMED
            ? t('andMore', { names, count: children.length - NAMED })
            : names,
      })}
      hint={ledger('reasonHint')}
      confirmLabel={t('undoAll')}
      action={undo}
      onConfirm={reason => undo.run({ id, reason, shownAmount: bookedAmount })}
      onClose={onClose}
    />
  );
}

/** What a statement has booked, with the way back. */
export function BookedSum({ statement }: { statement: BankStatement }) {
  const t = useText(depositsText);
  const f = useFormats();
  const [undoing, setUndoing] = useState(false);
  return (
    <>
      {statement.bookedAmount > 0 && (
        <Card tone="success">
          <Row>
            <Stack grow gap={0}>
              <Text variant="label" color="success">
                {t('bookedHere')}
              </Text>
              <Text variant="header">{f.won(statement.bookedAmount)}</Text>
            </Stack>
            <Button
              small
              kind="secondary"
              label={t('undo')}
              onPress={() => setUndoing(true)}
            />
          </Row>
        </Card>
      )}
      {undoing && (
        <UndoSheet statement={statement} onClose={() => setUndoing(false)} />
      )}
    </>
  );
}

/** For a wrong file. */
export function DiscardButton({ id }: { id: string }) {
  const t = useText(depositsText);
  const navigation = useNavigation();
  const onward = useOnward();
  const [asking, setAsking] = useState(false);
  const discard = useSheetWrite(depositsApi.discard, t('discarded'), () =>
    onward(navigation.goBack),
  );
  return (
    <>
      <IconButton
        icon={Trash}
        label={t('discard')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('discard')}
          message={t('discardMessage')}
          confirmLabel={t('remove')}
          action={discard}
          onConfirm={() => discard.run({ id })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
