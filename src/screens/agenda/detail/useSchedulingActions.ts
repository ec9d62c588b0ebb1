import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import {getRebookingParams} from '../../../components/appointments/routeParams';
import type {SheetAction} from '../../../components/sheets/ActionSheet';

export const useSchedulingActions = (
  appointment: AppointmentRead,
): {moveAction: SheetAction; rebookAction: SheetAction} => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return {
    moveAction: {
      icon: 'calendar-arrow-right',
      label: t('agenda.move.title'),
      onPress: () =>
        navigation.navigate('MoveAppointment', {appointmentId: appointment.id}),
    },
    rebookAction: {
      icon: 'calendar-plus',
      label: t('appointments.bookAgain'),
      onPress: () =>
        navigation.navigate('AppointmentForm', getRebookingParams(appointment)),
    },
  };
};
