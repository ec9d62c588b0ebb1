import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetAppointment} from '../../../api/generated/scheduling';
import {useCatalog} from '../../../hooks/useCatalog';
import type {ScreenProps} from '../../../types/navigation';
import FormPlaceholder from './FormPlaceholder';
import MoveForm from './MoveForm';

const MoveAppointmentScreen: FC<ScreenProps<'MoveAppointment'>> = ({route}) => {
  const {t} = useTranslation();
  const catalog = useCatalog();
  const appointment = useGetAppointment(route.params.appointmentId);

  if (!catalog.data || !appointment.data) {
    return (
      <FormPlaceholder
        title={t('agenda.move.title')}
        query={catalog.data ? appointment : catalog}
      />
    );
  }
  return (
    <MoveForm
      appointment={appointment.data}
      professionals={catalog.data.professionals}
    />
  );
};

export default MoveAppointmentScreen;
