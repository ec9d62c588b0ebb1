import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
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
import {getRebookingParams} from './routeParams';

const RECALL_MONTH_COUNTS = [1, 2, 3, 4, 6, 12];

interface Props {
  appointment: AppointmentRead;
  onClose(): void;
}

/** Offers a booking or a recall after a finished appointment. Open while it is mounted. */
const FollowUpSheet: FC<Props> = ({appointment, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const mutation = useSetRecall();
  const recall = useWrite(mutation, {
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
    navigation.navigate('AppointmentForm', getRebookingParams(appointment));
  };

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('waitlist.followUp.title')}
      subtitle={t('waitlist.followUp.message', {name: appointment.patientName})}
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
        value={recall.isPending ? mutation.variables?.data.monthCount : null}
        onChange={monthCount =>
          recall.submit({appointmentId: appointment.id, data: {monthCount}})
        }
      />
    </BottomSheet>
  );
};

export default FollowUpSheet;
