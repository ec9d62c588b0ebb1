import type {FeatureScreens} from '../../types/navigation';
import AnamnesisScreen from './AnamnesisScreen';
import MyAnamnesesScreen from './MyAnamnesesScreen';

export const anamnesisScreens: FeatureScreens = {
  patient: {Anamnesis: AnamnesisScreen, MyAnamneses: MyAnamnesesScreen},
  staff: {Anamnesis: AnamnesisScreen},
};
