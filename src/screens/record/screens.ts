import type {FeatureScreens} from '../../types/navigation';

export const recordScreens: FeatureScreens = {};
