import type {FeatureScreens} from '../../types/navigation';

export const reportsScreens: FeatureScreens = {};
