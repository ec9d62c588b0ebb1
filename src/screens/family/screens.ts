import type {FeatureScreens} from '../../types/navigation';
import FamilyScreen from './FamilyScreen';

export const familyScreens: FeatureScreens = {patient: {Family: FamilyScreen}};
