import type {FeatureScreens} from '../../types/navigation';

export const documentsScreens: FeatureScreens = {};
