import type {FeatureScreens} from '../../types/navigation';

export const todayScreens: FeatureScreens = {};
