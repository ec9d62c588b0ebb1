import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '../sheets/ConfirmSheet';
import FollowUpSheet from './FollowUpSheet';
import {getRebookingParams} from './routeParams';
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
  const {kind, appointment} = prompt;
  if (kind === 'followUp') {
    return <FollowUpSheet appointment={appointment} onClose={closePrompt} />;
  }

  const openWalkInForm = (): void => {
    closePrompt();
    navigation.navigate('AppointmentForm', {
      ...getRebookingParams(appointment),
      isWalkIn: true,
    });
  };

  return (
    <ConfirmSheet
      isOpen
      onClose={closePrompt}
      title={t('flow.walkIn.title')}
      message={t('flow.walkIn.message', {name: appointment.patientName})}
      confirmLabel={t('flow.walkIn.confirm')}
      onConfirm={openWalkInForm}
    />
  );
};

export default StagePromptSheet;
