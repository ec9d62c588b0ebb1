import type {FeatureScreens} from '../../types/navigation';
import TodayScreen from './TodayScreen';

export const todayScreens: FeatureScreens = {staff: {Today: TodayScreen}};
