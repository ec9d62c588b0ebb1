import type {PendingItems} from '../api/generated/api.schemas';
import type {Tone} from '../theme/colors';
import type {IconName} from '../types/icons';

export type PendingKind = keyof PendingItems;

export const PENDING_ITEM_STYLES: Record<
  PendingKind,
  {icon: IconName; tone: Tone}
> = {
  slotOffers: {icon: 'calendar-star-outline', tone: 'success'},
  documents: {icon: 'draw', tone: 'warning'},
  anamneses: {icon: 'clipboard-text-outline', tone: 'info'},
  quotes: {icon: 'file-document-check-outline', tone: 'info'},
  overdueTitles: {icon: 'barcode', tone: 'error'},
  recalls: {icon: 'calendar-refresh-outline', tone: 'primary'},
};
