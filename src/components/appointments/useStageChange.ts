import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {applyAppointmentChange} from '../../api/appointmentCache';
import type {AppointmentRead} from '../../api/generated/api.schemas';
import {useChangeAppointmentStatus} from '../../api/generated/flow';
import {useWrite} from '../../hooks/useWrite';
import {useMembership} from '../../state/session';
import {showToast} from '../../utils/toast';
import type {SheetAction} from '../sheets/ActionSheet';
import {APPOINTMENT_TONES} from './appointmentStatus';
import {CARE_STAGES, type CareStage, isRevert} from './careStages';

const FORWARD_MOVES = [
  {stage: 'checked_in', icon: 'account-check-outline'},
  {stage: 'in_room', icon: 'door-open'},
  {stage: 'finished', icon: 'check-circle-outline'},
] as const;

interface StageRequest {
  appointment: AppointmentRead;
  stage: CareStage;
}

/** What the user is offered after a change. */
interface StagePrompt {
  kind: 'followUp' | 'walkIn';
  appointment: AppointmentRead;
}

export interface StageChange {
  /** Resolves to whether the server accepted the change. */
  changeStage(appointment: AppointmentRead, stage: CareStage): Promise<boolean>;
  /** The next stage comes first. */
  listForwardActions(appointment: AppointmentRead): SheetAction[];
  listRevertActions(appointment: AppointmentRead): SheetAction[];
  isPending: boolean;
  prompt: StagePrompt | null;
  closePrompt(): void;
}

/** Moves appointments between stages. Pass the result to a StagePromptSheet. */
export const useStageChange = (): StageChange => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const {timezone} = useMembership().clinic;
  const [prompt, setPrompt] = useState<StagePrompt | null>(null);
  const mutation = useChangeAppointmentStatus();

  const sendChange = (change: StageRequest): Promise<AppointmentRead> =>
    mutation.mutateAsync({
      appointmentId: change.appointment.id,
      data: {status: change.stage, expectedStatus: change.appointment.status},
    });

  const handleChange = (appointment: AppointmentRead): void => {
    const {patientName: name, status} = appointment;
    applyAppointmentChange(queryClient, appointment, timezone);
    if (status === 'finished') {
      setPrompt({kind: 'followUp', appointment});
    } else {
      const stage = t(`appointments.status.${status}`);
      showToast('success', t('flow.moved', {name, stage}));
    }
  };

  const write = useWrite(
    {mutateAsync: sendChange},
    {
      onSuccess: handleChange,
      onRejection: {
        slot_unavailable: (_message, _response, {appointment}) =>
          setPrompt({kind: 'walkIn', appointment}),
      },
    },
  );

  const changeStage: StageChange['changeStage'] = (appointment, stage) =>
    write.submit({appointment, stage});

  return {
    changeStage,
    listForwardActions: appointment =>
      FORWARD_MOVES.filter(
        ({stage}) =>
          appointment.allowedStatuses.includes(stage) &&
          !isRevert(appointment, stage),
      ).map(({stage, icon}) => ({
        icon,
        tone: APPOINTMENT_TONES[stage],
        label:
          appointment.status === 'no_show'
            ? t('flow.actions.arrivedLate')
            : t(`flow.actions.${stage}`),
        onPress: () => changeStage(appointment, stage),
      })),
    listRevertActions: appointment =>
      CARE_STAGES.filter(
        stage =>
          appointment.allowedStatuses.includes(stage) &&
          isRevert(appointment, stage),
      ).map(stage => ({
        icon: 'undo-variant',
        tone: 'neutral',
        label: t('flow.actions.revert', {
          stage: t(`appointments.status.${stage}`),
        }),
        onPress: () => changeStage(appointment, stage),
      })),
    isPending: write.isPending,
    prompt,
    closePrompt: () => setPrompt(null),
  };
};
