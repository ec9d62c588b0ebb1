import type {FeatureScreens} from '../../types/navigation';
import EditPatientScreen from './EditPatientScreen';
import NewPatientScreen from './NewPatientScreen';
import PatientsScreen from './PatientsScreen';

export const patientsScreens: FeatureScreens = {
  staff: {
    Patients: PatientsScreen,
    NewPatient: NewPatientScreen,
    EditPatient: EditPatientScreen,
  },
};
