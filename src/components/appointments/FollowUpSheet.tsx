import {useNavigation} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {useSetRecall} from '../../api/generated/waitlist';
import {useFormatter} from '../../hooks/useFormatter';
import {useWrite} from '../../hooks/useWrite';
import {showToast} from '../../utils/toast';
import AppText from '../AppText';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import BottomSheet from '../sheets/BottomSheet';
import WriteButton from '../WriteButton';

const RECALL_MONTH_COUNTS = [1, 2, 3, 4, 6, 12];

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
  const {formatDate} = useFormatter();
  const [monthCount, setMonthCount] = useState<number | null>(null);
  const recall = useWrite(useSetRecall(), {
    onSuccess: ({dueDate}) => {
      showToast(
        'success',
        t('waitlist.followUp.recallSet', {
          date: formatDate(dueDate, 'longDate'),
        }),
      );
      onClose();
    },
  });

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
      <AppText variant="bodyStrong">{t('waitlist.followUp.recall')}</AppText>
      <ChipGroup
        options={RECALL_MONTH_COUNTS.map(count => ({
          value: count,
          label: t('waitlist.followUp.months', {count}),
        }))}
        value={monthCount}
        onChange={setMonthCount}
      />
      {monthCount !== null && (
        <WriteButton
          variant="tonal"
          icon="calendar-refresh-outline"
          label={t('waitlist.followUp.setRecall')}
          isPending={recall.isPending}
          onPress={() =>
            recall.submit({appointmentId: appointment.id, data: {monthCount}})
          }
        />
      )}
    </BottomSheet>
  );
};

export default FollowUpSheet;
