import type {FeatureScreens} from '../../types/navigation';
import PatientRecordScreen from './PatientRecordScreen';

export const recordScreens: FeatureScreens = {
  staff: {PatientRecord: PatientRecordScreen},
};
