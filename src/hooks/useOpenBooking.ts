import {useNavigation} from '@react-navigation/native';
import {useGetPatientHome} from '../api/generated/home';

/** Returns a function that opens booking with the patient's latest professional and service. */
export const useOpenBooking = (): (() => void) => {
  const navigation = useNavigation();
  const bookingDefaults = useGetPatientHome().data?.bookingDefaults;
  return () => navigation.navigate('BookAppointment', bookingDefaults ?? {});
};
