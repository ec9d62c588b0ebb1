import {focusManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useFormatter} from './useFormatter';

const DEFAULT_INTERVAL_MS = 15_000;

const subscribeToTicks = (
  listener: () => void,
  intervalMs: number,
): (() => void) => {
  const timer = setInterval(listener, intervalMs);
  // Timers are suspended while the app is in the background.
  const unsubscribe = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
};

/** Returns epoch milliseconds, and re-renders the caller every `intervalMs`. */
export const useNow = (intervalMs = DEFAULT_INTERVAL_MS): number => {
  const [now, setNow] = useState(Date.now);
  useEffect(
    () => subscribeToTicks(() => setNow(Date.now()), intervalMs),
    [intervalMs],
  );
  return now;
};

/** Returns the clinic's `YYYY-MM-DD` date, and re-renders the caller only when it changes. */
export const useToday = (): string => {
  const {getClinicDate} = useFormatter();
  const [today, setToday] = useState(() => getClinicDate(Date.now()));
  useEffect(
    () =>
      subscribeToTicks(
        () => setToday(getClinicDate(Date.now())),
        DEFAULT_INTERVAL_MS,
      ),
    [getClinicDate],
  );
  return today;
};
