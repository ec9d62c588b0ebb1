import type {FeatureScreens} from '../../types/navigation';

export const notificationsScreens: FeatureScreens = {};
