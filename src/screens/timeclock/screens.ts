import type {FeatureScreens} from '../../types/navigation';

export const timeclockScreens: FeatureScreens = {};
