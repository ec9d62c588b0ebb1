import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {useDisclosure} from '../../hooks/useDisclosure';
import IconButton from '../IconButton';
import Column from '../layout/Column';
import Row from '../layout/Row';
import ActionSheet from '../sheets/ActionSheet';
import WriteButton from '../WriteButton';
import StagePromptSheet from './StagePromptSheet';
import {useStageChange} from './useStageChange';

/**
 * A button for the next stage, and a menu for the other allowed moves. Keep it mounted when
 * `allowedStatuses` becomes empty, because it then offers the patient's next appointment.
 */
const StageActions: FC<{appointment: AppointmentRead}> = ({appointment}) => {
  const {t} = useTranslation();
  const menu = useDisclosure();
  const stageChange = useStageChange();
  const forwardActions = stageChange.listForwardActions(appointment);
  const [mainAction, ...otherActions] = [
    ...forwardActions,
    ...stageChange.listRevertActions(appointment),
  ];

  return (
    <>
      {mainAction && (
        <Row>
          <Column fills>
            <WriteButton
              variant={forwardActions.length > 0 ? 'filled' : 'tonal'}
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
      )}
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

export default StageActions;
