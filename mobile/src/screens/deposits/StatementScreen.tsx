import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {
  Button,
  Callout,
  EmptyState,
  ErrorCallout,
  Footer,
  Loaded,
  Screen,
  Sheet,
  Text,
} from '../../components';
import { useText } from '../../i18n';
import { depositsText } from '../../i18n/deposits';
import type { ScreenProps } from '../../navigation/routes';
import { DepositCounters, DepositList } from './DepositList';
import { DepositPane } from './DepositPane';
import { BookButton, BookedSum, DiscardButton } from './StatementParts';
import { useDepositWords } from './useDepositWords';
import { isUndecided, type StatementView, useStatement } from './useStatement';

function BookingFooter({ view }: { view: StatementView }) {
  const t = useText(depositsText);
  const { booking, undecided } = view;
  if (booking.count + undecided.length === 0 && !booking.error) return null;
  return (
    <Footer>
      <ErrorCallout error={booking.error} />
      {booking.count > 0 && (
        <>
          <Text variant="secondary" center>
            {t('bookHint')}
          </Text>
          <BookButton view={view} />
        </>
      )}
      {booking.count === 0 && undecided.length > 0 && (
        <Button
          main
          label={t('chooseRest', { count: undecided.length })}
          onPress={() => view.select(undecided[0]?.id)}
        />
      )}
    </Footer>
  );
}

/** Its days and its size, for under the title. */
export function useStatementLine({ read, all, booking }: StatementView) {
  const t = useText(depositsText);
  const words = useDepositWords();
  const [firstDay, ...days] = all.map(row => row.day).sort();
  return (
    firstDay &&
    [
      words.period(firstDay, days.at(-1) ?? firstDay),
      t('deposits', { count: all.length }),
      read.data?.bookedAmount === 0 && booking.count > 0 && t('nothingBooked'),
    ]
      .filter(Boolean)
      .join(' · ')
  );
}

/** A statement's counters and what it has booked, above its list. */
export function StatementBody({
  view,
  children,
}: {
  view: StatementView;
  children: ReactNode;
}) {
  const t = useText(depositsText);
  const navigation = useNavigation();
  const { read, all } = view;
  return (
    <Loaded read={read} skeleton={[54, 320]}>
      {statement => (
        <>
          {statement.skippedSheets.length > 0 && (
            <Callout
              tone="warning"
              text={t('skipped', {
                names: statement.skippedSheets.join(', '),
              })}
            />
          )}
          {all.length === 0 ? (
            <EmptyState
              icon={FileSpreadsheet}
              title={t('noDeposits')}
              hint={t('noDepositsHint')}
              action={{
                label: t('anotherFile'),
                onPress: () =>
                  navigation.dispatch(StackActions.popTo('MatchDeposits')),
              }}
            />
          ) : (
            <>
              <DepositCounters view={view} />
              <BookedSum statement={statement} />
              {children}
            </>
          )}
        </>
      )}
    </Loaded>
  );
}

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const t = useText(depositsText);

  const { statementId } = route.params;
  const view = useStatement(statementId);
  const { read, selected } = view;

  const untouched = read.data?.bookedAmount === 0;
  const subtitle = useStatementLine(view);

  return (
    <Screen
      title={t('title')}
      subtitle={subtitle}
      read={read}
      actions={untouched && <DiscardButton id={statementId} />}
      footer={<BookingFooter view={view} />}
    >
      <StatementBody view={view}>
        <DepositList key={view.filter} view={view} />
      </StatementBody>
      {selected && (
        <Sheet
          title={
            isUndecided(selected)
              ? t('depositOf', { count: view.undecided.length })
              : t('deposit')
          }
          onClose={() => view.select(undefined)}
        >
          <DepositPane
            key={selected.id}
            statementId={statementId}
            row={selected}
            onSettled={view.advance}
          />
        </Sheet>
      )}
    </Screen>
  );
}
