import {
  BANK_COLUMNS,
  type BankLayout,
  type ColumnQuestion,
  NEEDED_COLUMNS,
} from '@hoopbell/domain';
import { useState } from 'react';
import {
  Badge,
  Button,
  Menu,
  MenuRow,
  Row,
  Sheet,
  SheetLayer,
  Text,
} from '../../components';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { depositsText } from '../../i18n/deposits';

interface Props {
  question: ColumnQuestion;
  onPicked(layout: BankLayout): void;
  onClose(): void;
}

/** Asks for a bank's columns one at a time, showing what each holds. */
export function BankColumnsSheet({ question, onPicked, onClose }: Props) {
  const t = useText(depositsText);
  const common = useText(commonText);
  const [answers, setAnswers] = useState<(number | undefined)[]>([]);
  const unused = (taken: typeof answers) =>
    question.columns.flatMap((each, at) =>
      each.samples.length > 0 && !taken.includes(at) ? { ...each, at } : [],
    );
  const column = BANK_COLUMNS[answers.length] ?? 'date';
  const guess = question.layout[column];

  function answer(at: number | undefined) {
    const given = [...answers, at];
    const nothingLeft =
      given.length >= NEEDED_COLUMNS.length && unused(given).length === 0;
    if (given.length < BANK_COLUMNS.length && !nothingLeft) setAnswers(given);
    else
      onPicked(
        Object.fromEntries(
          BANK_COLUMNS.map((each, step) => [each, given[step]]),
        ),
      );
  }

  return (
    <SheetLayer>
      <Sheet key={column} title={t(`ask_${column}`)} onClose={onClose}>
        <Text color="muted">{`${t('step', { at: answers.length + 1, count: BANK_COLUMNS.length })} · ${t(answers.length > 0 ? 'columnsHint' : 'rightFile')}`}</Text>
        <Menu>
          {unused(answers).map(({ header, samples, at }) => (
            <MenuRow
              key={at}
              title={header || t('column', { number: at + 1 })}
              hint={samples.join(' · ')}
              trailing={
                at === guess && <Badge fill="yellow" label={t('likely')} />
              }
              onPress={() => answer(at)}
            />
          ))}
        </Menu>
        {answers.length > 0 && (
          <Row gap={10} align="stretch">
            <Button
              kind="secondary"
              flex={1}
              label={common('back')}
              onPress={() => setAnswers(answers.slice(0, -1))}
            />
            {answers.length >= NEEDED_COLUMNS.length && (
              <Button
                kind="secondary"
                flex={2}
                label={t('noColumn')}
                onPress={() => answer(undefined)}
              />
            )}
          </Row>
        )}
      </Sheet>
    </SheetLayer>
  );
}
