import type {FeatureScreens} from '../../types/navigation';
import NotificationsScreen from './NotificationsScreen';

export const notificationsScreens: FeatureScreens = {
  patient: {Notifications: NotificationsScreen},
  staff: {Notifications: NotificationsScreen},
};
