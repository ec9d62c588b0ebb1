import type {FeatureScreens} from '../../types/navigation';
import SettingsScreen from './SettingsScreen';

export const settingsScreens: FeatureScreens = {
  patient: {Settings: SettingsScreen},
  staff: {Settings: SettingsScreen},
};
