import type {FeatureScreens} from '../../types/navigation';

export const familyScreens: FeatureScreens = {};
