import { monthOf } from '@hoopbell/domain';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

/** The month that the person has turned to, and the day tapped in it. */
interface MonthView {
  month: string;
  day?: string;
}

export function useMonthView(today: string) {
  const [view, setView] = useState<MonthView>();
  return { view, setView, month: view?.month ?? monthOf(today) };
}

/** The tapped day, or else the latest class up to today, or else the first one. */
export function useShownDay(
  entries: { date: string }[],
  view: MonthView | undefined,
  today: string,
) {
  const days = entries.map(entry => entry.date);
  const shownDay =
    days.find(day => day === view?.day) ??
    days.filter(day => day <= today).at(-1) ??
    days[0];

  // On a short phone, the chosen day's cards lie below the fold.
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (shownDay && shownDay === view?.day) scroller.current?.scrollToEnd();
  }, [view, shownDay]);
  return { shownDay, scroller };
}
