import type {FeatureScreens} from '../../types/navigation';

export const billingScreens: FeatureScreens = {};
