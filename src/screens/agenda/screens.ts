import type {FeatureScreens} from '../../types/navigation';
import AgendaScreen from './AgendaScreen';
import BlockFormScreen from './blocks/BlockFormScreen';
import AppointmentDetailScreen from './detail/AppointmentDetailScreen';
import AppointmentFormScreen from './forms/AppointmentFormScreen';
import MoveAppointmentScreen from './forms/MoveAppointmentScreen';

export const agendaScreens: FeatureScreens = {
  staff: {
    Agenda: AgendaScreen,
    AppointmentDetail: AppointmentDetailScreen,
    AppointmentForm: AppointmentFormScreen,
    MoveAppointment: MoveAppointmentScreen,
    BlockForm: BlockFormScreen,
  },
};
