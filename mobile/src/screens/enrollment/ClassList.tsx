import {
  type CatalogClass,
  type Child,
  type Class,
  CLASS_TYPES,
  type FamilyStanding,
  monthOf,
  nearestStart,
  seatsIn,
  startMonths,
} from '@hoopbell/domain';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { EmptyState, Row, Segmented, Stack, Text } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { enrollmentText } from '../../i18n/enrollment';
import { WaitRow } from '../term/WaitRow';
import { ClassCard } from './ClassCard';
import { StartMonthPicker } from './StartMonthPicker';
import { useWhyNot } from './useWhyNot';

/** A branch's classes by type, judged for one child and start month. Those they can join come first. */
export function ClassList({
  classes,
  child,
  family,
}: {
  classes: CatalogClass[];
  child: Child | undefined;
  family: FamilyStanding;
}) {
  const t = useText(enrollmentText);
  const common = useText(commonText);
  const today = useToday();
  const whyNot = useWhyNot(child);
  const [chosenType, setType] = useState<Class['type']>();
  const type =
    chosenType ??
    CLASS_TYPES.find(each => classes.some(offered => offered.type === each)) ??
    'team';
  const [picked, setPicked] = useState<string>();

  const months = startMonths(today).filter(month =>
    classes.some(academyClass => academyClass.startMonths.includes(month)),
  );
  const startMonth =
    months.find(month => month === picked) ?? months[0] ?? monthOf(today);
  const cards = classes
    .filter(academyClass => academyClass.type === type)
    .map(academyClass => {
      const start =
        academyClass.startMonths.find(
          month => month >= startMonth && seatsIn(academyClass, month) > 0,
        ) ?? nearestStart(academyClass, startMonth);
      return {
        academyClass,
        startMonth: start,
        later: start > startMonth,
        barred: whyNot(academyClass, start, family),
      };
    })
    .sort((a, b) => Number(!b.barred) - Number(!a.barred));
  const otherType = classes[0]?.type;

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
        <ClassCard key={card.academyClass.id} {...card}>
          {child && (
            <WaitRow
              key={child.id}
              academyClass={card.academyClass}
              child={child}
              family={family}
              fromMonth={card.startMonth}
            />
          )}
        </ClassCard>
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
