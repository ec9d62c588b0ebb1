import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import Button from '../Button';
import BottomSheet from '../sheets/BottomSheet';
import WriteButton from '../WriteButton';

interface Props {
  /** The appointment that has just finished. */
  appointment: AppointmentRead;
  onClose(): void;
}

/** Offers the patient's next appointment. Open while it is mounted. */
const FollowUpSheet: FC<Props> = ({appointment, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {patientId, patientName, professionalId, serviceId} = appointment;

  const openAppointmentForm = (): void => {
    onClose();
    navigation.navigate('AppointmentForm', {
      patient: {id: patientId, name: patientName},
      professionalId,
      serviceId,
    });
  };

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('waitlist.followUp.title')}
      subtitle={t('waitlist.followUp.message', {name: patientName})}
      footer={
        <Button
          variant="text"
          label={t('waitlist.followUp.skip')}
          onPress={onClose}
        />
      }>
      <WriteButton
        icon="calendar-plus"
        label={t('waitlist.followUp.book')}
        onPress={openAppointmentForm}
      />
    </BottomSheet>
  );
};

export default FollowUpSheet;
