import type {FeatureScreens} from '../../types/navigation';

export const photosScreens: FeatureScreens = {};
