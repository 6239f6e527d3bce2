import { monthOf } from '@hoopbell/domain';
import {
  type ComponentProps,
  createContext,
  type ReactNode,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { ScrollView } from 'react-native';
import { Screen } from '../../components';
import { afterNextFrame } from '../../hooks/useFrameLate';

/** The month that the person has turned to, and the day in it that a link asks for. */
interface MonthView {
  month: string;
  day?: string;
}

export function useMonthView(today: string) {
  const [view, setView] = useState<MonthView>();
  return { view, setView, month: view?.month ?? monthOf(today) };
}

const Shown = createContext<{
  day: string | undefined;
  show(day: string): void;
} | null>(null);

export function useShownDay() {
  const shown = useContext(Shown);
  if (!shown) throw new Error('useShownDay needs MonthScreen around it');
  return shown;
}

interface Days {
  /** What the month holds, in order of date. */
  entries: { date: string }[];
  view: MonthView | undefined;
  today: string;
}

/** Shows the day that was asked for, or else the latest class up to today, or else the first one. */
function ShownDay({
  entries,
  view,
  today,
  scroller,
  children,
}: Days & { scroller: RefObject<ScrollView | null>; children: ReactNode }) {
  const [tapped, setTapped] = useState<{ day: string; view?: MonthView }>();
  const asked = tapped && tapped.view === view ? tapped : view;
  const days = entries.map(entry => entry.date);
  const day =
    days.find(each => each === asked?.day) ??
    days.filter(each => each <= today).at(-1) ??
    days[0];

  // On a short phone, the day's cards lie below the fold.
  useEffect(() => {
    if (day && day === asked?.day)
      return afterNextFrame(() => scroller.current?.scrollToEnd());
  }, [asked, day, scroller]);

  const show = useCallback(
    (next: string) => setTapped({ day: next, view }),
    [view],
  );
  return (
    <Shown value={useMemo(() => ({ day, show }), [day, show])}>
      {children}
    </Shown>
  );
}

/** A Screen that shows one day of a month. A tap on a day redraws only what uses `useShownDay`. */
export function MonthScreen({
  entries,
  view,
  today,
  ...screen
}: Days & ComponentProps<typeof Screen>) {
  const scroller = useRef<ScrollView>(null);
  return (
    <ShownDay entries={entries} view={view} today={today} scroller={scroller}>
      <Screen {...screen} scroller={scroller} />
    </ShownDay>
  );
}
