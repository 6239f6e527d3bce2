import {
  changesApi,
  type Class,
  enrollmentApi,
  firstDayOf,
  type Formats,
  latestOf,
  monthOf,
  type Output,
  scheduleHorizon,
  shiftMonth,
  startMonths,
} from '@hoopbell/domain';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { Fragment, useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Chips,
  ChoiceCard,
  EmptyState,
  Loaded,
  Section,
  Stack,
} from '../../components';
import { DatePicker } from '../../components/DatePicker';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { enrollmentText } from '../../i18n/enrollment';
import { termText } from '../../i18n/term';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { ChangeFrame } from './ChangeFrame';
import { MoveSheet } from './ChangeSheets';
import { type Partner, SwapChoice } from './SwapChoice';

type Option = Output<typeof changesApi.moveOptions>['items'][number];

/** Classes with a seat come first, then those that take a swap. */
const openness = ({ obstacle, bySwap }: Option) =>
  obstacle ? Number(bySwap) : 2;

export function ChangeClassScreen({ route }: ScreenProps<'ChangeClass'>) {
  const t = useText(termText);
  const catalog = useText(enrollmentText);
  const f = useFormats();
  const today = useToday();
  const { enrollmentId: id } = route.params;
  const read = useRead(enrollmentApi.enrollment, { id });
  const asked = read.data?.request?.move;
  const [day, setDay] = useState(route.params.firstDay);
  const [picked, setPicked] = useState<{
    classId: string;
    classTitle: string;
  }>();
  const [partner, setPartner] = useState<Partner>();
  const firstDay = latestOf(
    today,
    day ?? asked?.firstDay ?? firstDayOf(shiftMonth(monthOf(today), 1)),
  );
  const options = useRead(changesApi.moveOptions, { id, firstDay });
  const chosen = picked ?? asked;
  const option = options.data?.items.find(
    each => each.id === chosen?.classId && openness(each) > 0,
  );
  const missing = option
    ? option.bySwap && !partner && t('choosePartner')
    : t('chooseClass');

  return (
    <ChangeFrame
      title={t('changeClass')}
      read={read}
      missing={missing || undefined}
      renderSheet={props =>
        chosen && (
          <MoveSheet
            {...props}
            {...chosen}
            firstDay={firstDay}
            partner={option?.bySwap ? partner : undefined}
          />
        )
      }
    >
      {entry => (
        <>
          <Section title={t('firstDay')}>
            <FirstDayChips
              value={firstDay}
              onChange={next => {
                setDay(next);
                setPartner(undefined);
              }}
            />
          </Section>
          <Section title={t('newClass')}>
            <Loaded read={options} skeleton={[72, 72, 72]}>
              {({ items }) => {
                const suitable = items
                  .filter(each => each.suits)
                  .sort((a, b) => openness(b) - openness(a));
                return suitable.length === 0 ? (
                  <EmptyState
                    icon={LayoutGrid}
                    title={t('noClass', { name: entry.childName })}
                    hint={t('noClassHint')}
                  />
                ) : (
                  <Stack
                    gap={space.chip}
                    role="radiogroup"
                    aria-label={t('newClass')}
                  >
                    {suitable.map(each => (
                      <Fragment key={each.id}>
                        <ChoiceCard
                          title={each.title}
                          hint={`${slotAndFee(each, f)}\n${each.bySwap ? t('bySwap') : catalog('seatsLeft', { count: each.seatsLeft })}`}
                          barred={
                            each.bySwap
                              ? undefined
                              : (each.obstacle ?? undefined)
                          }
                          selected={each.id === option?.id}
                          onPress={() => {
                            setPicked({
                              classId: each.id,
                              classTitle: each.title,
                            });
                            setPartner(undefined);
                          }}
                        />
                        {each.bySwap && each.id === option?.id && (
                          <SwapChoice
                            move={{ id, classId: each.id, firstDay }}
                            title={entry.classTitle}
                            value={partner}
                            onChange={setPartner}
                          />
                        )}
                      </Fragment>
                    ))}
                  </Stack>
                );
              }}
            </Loaded>
          </Section>
        </>
      )}
    </ChangeFrame>
  );
}

export const slotAndFee = (
  { weekday, startTime, monthlyFee }: Class,
  f: Formats,
) => `${f.weekday(weekday)} ${startTime} · ${f.won(monthlyFee)}`;

function FirstDayChips({
  value,
  onChange,
}: {
  value: string;
  onChange(day: string): void;
}) {
  const t = useText(termText);
  const common = useText(commonText);
  const f = useFormats();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const days = [
    ...new Set([today, ...startMonths(today).slice(1).map(firstDayOf), value]),
  ].sort();
  return (
    <>
      <Chips
        label={t('firstDay')}
        options={[
          ...days.map(day => ({
            value: day,
            label: day === today ? common('today') : f.shortDate(day),
          })),
          { value: null, label: t('otherDay') },
        ]}
        value={value}
        onChange={day => (day ? onChange(day) : setPicking(true))}
      />
      {picking && (
        <DatePicker
          unit="day"
          value={value}
          first={today}
          last={scheduleHorizon(today)}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
