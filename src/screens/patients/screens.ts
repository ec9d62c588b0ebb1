import type {FeatureScreens} from '../../types/navigation';

export const patientsScreens: FeatureScreens = {};
