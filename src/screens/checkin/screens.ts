import type {FeatureScreens} from '../../types/navigation';

export const checkinScreens: FeatureScreens = {};
