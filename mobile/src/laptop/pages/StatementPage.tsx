import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { Callout, EmptyState, ErrorCallout } from '../../components';
import { useFormats, useText } from '../../i18n';
import { depositsText } from '../../i18n/deposits';
import { laptopText } from '../../i18n/laptop';
import { useTuitionWords } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';
import { DepositBadge } from '../../screens/deposits/DepositList';
import { DepositPane } from '../../screens/deposits/DepositPane';
import {
  BookButton,
  DiscardButton,
} from '../../screens/deposits/StatementParts';
import {
  StatementBody,
  useStatementLine,
} from '../../screens/deposits/StatementScreen';
import { useDepositWords } from '../../screens/deposits/useDepositWords';
import {
  isUndecided,
  type StatementView,
  useStatement,
} from '../../screens/deposits/useStatement';
import { Pane, SplitScreen } from '../SplitScreen';
import { Table } from '../Table';

const AT_A_TIME = 50;

function Deposits({
  view: { rows, select },
  shownId,
}: {
  view: StatementView;
  shownId?: string;
}) {
  const t = useText(depositsText);
  const laptop = useText(laptopText);
  const word = useTuitionWords();
  const f = useFormats();
  const words = useDepositWords();
  const [count, setCount] = useState(AT_A_TIME);
  if (rows.length === 0)
    return <Callout tone="neutral" text={t('noneLikeThis')} />;
  return (
    <Table
      label={t('title')}
      rows={rows.slice(0, count)}
      keyOf={row => row.id}
      selectedKey={shownId}
      openerOf={row => () => select(row.id)}
      more={rows.length > count && (() => setCount(count + AT_A_TIME))}
      columns={[
        {
          heading: laptop('when'),
          width: 112,
          look: 'quiet',
          spare: true,
          render: words.when,
        },
        { heading: laptop('sender'), look: 'strong', render: words.sender },
        {
          heading: word('amount'),
          width: 92,
          right: true,
          look: 'strong',
          render: row => f.won(row.amount),
        },
        {
          heading: laptop('purpose'),
          share: 1.9,
          spare: true,
          render: words.purpose,
        },
        {
          heading: word('status'),
          width: 112,
          render: row => <DepositBadge row={row} />,
        },
      ]}
    />
  );
}

export function StatementPage({ route }: ScreenProps<'Statement'>) {
  const t = useText(depositsText);
  const laptop = useText(laptopText);
  const { statementId } = route.params;
  const view = useStatement(statementId);
  const { read, booking } = view;
  const shown = view.selected ?? view.rows.find(isUndecided);
  return (
    <SplitScreen
      title={t('title')}
      subtitle={useStatementLine(view)}
      read={read}
      actions={
        <>
          {read.data?.bookedAmount === 0 && <DiscardButton id={statementId} />}
          {booking.count > 0 && <BookButton view={view} />}
        </>
      }
      pane={
        view.all.length > 0 && (
          <Pane
            title={
              shown && isUndecided(shown)
                ? t('depositOf', { count: view.undecided.length })
                : t('deposit')
            }
          >
            {shown ? (
              <DepositPane
                key={shown.id}
                statementId={statementId}
                row={shown}
                onSettled={view.advance}
              />
            ) : booking.count > 0 ? (
              <EmptyState
                icon={Landmark}
                title={laptop('bookMatched')}
                hint={t('bookHint')}
              />
            ) : (
              <EmptyState
                icon={Check}
                tone="success"
                title={laptop('pickDeposit')}
                hint={laptop('pickDepositHint')}
              />
            )}
          </Pane>
        )
      }
    >
      <ErrorCallout error={booking.error} />
      <StatementBody view={view}>
        <Deposits key={view.filter} view={view} shownId={shown?.id} />
      </StatementBody>
    </SplitScreen>
  );
}
