import {
  type Child,
  type Class,
  CLASS_TYPES,
  monthOf,
  type Offer,
  startMonths,
} from '@hoopbell/domain';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { EmptyState, Row, Segmented, Stack, Text } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { enrollmentText } from '../../i18n/enrollment';
import { ClassCard } from './ClassCard';
import { StartMonthPicker } from './StartMonthPicker';
import { useWhyNot } from './useWhyNot';

/** A branch's classes by type, judged for one child and start month. Those they can join come first. */
export function ClassList({
  offers,
  child,
}: {
  offers: Offer[];
  child: Child | undefined;
}) {
  const t = useText(enrollmentText);
  const common = useText(commonText);
  const today = useToday();
  const whyNot = useWhyNot(child);
  const [type, setType] = useState<Class['type']>('team');
  const [picked, setPicked] = useState<string>();

  const months = startMonths(today);
  const startMonth = months.find(month => month === picked) ?? monthOf(today);
  const cards = offers
    .filter(offer => offer.type === type)
    .map(offer => ({ offer, barred: whyNot(offer, startMonth) }))
    .sort((a, b) => Number(!b.barred) - Number(!a.barred));
  const otherType = offers[0]?.type;

  return (
    <>
      <Segmented
        tabs
        label={t('classType')}
        options={CLASS_TYPES.map(value => ({ value, label: common(value) }))}
        value={type}
        onChange={setType}
      />
      <Row>
        <Stack grow>
          <Text variant="secondary">{t(`${type}Is`)}</Text>
        </Stack>
        <StartMonthPicker
          months={months}
          value={startMonth}
          onChange={setPicked}
        />
      </Row>
      {cards.map(card => (
        <ClassCard key={card.offer.id} startMonth={startMonth} {...card} />
      ))}
      {cards.length === 0 && otherType && (
        <EmptyState
          icon={LayoutGrid}
          title={t('noneOfType', { type: common(type) })}
          hint={t('noneOfTypeHint')}
          action={{
            label: t('seeType', { type: common(otherType) }),
            onPress: () => setType(otherType),
          }}
        />
      )}
    </>
  );
}
