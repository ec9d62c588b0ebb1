import type {TitleRead, TitleStatus} from '../../api/generated/api.schemas';
import type {Tone} from '../../theme/colors';

export const TITLE_TONES: Record<TitleStatus, Tone> = {
  open: 'primary',
  overdue: 'error',
  paid: 'success',
  cancelled: 'neutral',
};

export const isOutstanding = ({status}: TitleRead): boolean =>
  status === 'open' || status === 'overdue';

/** The balance while there is one to pay, and otherwise the original amount. */
export const getDisplayAmount = (title: TitleRead): string =>
  isOutstanding(title) ? title.balance : title.amount;
