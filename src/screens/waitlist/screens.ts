import type {FeatureScreens} from '../../types/navigation';

export const waitlistScreens: FeatureScreens = {};
