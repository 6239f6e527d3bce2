import { AUDIT_TOPICS, type AuditTopic } from '@hoopbell/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { Chips, Row, Sheet } from '../../components';
import { DatePicker } from '../../components/DatePicker';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { auditText } from '../../i18n/audit';
import { Dropdown } from '../enrollment/Dropdown';

interface Filters {
  kind?: AuditTopic;
  lastDay?: string;
}

export function AuditFilters({
  kind,
  lastDay,
  onChange,
}: Filters & { onChange(filters: Filters): void }) {
  const t = useText(auditText);
  const f = useFormats();
  const today = useToday();
  const [sheet, setSheet] = useState<'topic' | 'day'>();
  const close = () => setSheet(undefined);

  return (
    <Row wrap>
      <Dropdown
        icon={ListFilter}
        label={t('topic')}
        value={t(kind ?? 'all')}
        onPress={() => setSheet('topic')}
      />
      <Dropdown
        icon={CalendarDays}
        label={t('period')}
        value={
          lastDay ? t('upTo', { date: f.shortDate(lastDay) }) : t('latest')
        }
        onPress={() => setSheet('day')}
      />
      {sheet === 'topic' && (
        <Sheet title={t('topic')} onClose={close}>
          <Chips
            label={t('topic')}
            options={[null, ...AUDIT_TOPICS].map(value => ({
              value,
              label: t(value ?? 'all'),
            }))}
            value={kind ?? null}
            onChange={topic => {
              close();
              onChange({ kind: topic ?? undefined });
            }}
          />
        </Sheet>
      )}
      {sheet === 'day' && (
        <DatePicker
          unit="day"
          value={lastDay ?? today}
          last={today}
          onPick={day => onChange({ lastDay: day === today ? undefined : day })}
          onClose={close}
        />
      )}
    </Row>
  );
}
