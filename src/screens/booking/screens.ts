import type {FeatureScreens} from '../../types/navigation';
import BookAppointmentScreen from './BookAppointmentScreen';
import BookingConfirmationScreen from './BookingConfirmationScreen';

export const bookingScreens: FeatureScreens = {
  patient: {
    BookAppointment: BookAppointmentScreen,
    BookingConfirmation: BookingConfirmationScreen,
  },
};
