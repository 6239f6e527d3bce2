import { hasHappened, type JourneyStep, notRidingText } from '@hoopbell/domain';
import { useLanguage, useText } from '../../i18n';
import { ridesText } from '../../i18n/rides';

/** The step at which the child is, as far as anybody has recorded. A mark does not take a child off the van. */
function currentStep(steps: JourneyStep[]) {
  const known = steps.filter(hasHappened);
  const lastRide = known.filter(step => step.kind !== 'class').at(-1);
  return lastRide?.trip.state === 'aboard' ? lastRide : known.at(-1);
}

export function useStepText() {
  const t = useText(ridesText);
  return (step: JourneyStep) => {
    const { kind, state, trip } = step;
    const values = {
      stop: trip.stopName ?? t('theStop'),
      title: trip.session?.title ?? '',
      name: trip.metBy ?? '',
      who: [...new Set(trip.meets)].join(' / '),
    };
    if (kind === 'arrival') return t('arrival_done');
    if (state === 'returned') return t('dropOff_returned', values);
    if (state === 'skipped')
      return t(kind === 'pickUp' ? 'pickUp_skipped' : 'leaving_skipped');
    if (state === 'missed') return t(`${kind}_missed`, values);
    if (state !== 'done')
      return t(
        kind === 'dropOff' && values.who ? 'dropOff_meets' : `${kind}_plan`,
        values,
      );
    if (kind === 'pickUp' && !trip.stopName) return t('pickUp_unplanned');
    return t(
      kind === 'dropOff' && trip.metBy ? 'dropOff_met' : `${kind}_done`,
      values,
    );
  };
}

/** Where a child is, in a line, and what is due next. `alarming` asks the family to call. */
export function useHeadline(steps: JourneyStep[]) {
  const t = useText(ridesText);
  const language = useLanguage();
  const stepText = useStepText();
  const current = currentStep(steps);
  const ahead = steps
    .slice(current ? steps.indexOf(current) + 1 : 0)
    .filter(({ state }) => state === 'planned' || state === 'no_news');
  const next = current ? ahead[0] : ahead.find(step => step.kind !== 'class');
  // An absence is no alarm, unless the van set the child down at the gym.
  const arrived = steps.some(step => step.kind === 'arrival');
  const inVain =
    current?.trip.direction === 'to_class' &&
    current.state === 'done' &&
    !current.trip.session;
  const alarming =
    inVain ||
    Boolean(
      current &&
      current.state !== 'done' &&
      (current.kind !== 'class' || arrived),
    );
  const silent = next?.state === 'no_news';

  function title() {
    if (current?.state === 'returned') return t('head_returned');
    if (current?.state === 'missed') return stepText(current);
    if (silent)
      return current?.time
        ? t('head_silentSince', { time: current.time })
        : t('head_silent');
    if (current) return t(`head_${current.kind}`);
    return t(next ? `head_${next.trip.direction}` : 'head_skipped');
  }

  function detail() {
    if (inVain) return t('classOff');
    if (alarming)
      return t(current?.trip.state === 'aboard' ? 'stillAboard' : 'pleaseCall');
    if (next?.time) {
      const { stopName, session } = next.trip;
      const place = {
        pickUp: stopName,
        dropOff: stopName,
        class: session?.title,
        arrival: null,
        leaving: t('theVan'),
      }[next.kind];
      return t(silent ? 'wasDueAt' : 'dueAt', {
        time: next.time,
        place: place ?? t('theStop'),
      });
    }
    if (next?.trip.outdated) return silent ? '' : t('timesToConfirm');
    if (current)
      return current.kind === 'dropOff'
        ? [current.time, current.trip.stopName].filter(Boolean).join(' · ')
        : '';
    const reason = steps.find(step => step.state === 'skipped')?.trip.reason;
    return reason ? notRidingText(reason, language) : '';
  }

  return { title: title(), detail: detail(), current, next, alarming };
}
