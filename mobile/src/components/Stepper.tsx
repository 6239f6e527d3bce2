import { shiftDay, shiftMonth } from '@hoopbell/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useFormats, useText } from '../i18n';
import { commonText } from '../i18n/common';
import { outline } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { LiveText } from './LiveText';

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

export function Stepper({ unit, value, onChange, last, bare }: Props) {
  const t = useText(commonText);
  const f = useFormats();
  const { shift, format, previous, next } = units[unit];
  return (
    <Row spread style={!bare && outline}>
      <IconButton
        bare
        icon={ChevronLeft}
        label={t(previous)}
        onPress={() => onChange(shift(value, -1))}
      />
      <LiveText variant="title" center>
        {f[format](value)}
      </LiveText>
      <IconButton
        bare
        icon={ChevronRight}
        label={t(next)}
        disabled={last !== undefined && value >= last}
        onPress={() => onChange(shift(value, 1))}
      />
    </Row>
  );
}
