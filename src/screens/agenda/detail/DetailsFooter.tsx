import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import StageActions from '../../../components/appointments/StageActions';
import WriteButton from '../../../components/WriteButton';
import {getRebookingParams} from './routeParams';

/** The next care stage or, when there is none, the patient's next appointment. */
const DetailsFooter: FC<{appointment: AppointmentRead}> = ({appointment}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <StageActions appointment={appointment} />
      {appointment.allowedStatuses.length === 0 && (
        <WriteButton
          icon="calendar-plus"
          label={t('appointments.bookAgain')}
          onPress={() =>
            navigation.navigate(
              'AppointmentForm',
              getRebookingParams(appointment),
            )
          }
        />
      )}
    </>
  );
};

export default DetailsFooter;
