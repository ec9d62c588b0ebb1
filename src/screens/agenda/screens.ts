import type {FeatureScreens} from '../../types/navigation';
import AgendaScreen from './AgendaScreen';

export const agendaScreens: FeatureScreens = {staff: {Agenda: AgendaScreen}};
