import type {FeatureScreens} from '../../types/navigation';

export const accountScreens: FeatureScreens = {};
