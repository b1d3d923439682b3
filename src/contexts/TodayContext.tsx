import { useEffect, useState, type PropsWithChildren } from 'react';
import { toCalendarDate, type CalendarDate } from '../growth/calendarDate';
import { useControllers } from './ControllersContext';
import { createRequiredContext } from './createRequiredContext';

const MINUTE_MS = 60_000;

const [NowContext, useNow] = createRequiredContext<Date>('NowContext');
const [TodayContext, useToday] = createRequiredContext<CalendarDate>('TodayContext');
export { useNow, useToday };

/** Provides the device's time and date, refreshed on each whole minute and on return to the app. */
export function TodayProvider({ children }: PropsWithChildren) {
  const [now, setNow] = useState(() => new Date());

  const { isForeground } = useControllers();

  useEffect(() => isForeground.subscribe(() => setNow(new Date())), [isForeground]);
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  return (
    <NowContext value={now}>
      <TodayContext value={toCalendarDate(now)}>{children}</TodayContext>
    </NowContext>
  );
}
