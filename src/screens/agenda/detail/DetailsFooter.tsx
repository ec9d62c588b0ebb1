import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../../api/generated/api.schemas';
import StagePromptSheet from '../../../components/appointments/StagePromptSheet';
import {useStageChange} from '../../../components/appointments/useStageChange';
import IconButton from '../../../components/IconButton';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import ActionSheet from '../../../components/sheets/ActionSheet';
import WriteButton from '../../../components/WriteButton';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useFormatter} from '../../../hooks/useFormatter';
import {useToday} from '../../../hooks/useNow';
import {useSchedulingActions} from './useSchedulingActions';

/** The appointment's main action, and a menu of its other allowed stages. */
const DetailsFooter: FC<{appointment: AppointmentRead}> = ({appointment}) => {
  const {t} = useTranslation();
  const {getClinicDate} = useFormatter();
  const today = useToday();
  const menu = useDisclosure();
  const stageChange = useStageChange();
  const {moveAction, rebookAction} = useSchedulingActions(appointment);
  const forwardActions = stageChange.listForwardActions(appointment);
  const {status, start, canReschedule} = appointment;
  const hasArrived = status === 'checked_in' || status === 'in_room';
  // Only a manager can undo a check-in, so on another date it is only in the menu.
  const nextStageAction =
    hasArrived || getClinicDate(start) === today
      ? forwardActions[0]
      : undefined;
  const mainAction =
    nextStageAction ?? (canReschedule ? moveAction : rebookAction);
  const otherActions = [
    ...forwardActions.filter(action => action !== mainAction),
    ...stageChange.listRevertActions(appointment),
  ];

  return (
    <>
      <Row>
        <Column fills>
          <WriteButton
            icon={mainAction.icon}
            label={mainAction.label}
            isPending={stageChange.isPending}
            onPress={mainAction.onPress}
          />
        </Column>
        {otherActions.length > 0 && (
          <IconButton
            icon="dots-horizontal"
            tone="primary"
            label={t('flow.actions.otherStages')}
            isDisabled={stageChange.isPending}
            onPress={menu.open}
          />
        )}
      </Row>
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('flow.actions.otherStages')}
        subtitle={appointment.patientName}
        actions={otherActions}
      />
      <StagePromptSheet stageChange={stageChange} />
    </>
  );
};

export default DetailsFooter;
