import type {FeatureScreens} from '../../types/navigation';

export const anamnesisScreens: FeatureScreens = {};
