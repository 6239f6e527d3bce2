import { monthOf, shiftMonth } from '@hoopbell/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../hooks/useNow';
import { useFormats, useText } from '../i18n';
import { commonText } from '../i18n/common';
import { datePickerText } from '../i18n/datePicker';
import { colors, space } from '../theme';
import { Arrows } from './Arrows';
import { Button } from './Button';
import { Cell } from './Cell';
import { Row, Stack } from './layout';
import { LiveText } from './LiveText';
import { MonthGrid } from './MonthGrid';
import { Sheet } from './Sheet';

const QUARTERS = [0, 3, 6, 9];

interface Choice {
  value: string;
  /** The earliest day that can be picked. */
  first?: string;
  /** The latest day or month that can be picked. */
  last?: string;
  onPick(value: string): void;
}

const isBeyond = (value: string, last: string | undefined) =>
  last !== undefined && value > last;

function Days({ value, first = '', last, onPick }: Choice) {
  const common = useText(commonText);
  const f = useFormats();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value));
  return (
    <View style={styles.sixWeeks}>
      <Arrows
        previous={common('previousMonth')}
        next={common('nextMonth')}
        atEnd={isBeyond(shiftMonth(month, 1), last)}
        onStep={by => setMonth(shiftMonth(month, by))}
      >
        <LiveText variant="title">{f.monthYear(month)}</LiveText>
      </Arrows>
      <MonthGrid month={month}>
        {day => (
          <Row style={day === today && styles.today}>
            <Cell
              bare
              role="radio"
              label={String(Number(day.slice(8)))}
              name={f.day(day)}
              chosen={day === value}
              disabled={day < first || isBeyond(day, last)}
              onPress={() => onPick(day)}
            />
          </Row>
        )}
      </MonthGrid>
    </View>
  );
}

function Months({ value, last, onPick }: Choice) {
  const t = useText(datePickerText);
  const f = useFormats();
  const [year, setYear] = useState(Number(value.slice(0, 4)));
  return (
    <Stack gap={space.chip}>
      <Arrows
        previous={t('previousYear')}
        next={t('nextYear')}
        atEnd={isBeyond(`${year + 1}-01`, last)}
        onStep={by => setYear(year + by)}
      >
        <LiveText variant="title">{t('year', { year })}</LiveText>
      </Arrows>
      {QUARTERS.map(first => (
        <Row key={first} align="stretch">
          {[0, 1, 2]
            .map(index => shiftMonth(`${year}-01`, first + index))
            .map(month => (
              <Cell
                key={month}
                role="radio"
                label={f.month(month)}
                name={f.monthYear(month)}
                chosen={month === value}
                disabled={isBeyond(month, last)}
                onPress={() => onPick(month)}
              />
            ))}
        </Row>
      ))}
    </Stack>
  );
}

/** A sheet that picks a day or a month in one tap, and then closes. */
export function DatePicker({
  unit,
  onPick,
  onClose,
  ...range
}: Choice & { unit: 'day' | 'month'; onClose(): void }) {
  const t = useText(datePickerText);
  const today = useToday();
  const Choices = unit === 'day' ? Days : Months;

  function pick(value: string) {
    onClose();
    onPick(value);
  }

  return (
    <Sheet title={t(`pick_${unit}`)} onClose={onClose}>
      <Choices {...range} onPick={pick} />
      <Button
        kind="secondary"
        label={t(`current_${unit}`)}
        onPress={() => pick(unit === 'day' ? today : monthOf(today))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // As tall as the longest month, so that the arrows stay under the thumb.
  sixWeeks: { minHeight: 356 },
  today: { backgroundColor: colors.yellow },
});
