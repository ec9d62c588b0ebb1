import type {FeatureScreens} from '../../types/navigation';
import ReportsScreen from './ReportsScreen';

export const reportsScreens: FeatureScreens = {staff: {Reports: ReportsScreen}};
