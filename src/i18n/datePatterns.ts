import type {Message} from './messageTree';

/** date-fns patterns. The comments show the English result. */
export const DATE_PATTERNS = {
  /** 11 */
  day: {en: 'd', pt: 'd', es: 'd'},
  /** Mon */
  weekday: {en: 'EEE', pt: 'EEEEEE', es: 'EEE'},
  /** Mon 11 */
  weekdayAndDay: {en: 'EEE d', pt: 'EEEEEE, d', es: 'EEE d'},
  /** Jan */
  shortMonth: {en: 'MMM', pt: 'MMM', es: 'MMM'},
  /** January */
  month: {en: 'MMMM', pt: 'MMMM', es: 'MMMM'},
  /** January 2027 */
  monthYear: {en: 'MMMM yyyy', pt: "MMMM 'de' yyyy", es: "MMMM 'de' yyyy"},
  /** Jan 11 */
  shortDay: {en: 'MMM d', pt: "d 'de' MMM", es: 'd MMM'},
  /** January 11 */
  longDay: {en: 'MMMM d', pt: "d 'de' MMMM", es: "d 'de' MMMM"},
  /** Mon, Jan 11 */
  shortWeekday: {en: 'EEE, MMM d', pt: "EEEEEE, d 'de' MMM", es: 'EEE d MMM'},
  /** Monday, January 11 */
  longWeekday: {
    en: 'EEEE, MMMM d',
    pt: "EEEE, d 'de' MMMM",
    es: "EEEE, d 'de' MMMM",
  },
  /** Jan 11, 2027 */
  shortDate: {en: 'MMM d, yyyy', pt: 'dd/MM/yyyy', es: 'dd/MM/yyyy'},
  /** January 11, 2027 */
  longDate: {
    en: 'MMMM d, yyyy',
    pt: "d 'de' MMMM 'de' yyyy",
    es: "d 'de' MMMM 'de' yyyy",
  },
} satisfies Record<string, Message>;

export type DateStyle = keyof typeof DATE_PATTERNS;
