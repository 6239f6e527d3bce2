import { isSeated } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import {
  Button,
  Callout,
  Chips,
  ChoiceCard,
  Detail,
  EmptyState,
  ErrorCallout,
  Footer,
  Link,
  Loaded,
  Row,
  Screen,
  Section,
  Stack,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { commonText } from '../../i18n/common';
import { enrollmentText } from '../../i18n/enrollment';
import { timetableText } from '../../i18n/timetable';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { StartMonthPicker } from '../enrollment/StartMonthPicker';
import { DetailsSheet } from './DetailsSheet';
import { CollectSheet, SeatCard } from './SeatCard';
import { type DeskEnroll, useDeskEnroll } from './useDeskEnroll';

export function DeskEnrollScreen({
  navigation,
  route,
}: ScreenProps<'DeskEnroll'>) {
  const t = useText(childrenText);
  const common = useText(commonText);
  const enrollment = useText(enrollmentText);
  const f = useFormats();
  const { familyId, childId } = route.params;
  const desk = useDeskEnroll(familyId, childId);
  const { family, child, chosen, price } = desk;
  const seats = child?.enrollments.filter(isSeated) ?? [];

  return (
    <Screen
      title={t('enrollTitle')}
      subtitle={family.data?.name}
      read={family}
      footer={
        <Footer>
          <ErrorCallout error={desk.error} />
          {price && (
            <Detail
              total
              label={enrollment('toPay', { month: f.month(price.month) })}
              value={f.won(price.toPay)}
            />
          )}
          <Row gap={10} align="stretch">
            <Button
              kind="secondary"
              flex={1}
              label={common('done')}
              onPress={() => navigation.popTo('Family', { parentId: familyId })}
            />
            <Button
              main
              flex={2}
              label={
                chosen && child
                  ? t('enrollChild', { name: child.name })
                  : t('chooseClass')
              }
              disabled={!chosen}
              busy={desk.pending}
              onPress={desk.submit}
            />
          </Row>
        </Footer>
      }
    >
      <Loaded read={family} skeleton={[44, 72, 72, 72]}>
        {() => (
          <>
            <Chips
              label={t('child')}
              options={desk.children.map(({ id, name, grade }) => ({
                value: id,
                label: `${name} · ${f.grade(grade)}`,
              }))}
              value={child?.id}
              onChange={desk.chooseChild}
            />
            {seats.map(seat => (
              <SeatCard key={seat.id} seat={seat} onCollect={desk.collect} />
            ))}
            <Loaded read={desk.catalog}>{() => <Offers {...desk} />}</Loaded>
          </>
        )}
      </Loaded>
      {desk.question && <DetailsSheet {...desk.question} />}
      {desk.collecting && (
        <CollectSheet
          invoiceId={desk.collecting}
          onClose={() => desk.collect(undefined)}
        />
      )}
    </Screen>
  );
}

function Offers({
  catalog,
  child,
  offers,
  chosen,
  chooseClass,
  months,
  month,
  chooseMonth,
}: DeskEnroll) {
  const t = useText(childrenText);
  const enrollment = useText(enrollmentText);
  const timetable = useText(timetableText);
  const f = useFormats();
  const navigation = useNavigation();
  const [all, setAll] = useState(false);
  const fitting = offers.filter(offer => !offer.refusal);
  const unfit = offers.filter(offer => offer.refusal);

  if (catalog.data?.items.length === 0)
    return (
      <EmptyState
        icon={LayoutGrid}
        title={t('noClasses')}
        hint={t('noClassesHint')}
        action={{
          label: timetable('newClass'),
          onPress: () => navigation.navigate('NewClass'),
        }}
      />
    );
  return (
    <Section title={t('chooseClass')}>
      <Row>
        <StartMonthPicker
          months={months}
          value={month}
          onChange={chooseMonth}
        />
      </Row>
      {fitting.length === 0 && (
        <Callout
          tone="neutral"
          text={t('noneFits', {
            name: child?.name ?? '',
            month: f.month(month),
          })}
        />
      )}
      <Stack gap={space.chip} role="radiogroup" aria-label={t('class')}>
        {[...fitting, ...(all ? unfit : [])].map(offer => (
          <ChoiceCard
            key={offer.id}
            title={offer.title}
            hint={[
              `${f.weekday(offer.weekday)} ${offer.startTime}`,
              f.won(offer.monthlyFee),
              enrollment('seatsLeft', { count: offer.seatsLeft }),
            ].join(' · ')}
            barred={offer.refusal}
            selected={offer.id === chosen?.id}
            onPress={() => chooseClass(offer.id)}
          />
        ))}
      </Stack>
      {!all && unfit.length > 0 && (
        <Link
          label={t('showUnfit', { count: unfit.length })}
          onPress={() => setAll(true)}
        />
      )}
    </Section>
  );
}
