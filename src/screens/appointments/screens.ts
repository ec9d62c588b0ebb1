import type {FeatureScreens} from '../../types/navigation';
import MyAppointmentScreen from './MyAppointmentScreen';
import MyAppointmentsScreen from './MyAppointmentsScreen';

export const appointmentsScreens: FeatureScreens = {
  patient: {
    MyAppointments: MyAppointmentsScreen,
    MyAppointment: MyAppointmentScreen,
  },
};
