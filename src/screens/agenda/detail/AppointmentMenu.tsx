import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import IconButton from '../../../components/IconButton';
import ActionSheet, {
  type SheetAction,
} from '../../../components/sheets/ActionSheet';
import {useDisclosure} from '../../../hooks/useDisclosure';
import CancelSheet from './CancelSheet';
import {useSchedulingActions} from './useSchedulingActions';

const AppointmentMenu: FC<{appointment: AppointmentRead}> = ({appointment}) => {
  const {t} = useTranslation();
  const {moveAction, rebookAction} = useSchedulingActions(appointment);
  const menu = useDisclosure();
  const cancelSheet = useDisclosure();

  const actions: (SheetAction | false)[] = [
    appointment.canReschedule && moveAction,
    rebookAction,
    appointment.canCancel && {
      icon: 'calendar-remove-outline',
      label: t('appointments.cancel'),
      tone: 'error',
      onPress: cancelSheet.open,
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        color="onHeader"
        label={t('agenda.detail.options')}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('agenda.detail.options')}
        subtitle={appointment.patientName}
        actions={actions.filter(action => action !== false)}
      />
      {cancelSheet.isOpen && (
        <CancelSheet appointment={appointment} onClose={cancelSheet.close} />
      )}
    </>
  );
};

export default AppointmentMenu;
