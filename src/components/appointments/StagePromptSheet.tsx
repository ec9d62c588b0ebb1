import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '../sheets/ConfirmSheet';
import FollowUpSheet from './FollowUpSheet';
import type {StageChange} from './useStageChange';

/** Offers the next appointment after a finished one, or a walk-in for a late arrival. */
const StagePromptSheet: FC<{stageChange: StageChange}> = ({
  stageChange: {prompt, closePrompt},
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!prompt) {
    return null;
  }
  if (prompt.kind === 'followUp') {
    return (
      <FollowUpSheet appointment={prompt.appointment} onClose={closePrompt} />
    );
  }
  const {patientId, patientName, professionalId, serviceId} =
    prompt.appointment;

  const openWalkInForm = (): void => {
    closePrompt();
    navigation.navigate('AppointmentForm', {
      patient: {id: patientId, name: patientName},
      professionalId,
      serviceId,
      isWalkIn: true,
    });
  };

  return (
    <ConfirmSheet
      isOpen
      onClose={closePrompt}
      title={t('flow.walkIn.title')}
      message={t('flow.walkIn.message', {name: patientName})}
      confirmLabel={t('flow.walkIn.confirm')}
      onConfirm={openWalkInForm}
    />
  );
};

export default StagePromptSheet;
