import { shiftDay, shiftMonth } from '@hoopbell/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats, useText } from '../i18n';
import { commonText } from '../i18n/common';
import { datePickerText } from '../i18n/datePicker';
import { space } from '../theme';
import { Arrows } from './Arrows';
import { DatePicker } from './DatePicker';
import { Icon } from './Icon';
import { LiveText } from './LiveText';
import { Touch } from './Touch';

const units = {
  day: {
    shift: shiftDay,
    format: 'longDay',
    previous: 'previousDay',
    next: 'nextDay',
  },
  month: {
    shift: shiftMonth,
    format: 'monthYear',
    previous: 'previousMonth',
    next: 'nextMonth',
  },
} as const;

interface Props {
  unit: keyof typeof units;
  value: string;
  onChange(value: string): void;
  last?: string;
  /** No border, for the top of a card. */
  bare?: boolean;
}

/** Steps through days or months. Tapping the date opens a picker for those further off. */
export function Stepper({ unit, value, onChange, last, bare }: Props) {
  const t = useText(commonText);
  const picker = useText(datePickerText);
  const f = useFormats();
  const [picking, setPicking] = useState(false);
  const { shift, format, previous, next } = units[unit];
  const shown = f[format](value);
  return (
    <>
      <Arrows
        boxed={!bare}
        previous={t(previous)}
        next={t(next)}
        atEnd={last !== undefined && value >= last}
        onStep={by => onChange(shift(value, by))}
      >
        <Touch
          aria-label={`${picker(`pick_${unit}`)}: ${shown}`}
          onPress={() => setPicking(true)}
          style={styles.date}
        >
          <Icon glyph={CalendarDays} size={16} color="blue" />
          <LiveText variant="title" center>
            {shown}
          </LiveText>
        </Touch>
      </Arrows>
      {picking && (
        <DatePicker
          unit={unit}
          value={value}
          last={last}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.chip,
  },
});
