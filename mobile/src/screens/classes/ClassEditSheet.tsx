import {
  type ManagedClass,
  classesApi,
  dayLeftBehind,
  timetableChanged,
} from '@hoopbell/domain';
import { ConfirmSheet } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { timetableText } from '../../i18n/timetable';
import type { ClassValues } from './ClassFields';
import { ImpactList, touches } from './ImpactList';
import type { Review } from './useReviewedForm';

const TOPICS = [
  'clashes',
  'seatsOffered',
  'invoicesChanged',
  'consentsNeeded',
  'sessionsBackOn',
  'creditsGiven',
  'creditsTakenBack',
  'sessionsCancelled',
  'slotsLost',
  'makeupsWithdrawn',
  'ridesCleared',
  'ridesOutdated',
  'marksCleared',
] as const;

const parsed = (values: ClassValues) =>
  classesApi.editClass.input.parse(values);

export function concernsFamilies(
  was: ManagedClass,
  { values, impact }: Review<ClassValues>,
) {
  const is = parsed(values);
  return (
    timetableChanged(was, is) ||
    is.monthlyFee !== was.monthlyFee ||
    touches(impact, TOPICS)
  );
}

interface Props {
  was: ManagedClass;
  review: Review<ClassValues>;
  onConfirm(): void;
  onClose(): void;
}

/** Says what an edit will do to the class's families. */
export function ClassEditSheet({ was, review, ...sheet }: Props) {
  const t = useText(timetableText);
  const f = useFormats();
  const is = parsed(review.values);
  const clashes = touches(review.impact, ['clashes']);
  const leftBehind = dayLeftBehind(was, is, useNow());
  const changes = [
    timetableChanged(was, is) &&
      t('moves', {
        weekday: f.longWeekday(is.weekday),
        time: f.timeSpan(is.startTime, is.durationMin),
      }),
    leftBehind && t('staysThisWeek', { date: f.shortDate(leftBehind) }),
    is.monthlyFee !== was.monthlyFee &&
      t('newFee', {
        fee: f.won(is.monthlyFee),
        was: f.won(was.monthlyFee),
      }),
    is.capacity < was.capacity && t('fewerSeats', { count: is.capacity }),
  ];
  return (
    <ConfirmSheet
      {...sheet}
      kind={clashes ? 'danger' : 'primary'}
      title={t('tellTitle')}
      message={changes.filter(Boolean).join('\n\n')}
      confirmLabel={t(clashes ? 'saveAnyway' : 'tell')}
    >
      <ImpactList impact={review.impact} topics={TOPICS} />
    </ConfirmSheet>
  );
}
