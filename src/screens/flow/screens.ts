import type {FeatureScreens} from '../../types/navigation';

export const flowScreens: FeatureScreens = {};
