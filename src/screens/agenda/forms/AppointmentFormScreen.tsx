import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useCatalog} from '../../../hooks/useCatalog';
import {useFormatter} from '../../../hooks/useFormatter';
import {useToday} from '../../../hooks/useNow';
import {useMembership} from '../../../state/session';
import type {ScreenProps} from '../../../types/navigation';
import AppointmentForm from './AppointmentForm';
import FormPlaceholder from './FormPlaceholder';
import {findOffering} from './formValues';

const AppointmentFormScreen: FC<ScreenProps<'AppointmentForm'>> = ({route}) => {
  const {t} = useTranslation();
  const {formatTime, getClinicDate} = useFormatter();
  const membership = useMembership();
  const today = useToday();
  const catalogQuery = useCatalog();
  const {
    patient = null,
    professionalId = membership.professionalId,
    serviceId,
    start,
    date = today,
    isWalkIn = false,
  } = route.params;
  const catalog = catalogQuery.data;
  const offering = catalog && findOffering(catalog, professionalId, serviceId);

  if (!offering) {
    return (
      <FormPlaceholder
        title={t('agenda.newAppointment')}
        query={catalogQuery}
      />
    );
  }
  return (
    <AppointmentForm
      catalog={catalog}
      defaultValues={{
        ...offering,
        patient,
        isWalkIn,
        date: start ? getClinicDate(start) : date,
        time: start ? formatTime(start) : '',
        notes: '',
      }}
    />
  );
};

export default AppointmentFormScreen;
