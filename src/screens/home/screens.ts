import type {FeatureScreens} from '../../types/navigation';
import HomeScreen from './HomeScreen';

export const homeScreens: FeatureScreens = {patient: {Home: HomeScreen}};
