import type {AppointmentStatus} from '../../api/generated/api.schemas';
import type {IconName} from '../../types/icons';

export const STATUS_ICONS: Record<AppointmentStatus | 'confirmed', IconName> = {
  scheduled: 'calendar-blank-outline',
  confirmed: 'calendar-check-outline',
  checked_in: 'account-clock-outline',
  in_room: 'door-open',
  finished: 'check',
  cancelled: 'close',
  no_show: 'account-off-outline',
};
