export const DAY_PERIODS = ['morning', 'afternoon', 'evening'] as const;

export type DayPeriod = (typeof DAY_PERIODS)[number];

/** Classifies an `HH:mm` time. */
export const getDayPeriod = (time: string): DayPeriod => {
  if (time < '12:00') {
    return 'morning';
  }
  return time < '18:00' ? 'afternoon' : 'evening';
};
