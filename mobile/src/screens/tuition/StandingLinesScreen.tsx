import {
  factsOf,
  type Output,
  priceMonth,
  sentences,
  signedAmount,
  totalOf,
  tuitionApi,
} from '@hoopbell/domain';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Button,
  Callout,
  Card,
  ConfirmSheet,
  EmptyState,
  Footer,
  HeroCard,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Stack,
  Text,
} from '../../components';
import { useSheetWrite } from '../../hooks/useSheetWrite';
import { useShown } from '../../hooks/useShown';
import { useFormats, useLanguage, useText } from '../../i18n';
import { booksText } from '../../i18n/books';
import { commonText } from '../../i18n/common';
import { pricesText } from '../../i18n/prices';
import type { ScreenProps } from '../../navigation/routes';
import { AmountSheet } from './AmountSheet';
import { LineRows } from './InvoiceLines';
import { namesOf } from './names';

type Seat = Output<typeof tuitionApi.standingLines>;
type Line = Seat['items'][number];

interface SheetProps {
  id: string;
  seat: Seat;
  onClose(): void;
}

/** What the next invoice would be with these lines, and whether auto-pay would then wait. */
function useForecast({ lines, month, agreedAmount }: Seat) {
  const t = useText(pricesText);
  const f = useFormats();
  return (standing: { amount: number }[]) => {
    const facts = { ...factsOf(lines), standing };
    return sentences(
      t('willCost', {
        month: f.month(month),
        amount: f.won(priceMonth(facts).amount),
      }),
      agreedAmount !== null &&
        priceMonth(facts).amount > agreedAmount &&
        t('needsConsent', { amount: f.won(agreedAmount) }),
    );
  };
}

function AddSheet({ id, seat: current, onClose }: SheetProps) {
  const t = useText(pricesText);
  const books = useText(booksText);
  const common = useText(commonText);
  const f = useFormats();
  const add = useSheetWrite(
    tuitionApi.addStandingLine,
    t('lineSaved'),
    onClose,
  );
  const seat = useShown(current, add.error);
  const forecast = useForecast(seat);
  return (
    <AmountSheet
      signed
      title={t('add')}
      message={t('addMessage', {
        names: namesOf(seat),
        month: f.month(seat.month),
      })}
      hint={books('lineHint')}
      confirmLabel={common('save')}
      consequence={amount => forecast([...seat.items, { amount }])}
      action={add}
      onConfirm={line =>
        add.run({ id, ...line, shownAmount: totalOf(seat.lines) })
      }
      onClose={onClose}
    />
  );
}

function RemoveSheet({ id, seat, line, onClose }: SheetProps & { line: Line }) {
  const t = useText(pricesText);
  const end = useSheetWrite(
    tuitionApi.endStandingLine,
    t('lineSaved'),
    onClose,
  );
  const forecast = useForecast(seat);
  return (
    <ConfirmSheet
      title={t('removeTitle')}
      message={t('removeMessage', { line: line.reason, names: namesOf(seat) })}
      confirmLabel={t('remove')}
      action={end}
      onConfirm={() => end.run({ id, lineId: line.id })}
      onClose={onClose}
    >
      <Callout
        tone="info"
        text={forecast(seat.items.filter(each => each.id !== line.id))}
      />
    </ConfirmSheet>
  );
}

export function StandingLinesScreen({ route }: ScreenProps<'StandingLines'>) {
  const t = useText(pricesText);
  const f = useFormats();
  const language = useLanguage();
  const id = route.params.enrollmentId;
  const read = useRead(tuitionApi.standingLines, { id });
  const [sheet, setSheet] = useState<'add' | Line>();
  const close = () => setSheet(undefined);

  return (
    <Screen
      title={t('standing')}
      read={read}
      footer={
        read.data && (
          <Footer>
            <Button
              main
              icon={Plus}
              label={t('add')}
              onPress={() => setSheet('add')}
            />
          </Footer>
        )
      }
    >
      <Loaded read={read} skeleton={[110, 110, 70]}>
        {seat => (
          <>
            <HeroCard
              label={t('from', { month: f.monthYear(seat.month) })}
              title={f.won(totalOf(seat.lines))}
              detail={namesOf(seat)}
            />
            {seat.lines.length > 1 && (
              <Card>
                <Stack gap={6}>
                  <LineRows lines={seat.lines} />
                </Stack>
              </Card>
            )}
            {seat.items.length === 0 ? (
              <EmptyState
                icon={Repeat}
                title={t('noLines')}
                hint={t('noLinesHint')}
              />
            ) : (
              <Menu>
                {seat.items.map(line => (
                  <MenuRow
                    key={line.id}
                    icon={Repeat}
                    fill={line.amount < 0 ? 'green' : 'orange'}
                    title={line.reason}
                    hint={signedAmount(line.amount, language)}
                    trailing={
                      <Button
                        small
                        kind="secondary"
                        label={t('remove')}
                        name={`${t('remove')}: ${line.reason}`}
                        onPress={() => setSheet(line)}
                      />
                    }
                  />
                ))}
              </Menu>
            )}
            <Text variant="secondary">{t('issuedStay')}</Text>
            {sheet === 'add' && (
              <AddSheet id={id} seat={seat} onClose={close} />
            )}
            {typeof sheet === 'object' && (
              <RemoveSheet id={id} seat={seat} line={sheet} onClose={close} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
