import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate, type CalendarDate } from '../growth/calendarDate';
import { createRequiredContext } from './createRequiredContext';

const MINUTE_MS = 60_000;

const [TodayContext, useToday] = createRequiredContext<CalendarDate>('TodayContext');
export { useToday };

/** Provides the device's current date, rechecked on each whole minute and on return to the app. */
export function TodayProvider({ children }: PropsWithChildren) {
  const [today, setToday] = useState(() => toCalendarDate(new Date()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshToday() {
      setToday(toCalendarDate(new Date()));
      clearTimeout(timer);
      timer = setTimeout(refreshToday, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    refreshToday();
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}
