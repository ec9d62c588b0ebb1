import type {FeatureScreens} from '../../types/navigation';
import CareFlowScreen from './CareFlowScreen';

export const flowScreens: FeatureScreens = {staff: {CareFlow: CareFlowScreen}};
