import type {FeatureScreens} from '../../types/navigation';

export const plansScreens: FeatureScreens = {};
