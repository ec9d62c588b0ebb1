import type {
  AppointmentRead,
  AppointmentStatus,
} from '../../api/generated/api.schemas';

export const CARE_STAGES = [
  'scheduled',
  'checked_in',
  'in_room',
  'finished',
] as const;

export type CareStage = (typeof CARE_STAGES)[number];

/** Returns -1 for a status that is not a stage, so that a no-show precedes every stage. */
export const getStageIndex = (status: AppointmentStatus): number =>
  CARE_STAGES.findIndex(stage => stage === status);

/** An active appointment occupies its time. A cancellation or a no-show frees it. */
export const isActiveStatus = (status: AppointmentStatus): boolean =>
  getStageIndex(status) !== -1;

export const isRevert = (
  appointment: AppointmentRead,
  status: AppointmentStatus,
): boolean => getStageIndex(status) < getStageIndex(appointment.status);
