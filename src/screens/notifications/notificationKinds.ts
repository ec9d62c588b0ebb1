import type {
  NotificationKind,
  NotificationRead,
} from '../../api/generated/api.schemas';
import type {Tone} from '../../theme/colors';
import type {IconName} from '../../types/icons';

type DisplayedKind = NotificationKind | 'unknown';

export const KIND_TILES: Record<DisplayedKind, {icon: IconName; tone: Tone}> = {
  appointment_booked: {icon: 'calendar-check-outline', tone: 'primary'},
  appointment_rescheduled: {icon: 'calendar-sync-outline', tone: 'info'},
  appointment_cancelled: {icon: 'calendar-remove-outline', tone: 'error'},
  patient_arrived: {icon: 'account-check-outline', tone: 'success'},
  signature_requested: {icon: 'draw-pen', tone: 'warning'},
  anamnesis_requested: {icon: 'clipboard-text-outline', tone: 'info'},
  quote_proposed: {icon: 'file-document-outline', tone: 'info'},
  title_due: {icon: 'barcode', tone: 'warning'},
  slot_offered: {icon: 'clock-fast', tone: 'success'},
  slot_offer_closed: {icon: 'clock-remove-outline', tone: 'neutral'},
  unknown: {icon: 'bell-outline', tone: 'neutral'},
};

/** A newer server can send a kind that this version of the app doesn't know. */
export const getDisplayedKind = ({kind}: NotificationRead): DisplayedKind =>
  kind in KIND_TILES ? kind : 'unknown';
